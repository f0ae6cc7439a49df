import * as fc from "fast-check";
import { mergeBackup } from "@/workflows/backup/commitBackup";
import { userDataArbitrary } from "../../support/backupArbitraries";
import { createServicesWithData, readUserData } from "../../support/backupData";
import {
  buildBackup,
  exportToBuffer,
  importIntoFreshInstall,
  mergeContent,
  stageContent,
} from "../../support/backupFiles";
import {
  buildAnniversary,
  buildCategory,
  buildRecord,
} from "../../support/factories";
import { createTestServices } from "../../support/testServices";

async function mergePreferredVersions(services, content) {
  const preview = await stageContent(services, content);
  const incomingRecordIds = preview.conflicts
    .filter(({ preferred }) => preferred === "incoming")
    .map(({ recordId }) => recordId);
  await mergeBackup(services, preview, incomingRecordIds);
  return readUserData(services);
}

function assertMergeProperty(checkMerge) {
  const property = fc.asyncProperty(
    userDataArbitrary,
    userDataArbitrary,
    async (local, incoming) => {
      const backup = await exportToBuffer(
        await createServicesWithData(incoming),
      );
      await checkMerge(await createServicesWithData(local), backup);
    },
  );
  return fc.assert(property, { numRuns: 30 });
}

test("merging twice equals merging once", async () => {
  await assertMergeProperty(async (services, backup) => {
    const expected = await mergePreferredVersions(services, backup);
    expect(await mergePreferredVersions(services, backup)).toEqual(expected);
  });
});

test("merging with the local versions chosen keeps all local content", async () => {
  await assertMergeProperty(async (services, backup) => {
    const initialData = await readUserData(services);
    expect(await mergeContent(services, backup)).toEqual({
      ...initialData,
      categories: expect.arrayContaining(initialData.categories),
      anniversaries: expect.arrayContaining(initialData.anniversaries),
      records: expect.arrayContaining(
        initialData.records.map((record) => ({
          ...record,
          updatedAt: expect.any(String),
        })),
      ),
      photos: expect.arrayContaining(initialData.photos),
    });
  });
});

test("new records are added and each conflict follows the user's choice", async () => {
  const buildRecords = (ids, note) =>
    ids.map((id) => buildRecord({ id, note }));
  const services = await createServicesWithData({
    records: buildRecords(["r1", "r2"], "Local"),
  });
  const backup = buildBackup({
    records: buildRecords(["r1", "r2", "r3"], "Incoming"),
  });
  const { records } = await mergeContent(services, backup, ["r2"]);
  expect(records.map(({ note }) => note)).toEqual([
    "Local",
    "Incoming",
    "Incoming",
  ]);
});

describe("choosing the older version of a conflict", () => {
  const older = buildRecord({
    id: "r1",
    note: "Older",
    updatedAt: "2024-05-01T10:00:00.000Z",
  });
  const newer = {
    ...older,
    note: "Newer",
    updatedAt: "2024-05-02T10:00:00.000Z",
  };
  const newerBackup = buildBackup({ records: [newer] });

  test("is kept when the same file is merged again", async () => {
    const services = await createServicesWithData({ records: [older] });
    await mergeContent(services, newerBackup, []);

    const { records } = await mergePreferredVersions(services, newerBackup);

    expect(records[0].note).toBe("Older");
  });

  test("is preselected on a phone that holds the rejected version", async () => {
    const services = await createServicesWithData({ records: [newer] });
    await mergeContent(services, buildBackup({ records: [older] }), ["r1"]);
    const partnerServices = await createServicesWithData({ records: [newer] });

    const { records } = await mergePreferredVersions(
      partnerServices,
      await exportToBuffer(services),
    );

    expect(records[0].note).toBe("Older");
  });
});

describe("a built-in with another id in the file", () => {
  const backup = buildBackup({
    categories: [buildCategory({ id: "c7", builtInKey: "cafe" })],
    records: [buildRecord({ id: "r1", categoryId: "c7" })],
    photos: [],
  });

  test("is matched by key", async () => {
    const { categories, records } = await mergeContent(
      await createServicesWithData({}),
      backup,
    );
    expect(categories).toHaveLength(32);
    expect(records[0].categoryId).toBe("builtin-cafe");
  });

  test("causes no conflict", async () => {
    const services = await createServicesWithData({
      records: [buildRecord({ id: "r1" })],
    });
    expect((await stageContent(services, backup)).conflicts).toEqual([]);
  });
});

test("a custom category with a local built-in's id is added once, with its records", async () => {
  const services = await createServicesWithData({});
  const backup = buildBackup({
    categories: [buildCategory({ id: "builtin-cafe" })],
  });
  await mergeContent(services, backup);
  const { categories, records } = await mergeContent(services, backup);
  expect(categories.slice(32)).toEqual([
    buildCategory({ id: records[0].categoryId }),
  ]);
});

test.each([
  ["the same title and date", { title: " FIRST KISS" }, 1],
  ["the same id", { id: "local", title: "Renamed" }, 1],
  ["another date", { date: "2024-04-02" }, 2],
])(
  "an anniversary with %s is matched accordingly",
  async (_, changes, expectedCount) => {
    const local = buildAnniversary({ id: "local" });
    const services = await createServicesWithData({ anniversaries: [local] });
    const backup = buildBackup({ anniversaries: [buildAnniversary(changes)] });
    const { anniversaries } = await mergeContent(services, backup);
    expect(anniversaries).toHaveLength(expectedCount);
    expect(anniversaries[0]).toEqual(local);
  },
);

test("merging on a phone without a profile equals Replace", async () => {
  expect(await mergeContent(await createTestServices(), buildBackup())).toEqual(
    await importIntoFreshInstall(buildBackup()),
  );
});
