import {
  buildPhotos,
  createServicesWithData,
  listStagingResidue,
} from "../../support/backupData";
import {
  buildBackup,
  exportToBuffer,
  mergeContent,
  stageContent,
} from "../../support/backupFiles";

const { records } = buildBackup();

function createServicesWithPhotos(recordId, photoIds) {
  return createServicesWithData({
    records,
    photos: buildPhotos(recordId, photoIds),
  });
}

test.each([
  ["local", []],
  ["incoming", ["r1"]],
])(
  "the photos of both sides are kept when the %s version is chosen",
  async (_, incomingRecordIds) => {
    const services = await createServicesWithPhotos("r1", ["local", "shared"]);
    const backup = buildBackup({
      photos: buildPhotos("r1", ["incoming", "shared"]),
    });
    const { photos } = await mergeContent(services, backup, incomingRecordIds);
    expect(photos).toEqual(buildPhotos("r1", ["local", "shared", "incoming"]));
    expect(await listStagingResidue(services)).toEqual([]);
  },
);

describe("when a record would exceed 10 photos", () => {
  const backup = buildBackup({ photos: buildPhotos("r1", [..."xyz"]) });

  test("the last incoming photos are skipped", async () => {
    const services = await createServicesWithPhotos("r1", [..."abcdefghi"]);
    const { photos } = await mergeContent(services, backup, ["r1"]);
    expect(photos).toEqual(buildPhotos("r1", [..."abcdefghix"]));
  });

  test("the preview counts the skipped photos", async () => {
    const services = await createServicesWithPhotos("r1", [..."abcdefghi"]);
    expect((await stageContent(services, backup)).skippedPhotoCount).toBe(2);
  });
});

describe("when a photo id belongs to different records on the two phones", () => {
  const backup = buildBackup({ photos: buildPhotos("r2", ["p1"]) });

  test("each record has its photo once, also after a second merge", async () => {
    const services = await createServicesWithPhotos("r1", ["p1"]);
    await mergeContent(services, backup);
    const { photos } = await mergeContent(services, backup);
    expect(photos.map(({ recordId }) => recordId)).toEqual(["r1", "r2"]);
  });

  test("merging back adds no duplicate", async () => {
    const services = await createServicesWithPhotos("r1", ["p1"]);
    const partnerServices = await createServicesWithPhotos("r2", ["p1"]);
    await mergeContent(services, backup);
    const { photos } = await mergeContent(
      partnerServices,
      await exportToBuffer(services),
    );
    expect(photos.map(({ recordId }) => recordId)).toEqual(["r1", "r2"]);
  });
});
