import { discardBackup } from "@/workflows/backup/commitBackup";
import {
  buildPhotos,
  createServicesWithData,
  listStagingResidue,
  readUserData,
} from "../../support/backupData";
import { buildBackup, stageContent } from "../../support/backupFiles";
import { buildRecord } from "../../support/factories";

const RECORD = buildRecord({ id: "r1" });
const PHOTOS = buildPhotos("r1", ["p1"]);
let services;

beforeEach(async () => {
  services = await createServicesWithData({
    records: [RECORD, buildRecord(), buildRecord(), buildRecord()],
    photos: PHOTOS,
  });
});

async function listConflicts(changes, photos = PHOTOS) {
  const backup = buildBackup({ records: [{ ...RECORD, ...changes }], photos });
  return (await stageContent(services, backup)).conflicts;
}

test("the preview gives the owners, the export time and the counts", async () => {
  expect(await stageContent(services, buildBackup())).toMatchObject({
    profile: buildBackup().profile,
    exportedAt: "2026-12-24T18:00:00.000Z",
    recordCount: 2,
    photoCount: 2,
    anniversaryCount: 1,
    newRecordCount: 1,
    lostRecordCount: 3,
    skippedPhotoCount: 0,
  });
});

test.each([
  { note: "Edited" },
  { placeName: "Café Luna" },
  { rating: 4 },
  { status: "skipped" },
  { date: "2026-06-16" },
  { categoryId: "builtin-hike" },
  { ideaKey: "cafe.idea1" },
])("%j is a conflict", async (changes) => {
  expect(await listConflicts(changes)).toEqual([
    {
      recordId: "r1",
      local: { ...RECORD, photoCount: 1 },
      incoming: { ...RECORD, ...changes, photoCount: 1 },
      preferred: "local",
    },
  ]);
});

test("a photo that the file lacks makes Replace lose its record", async () => {
  const backup = buildBackup({
    records: [RECORD],
    photos: buildPhotos("r1", ["p2"]),
  });

  expect((await stageContent(services, backup)).lostRecordCount).toBe(4);
});

test("another photo list alone is no conflict", async () => {
  expect(await listConflicts({}, buildPhotos("r1", ["p2"]))).toEqual([]);
});

test.each([
  { updatedAt: "2026-09-01T00:00:00.000Z" },
  { categoryNameSnapshot: "카페" },
])("%j alone is no conflict", async (changes) => {
  expect(await listConflicts(changes)).toEqual([]);
});

test.each([
  ["2026-01-01T12:00:00.001Z", "incoming"],
  ["2026-01-01T20:00:00+09:00", "local"],
])(
  "updatedAt %s in the file prefers the %s version",
  async (updatedAt, preferred) => {
    expect(await listConflicts({ note: "Edited", updatedAt })).toMatchObject([
      { preferred },
    ]);
  },
);

test("a discarded preview changes nothing", async () => {
  const expected = await readUserData(services);
  await discardBackup(services, await stageContent(services, buildBackup()));
  expect(await readUserData(services)).toEqual(expected);
  expect(await listStagingResidue(services)).toEqual([]);
});
