import { listDrafts, upsertDraft } from "@/db/drafts";
import { listPhotoPaths } from "@/db/photos";
import { getCachedWeather, replaceCachedWeather } from "@/db/weather";
import { getThumbnailPath } from "@/utils/photos";
import {
  discardBackup,
  replaceWithBackup,
} from "@/workflows/backup/commitBackup";
import {
  buildPhotos,
  createServicesWithData,
  listStagingResidue,
  readUserData,
  WEATHER,
  writeStoredFile,
} from "../../support/backupData";
import {
  buildBackup,
  buildBackupWith,
  replaceWithContent,
  SEOUL,
  stageContent,
} from "../../support/backupFiles";
import {
  buildAnniversary,
  buildCategory,
  buildRecord,
} from "../../support/factories";

let services;

beforeEach(async () => {
  services = await createServicesWithData({
    categories: [buildCategory()],
    anniversaries: [buildAnniversary({ title: "Moved in" })],
    records: [buildRecord({ id: "local" })],
    photos: buildPhotos("local", ["p9"]),
  });
});

test("the file's data replaces this phone's", async () => {
  const { format, version, exportedAt, ...expected } = buildBackup();
  expect(await replaceWithContent(services, buildBackup())).toMatchObject(
    expected,
  );
});

test("device-only settings are kept", async () => {
  const deviceSettings = { isLockEnabled: true, weeklyNotificationId: "n1" };
  await services.settingsStore.update(deviceSettings);
  const { settings } = await replaceWithContent(services, buildBackup());
  expect(settings).toMatchObject(deviceSettings);
});

test.each([
  [SEOUL, true],
  [null, false],
])("city %j sets weatherAware to %s", async (city, weatherAware) => {
  const filters = {
    budgetMax: "low",
    timeOfDay: "night",
    weatherAware: !weatherAware,
  };
  await services.settingsStore.update({ filters });
  const { settings } = await replaceWithContent(
    services,
    buildBackupWith("settings.city", city),
  );
  expect(settings.filters).toEqual({ ...filters, weatherAware });
});

test("drafts and the weather cache are dropped", async () => {
  await services.database.runTransaction(async (transaction) => {
    await upsertDraft(transaction, {
      recordId: null,
      values: {},
      isPickingPhotos: false,
    });
    await replaceCachedWeather(transaction, SEOUL, WEATHER);
  });
  await replaceWithContent(services, buildBackup());
  expect(await listDrafts(services.database)).toEqual([]);
  expect(await getCachedWeather(services.database, SEOUL)).toBeNull();
});

test("the replaced photos and their thumbnails are deleted", async () => {
  const [photoPath] = await listPhotoPaths(services.database);
  await writeStoredFile(services, getThumbnailPath(photoPath), "thumbnail");
  await replaceWithContent(services, buildBackup());
  expect(await listStagingResidue(services)).toEqual([]);
  expect(await services.files.listFiles("thumbnails")).toEqual([]);
});

test("discarding after the commit deletes nothing", async () => {
  const preview = await stageContent(services, buildBackup());
  await replaceWithBackup(services, preview);
  const expected = await readUserData(services);
  await discardBackup(services, preview);
  expect(await readUserData(services)).toEqual(expected);
});

test("discarding an earlier preview does not affect the current one", async () => {
  const earlierPreview = await stageContent(services, buildBackup());
  const preview = await stageContent(services, buildBackup());
  await discardBackup(services, earlierPreview);
  await replaceWithBackup(services, preview);
  expect((await readUserData(services)).photos).toEqual(buildBackup().photos);
});

test.each([
  [
    "discarded",
    (preview) => discardBackup(services, preview),
    "No staged photo",
  ],
  ["superseded", () => stageContent(services, buildBackup()), "No batchIndex"],
])(
  "committing a %s preview rejects and changes nothing",
  async (_, invalidatePreview, message) => {
    const expected = await readUserData(services);
    const preview = await stageContent(services, buildBackup());
    await invalidatePreview(preview);
    await expect(replaceWithBackup(services, preview)).rejects.toThrow(message);
    expect(await readUserData(services)).toEqual(expected);
  },
);
