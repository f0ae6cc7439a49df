// The bodies of the Replace and Merge transactions. Both are idempotent.
import { listAnniversaries, upsertAnniversaries } from "@/db/anniversaries";
import {
  clearDataTables,
  getRecordsById,
  listAllPhotos,
} from "@/db/backup/bulkQueries";
import { listCategories, upsertCategories } from "@/db/categories";
import { insertPendingSettings } from "@/db/pendingSettings";
import { upsertPhotos } from "@/db/photos";
import { upsertProfile } from "@/db/profile";
import { upsertRecords } from "@/db/records";
import { resolveConflict } from "@/utils/backup/conflicts";
import { listNewAnniversaries } from "@/utils/backup/mergeAnniversaries";
import { planCategoryMerge } from "@/utils/backup/mergeCategories";
import { planPhotoMerge } from "@/utils/backup/mergePhotos";
import { forEachRecordBatch } from "./staging";

/** `filters` are this phone's current spin filters. */
export async function replaceWithStaging(transaction, staging, filters) {
  await clearDataTables(transaction);
  await upsertProfile(transaction, staging.profile);
  await upsertCategories(transaction, staging.categories);
  await upsertAnniversaries(transaction, staging.anniversaries);
  await forEachRecordBatch(transaction, staging, (records) =>
    upsertRecords(transaction, records),
  );
  await upsertPhotos(transaction, staging.photos);
  await insertPendingSettings(transaction, {
    ...staging.settings,
    isOnboarded: true,
    exportPromptBaseline: staging.recordCount,
    filters: { ...filters, weatherAware: staging.settings.city !== null },
  });
}

export async function mergeStaging(transaction, staging, incomingRecordIds) {
  const { newCategories, toLocalRecord } = planCategoryMerge(
    await listCategories(transaction),
    staging.categories,
  );
  await upsertCategories(transaction, newCategories);

  const localAnniversaries = await listAnniversaries(transaction);
  await upsertAnniversaries(
    transaction,
    listNewAnniversaries(localAnniversaries, staging.anniversaries),
  );

  const chosenIds = new Set(incomingRecordIds);
  await forEachRecordBatch(transaction, staging, async (records) => {
    const recordIds = records.map(({ id }) => id);
    const localRecords = await getRecordsById(transaction, recordIds);
    const mergedRecords = records
      .map(toLocalRecord)
      .map((record) =>
        localRecords.has(record.id)
          ? resolveConflict(
              localRecords.get(record.id),
              record,
              chosenIds.has(record.id),
            )
          : record,
      );
    await upsertRecords(transaction, mergedRecords.filter(Boolean));
  });

  const localPhotos = await listAllPhotos(transaction);
  const { newPhotos } = planPhotoMerge(localPhotos, staging.photos);
  await upsertPhotos(transaction, newPhotos);
  // An interrupted onboarding leaves a profile without this flag.
  await insertPendingSettings(transaction, { isOnboarded: true });
}
