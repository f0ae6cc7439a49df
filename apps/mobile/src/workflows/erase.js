import { clearDataTables } from "@/db/backup/bulkQueries";
import { resetStagedRecords } from "@/db/backup/stagedRecords";
import { insertPendingSettings } from "@/db/pendingSettings";
import { EXPORT_DIRECTORY } from "@/utils/backup/format";
import { PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from "@/utils/photos";
import { DEFAULT_SETTINGS } from "@/utils/settings";
import { applyPendingSettings } from "./pendingSettings";

/** Safe to repeat after a failure. */
export async function eraseAllData(services) {
  const { database, files } = services;
  await database.runTransaction(async (transaction) => {
    await clearDataTables(transaction);
    await resetStagedRecords(transaction);
    await insertPendingSettings(transaction, DEFAULT_SETTINGS);
  });

  try {
    await files.deleteDirectory(PHOTO_DIRECTORY);
    await files.deleteDirectory(THUMBNAIL_DIRECTORY);
    await files.deleteDirectory(EXPORT_DIRECTORY);
    await files.clearCaches();
  } finally {
    // The profile is gone, so isOnboarded must be reset even if a file remains.
    await applyPendingSettings(services);
  }
}
