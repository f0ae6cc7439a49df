import { getRecordsById, listAllPhotos } from "@/db/backup/bulkQueries";
import { listCategories } from "@/db/categories";
import { countRecords } from "@/db/records";
import { findConflict, hasLocalChanges } from "@/utils/backup/conflicts";
import { planCategoryMerge } from "@/utils/backup/mergeCategories";
import {
  groupPhotosByRecord,
  planPhotoMerge,
} from "@/utils/backup/mergePhotos";
import {
  CancellationError,
  createProgressTracker,
} from "@/utils/backup/progress";
import { fillStaging } from "./fillStaging";
import { createStaging, discardStaging, forEachRecordBatch } from "./staging";

async function compareWithLocalData(database, staging, progress) {
  const { toLocalRecord } = planCategoryMerge(
    await listCategories(database),
    staging.categories,
  );
  const localPhotos = await listAllPhotos(database);
  const localGroups = groupPhotosByRecord(localPhotos);
  const incomingGroups = groupPhotosByRecord(staging.photos);
  const conflicts = [];
  let sharedRecordCount = 0;
  let preservedRecordCount = 0;

  await forEachRecordBatch(database, staging, async (records) => {
    const recordIds = records.map(({ id }) => id);
    const localRecords = await getRecordsById(database, recordIds);
    sharedRecordCount += localRecords.size;
    for (const record of records.map(toLocalRecord)) {
      const { id } = record;
      if (!localRecords.has(id)) continue;
      const local = {
        record: localRecords.get(id),
        photos: localGroups.get(id) ?? [],
      };
      const incoming = { record, photos: incomingGroups.get(id) ?? [] };
      if (!hasLocalChanges(local, incoming)) preservedRecordCount += 1;
      const conflict = findConflict(local, incoming);
      if (conflict) conflicts.push(conflict);
    }
    await progress.yieldIfDue();
  });

  const { skippedPhotoCount } = planPhotoMerge(localPhotos, staging.photos);
  return {
    newRecordCount: staging.recordCount - sharedRecordCount,
    lostRecordCount: (await countRecords(database)) - preservedRecordCount,
    skippedPhotoCount,
    conflicts: conflicts.sort(
      (first, second) =>
        Date.parse(second.local.date) - Date.parse(first.local.date),
    ),
  };
}

/**
 * Validates the file at `uri` without changing the user's data. Resolves to a
 * preview for commitBackup.js, or to null when `signal` aborts. Rejects with
 * BackupError when the file is at fault.
 */
export async function stageBackup(services, uri, { signal, onProgress } = {}) {
  const progress = createProgressTracker({ signal, onProgress });
  const staging = await createStaging(services);
  try {
    await fillStaging(services, staging, uri, progress);
    const comparison = await compareWithLocalData(
      services.database,
      staging,
      progress,
    );
    progress.reportCompletion();
    return {
      profile: staging.profile,
      exportedAt: staging.exportedAt,
      recordCount: staging.recordCount,
      photoCount: staging.photos.length,
      anniversaryCount: staging.anniversaries.length,
      ...comparison,
      staging,
    };
  } catch (error) {
    await discardStaging(services, staging);
    if (error instanceof CancellationError) return null;
    throw error;
  }
}
