import { setNotificationId } from "@/db/anniversaries";
import { listRecordPhotos } from "@/db/photos";
import { toDay } from "@/utils/days";
import { exportBackup } from "@/workflows/backup/exportBackup";
import {
  buildPhotos,
  createServicesWithData,
  writeStoredFile,
} from "../../support/backupData";
import { runWithEachFault } from "../../support/backupFaults";
import { exportToBuffer } from "../../support/backupFiles";
import { buildAnniversary, buildRecord } from "../../support/factories";

const DATA = {
  anniversaries: [buildAnniversary({ id: "a1" })],
  records: [buildRecord({ id: "r1", ideaKey: "cafe.idea2" })],
  photos: buildPhotos("r1", ["p1", "p2"]),
  settings: { isLockEnabled: true, weeklyNotificationId: "n1" },
};
const OPTIONS = { language: "en" };
let services;

beforeEach(async () => {
  services = await createServicesWithData(DATA);
});

async function exportToObject() {
  return JSON.parse(await exportToBuffer(services));
}

test("the result names a dated file and counts its records", async () => {
  const fileName = `twospin-backup-${toDay(new Date())}.json`;
  expect(await exportBackup(services, OPTIONS)).toEqual({
    path: `exports/${fileName}`,
    fileName,
    recordCount: 1,
    missingPhotoCount: 0,
    exceedsImportLimit: false,
  });
});

test("earlier exports are deleted", async () => {
  await writeStoredFile(services, "exports/earlier.json", "{}");
  const { path } = await exportBackup(services, OPTIONS);
  expect(await services.files.listFiles("exports")).toEqual([path]);
});

test("file paths, notification ids and derived columns are omitted", async () => {
  await services.database.runTransaction((transaction) =>
    setNotificationId(transaction, "a1", "n2"),
  );
  const { records, photos, anniversaries } = await exportToObject();
  expect(records).toEqual(DATA.records);
  expect(photos).toEqual(DATA.photos);
  expect(anniversaries[0]).not.toHaveProperty("notificationId");
});

test("only portable settings are written, with the language in use", async () => {
  expect((await exportToObject()).settings).toEqual({
    language: "en",
    city: null,
    weeklyReminderOn: false,
    weeklyWeekday: 5,
    weeklyTime: "18:00",
    milestoneRemindersOn: false,
  });
});

test.each([
  ["missing", (path) => services.files.deleteFile(path)],
  ["empty", (path) => writeStoredFile(services, path, "")],
])("a photo whose file is %s is skipped and counted", async (_, damageFile) => {
  const [{ filePath }] = await listRecordPhotos(services.database, "r1");
  await damageFile(filePath);
  expect(await exportBackup(services, OPTIONS)).toMatchObject({
    missingPhotoCount: 1,
  });
  expect((await exportToObject()).photos).toEqual([DATA.photos[1]]);
});

test("a failure at any step rejects and leaves no partial file", async () => {
  await runWithEachFault(
    {
      createServices: () => services,
      task: (faultyServices) => exportBackup(faultyServices, OPTIONS),
    },
    async ({ error }) => {
      expect(error.message).toMatch("Injected fault");
      expect(await services.files.listFiles("exports")).toEqual([]);
    },
  );
});
