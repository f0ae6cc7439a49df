import { listAnniversaries } from "@/db/anniversaries";
import { listAllPhotos, listRecordsAfter } from "@/db/backup/bulkQueries";
import { listCategories } from "@/db/categories";
import { getProfile } from "@/db/profile";
import { countRecords } from "@/db/records";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  toUnclosedJson,
} from "@/utils/backup/format";
import { writePhotos } from "./writePhotos";

// For progress, one photo counts as this many records.
const PHOTO_WEIGHT = 500;

async function getHeader(transaction, settings) {
  const anniversaries = await listAnniversaries(transaction);
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    profile: await getProfile(transaction),
    settings,
    categories: await listCategories(transaction),
    anniversaries: anniversaries.map(({ notificationId, ...fields }) => fields),
  };
}

async function writeRecords(transaction, writeText, advanceProgress) {
  let separator = "\n";
  let records = await listRecordsAfter(transaction, "");
  while (records.length > 0) {
    const lines = records.map((record) => JSON.stringify(record));
    await writeText(separator + lines.join(",\n"));
    separator = ",\n";
    advanceProgress(records.length);
    records = await listRecordsAfter(transaction, records.at(-1).id);
  }
}

/** Streams the backup's JSON to writeText(text). */
export async function writeBackup(
  { database, files },
  { settings, writeText, progress },
) {
  let totalWeight = 0;
  let writtenWeight = 0;
  function advanceProgress(weight) {
    writtenWeight += weight;
    progress.setFraction(writtenWeight / totalWeight);
  }

  // One transaction, so that a concurrent edit cannot orphan a photo.
  const { recordCount, photos } = await database.runTransaction(
    async (transaction) => {
      const snapshot = {
        recordCount: await countRecords(transaction),
        photos: await listAllPhotos(transaction),
      };
      totalWeight =
        snapshot.recordCount + snapshot.photos.length * PHOTO_WEIGHT;
      const header = await getHeader(transaction, settings);
      await writeText(`${toUnclosedJson(header)},\n"records":[`);
      await writeRecords(transaction, writeText, advanceProgress);
      return snapshot;
    },
  );

  await writeText('],\n"photos":[');
  const photoCount = await writePhotos(files, photos, writeText, () =>
    advanceProgress(PHOTO_WEIGHT),
  );
  await writeText("]}\n");
  return { recordCount, missingPhotoCount: photos.length - photoCount };
}
