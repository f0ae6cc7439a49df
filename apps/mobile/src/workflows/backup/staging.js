// A staging holds a validated backup until it is committed or discarded. Its
// records are in a scratch table. Its photos are at their final paths, which no
// row references yet, so a commit moves no file and is one SQL transaction.
import {
  deleteStagedBatches,
  getStagedBatch,
  resetStagedRecords,
} from "@/db/backup/stagedRecords";
import { listPhotoPaths } from "@/db/photos";
import { getPortableSettings } from "@/utils/backup/format";
import { createProgressTracker } from "@/utils/backup/progress";
import { PHOTO_DIRECTORY } from "@/utils/photos";
import { DEFAULT_SETTINGS } from "@/utils/settings";
import { deletePhotoAndThumbnail } from "@/workflows/photos";

/** Invalidates any earlier staging. */
export async function createStaging({ database, createId }) {
  await database.runTransaction(resetStagedRecords);
  return {
    id: createId(),
    exportedAt: null,
    profile: null,
    settings: getPortableSettings(DEFAULT_SETTINGS),
    categories: [],
    anniversaries: [],
    photos: [],
    recordCount: 0,
    batchCount: 0,
  };
}

export async function forEachRecordBatch(database, staging, onBatch) {
  for (let index = 0; index < staging.batchCount; index += 1) {
    await onBatch(await getStagedBatch(database, staging.id, index));
  }
}

export async function assertStagedPhotosExist({ files }, staging) {
  const paths = new Set(await files.listFiles(PHOTO_DIRECTORY));
  const photo = staging.photos.find(({ filePath }) => !paths.has(filePath));
  if (photo) throw new Error(`No staged photo at filePath ${photo.filePath}`);
}

/** Deletes the files at `paths` that no photo row references. */
export async function deleteUnusedPhotos({ database, files }, paths) {
  const usedPaths = new Set(await listPhotoPaths(database));
  const progress = createProgressTracker({});
  for (const path of paths) {
    if (usedPaths.has(path)) continue;
    await deletePhotoAndThumbnail(files, path);
    await progress.yieldIfDue();
  }
}

export async function discardStaging(services, staging) {
  // Files first: on a full disk, SQLite needs free space to delete rows.
  await deleteUnusedPhotos(
    services,
    staging.photos.map(({ filePath }) => filePath),
  );
  await services.database.runTransaction((transaction) =>
    deleteStagedBatches(transaction, staging.id),
  );
}
