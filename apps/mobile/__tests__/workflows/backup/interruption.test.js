import { BackupError } from "@/utils/backup/backupError";
import {
  mergeBackup,
  replaceWithBackup,
} from "@/workflows/backup/commitBackup";
import {
  buildPhotos,
  listStagingResidue,
  readUserData,
} from "../../support/backupData";
import {
  cloneServices,
  relaunchApp,
  runWithEachFault,
} from "../../support/backupFaults";
import {
  buildBackup,
  replaceWithContent,
  stageContent,
} from "../../support/backupFiles";
import { buildProfile, buildRecord } from "../../support/factories";
import { createTestServices } from "../../support/testServices";

let initialServices;
let oldData;
const createServices = () => cloneServices(initialServices);

beforeAll(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  initialServices = await createTestServices();
  oldData = await replaceWithContent(
    initialServices,
    buildBackup({
      profile: buildProfile(),
      settings: { language: "de" },
      anniversaries: [],
      records: [buildRecord({ id: "r1" }), buildRecord({ id: "local" })],
      photos: buildPhotos("r1", ["p1", "local"]),
    }),
  );
});

test("a failure at any step of staging is a storage error and leaves no residue", async () => {
  await runWithEachFault(
    {
      createServices,
      task: (services) => stageContent(services, buildBackup()),
    },
    async ({ services, error }) => {
      expect(error.message).toMatch("Injected fault");
      expect(error).not.toBeInstanceOf(BackupError);
      expect(await readUserData(services)).toEqual(oldData);
      expect(await listStagingResidue(services)).toEqual([]);
    },
  );
});

describe.each([
  ["Replace", replaceWithBackup],
  ["Merge", (services, preview) => mergeBackup(services, preview, ["r1"])],
])("%s", (_, commitPreview) => {
  let newData;

  async function importBackup(services) {
    await commitPreview(services, await stageContent(services, buildBackup()));
  }

  beforeAll(async () => {
    const services = await createServices();
    await importBackup(services);
    newData = await readUserData(services);
  });

  test.each([
    ["failure", false],
    ["kill", true],
  ])(
    "a %s at any step leaves the old data or the new after a relaunch",
    async (_, isKill) => {
      const states = new Set();
      await runWithEachFault(
        { createServices, task: importBackup, isKill },
        async ({ services }) => {
          states.add(
            JSON.stringify(await readUserData(await relaunchApp(services))),
          );
        },
      );
      expect([...states].map((json) => JSON.parse(json))).toEqual([
        oldData,
        newData,
      ]);
    },
  );

  test("a commit that failed at any step can be retried", async () => {
    const stagedServices = await createServices();
    const preview = await stageContent(stagedServices, buildBackup());
    await runWithEachFault(
      {
        createServices: () => cloneServices(stagedServices),
        task: (services) => commitPreview(services, preview),
      },
      async ({ faultyServices, error }) => {
        if (error) await commitPreview(faultyServices, preview);
        expect(await readUserData(faultyServices)).toEqual(newData);
      },
    );
  });
});
