import { resetStagedRecords } from "@/db/backup/stagedRecords";
import { getProfile } from "@/db/profile";
import { EXPORT_DIRECTORY } from "@/utils/backup/format";
import { deleteOrphanedPhotos } from "./photos";

/** Deletes what a shared export or an interrupted task has left behind. */
export async function deleteTemporaryData(services) {
  await services.files.deleteDirectory(EXPORT_DIRECTORY);
  await services.documentPicker.deleteCopies();
  await deleteOrphanedPhotos(services);
  // With a profile, the cache may hold the result of an interrupted photo pick.
  if (!(await getProfile(services.database)))
    await services.files.clearCaches();
  await services.database.runTransaction(resetStagedRecords);
}
