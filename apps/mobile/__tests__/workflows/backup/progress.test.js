import { exportBackup } from "@/workflows/backup/exportBackup";
import {
  buildJpeg,
  buildPhotos,
  createServicesWithData,
  listStagingResidue,
} from "../../support/backupData";
import { buildBackup, stageContent } from "../../support/backupFiles";

const data = Buffer.concat([buildJpeg("")], 100_000).toString("base64");
const photos = buildPhotos("r1", [..."abcdef"]).map((photo) => ({
  ...photo,
  data,
}));
const backup = buildBackup({ photos });
let services;

beforeEach(async () => {
  services = await createServicesWithData({ records: backup.records, photos });
  // Each clock read advances 20 ms, independently of the machine's speed.
  let time = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => (time += 20));
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  {
    name: "exportBackup",
    runTask: (options) =>
      exportBackup(services, { language: "en", ...options }),
    listResidue: () => services.files.listFiles("exports"),
  },
  {
    name: "stageBackup",
    runTask: (options) => stageContent(services, backup, options),
    listResidue: () => listStagingResidue(services),
  },
])("$name", ({ runTask, listResidue }) => {
  test("reports fractions that rise to 1", async () => {
    const fractions = [];
    await runTask({ onProgress: (fraction) => fractions.push(fraction) });
    expect(new Set(fractions).size).toBeGreaterThan(4);
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });

  test("resolves to null and cleans up when a macrotask aborts it halfway", async () => {
    const controller = new AbortController();
    function onProgress(fraction) {
      if (fraction > 0.4) setTimeout(() => controller.abort(), 0);
    }
    expect(await runTask({ signal: controller.signal, onProgress })).toBeNull();
    expect(await listResidue()).toEqual([]);
  });
});
