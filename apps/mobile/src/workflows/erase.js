import { clearDataTables } from "@/db/backup/bulkQueries";
import { resetStagedRecords } from "@/db/backup/stagedRecords";
import { insertPendingSettings } from "@/db/pendingSettings";
import { EXPORT_DIRECTORY } from "@/utils/backup/format";
import { PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from "@/utils/photos";
import { DEFAULT_SETTINGS } from "@/utils/settings";
import { applyPendingSettings } from "./pendingSettings";

async function deleteAllFiles(files) {
  const results = await Promise.allSettled([
    files.deleteDirectory(PHOTO_DIRECTORY),
    files.deleteDirectory(THUMBNAIL_DIRECTORY),
    files.deleteDirectory(EXPORT_DIRECTORY),
    files.clearCaches(),
  ]);
  return results
    .filter(({ status }) => status === "rejected")
    .map(({ reason }) => reason);
}

/** Returns { fileErrors }. The next launch deletes the files that remain. */
export async function eraseAllData(services) {
  await services.database.runTransaction(async (transaction) => {
    await clearDataTables(transaction);
    await resetStagedRecords(transaction);
    await insertPendingSettings(transaction, DEFAULT_SETTINGS);
  });

  const fileErrors = await deleteAllFiles(services.files);
  await applyPendingSettings(services);
  return { fileErrors };
}
