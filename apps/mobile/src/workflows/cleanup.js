import { resetStagedRecords } from "@/db/backup/stagedRecords";
import { EXPORT_DIRECTORY } from "@/utils/backup/format";
import { deleteOrphanedPhotos } from "./photos";

/** Deletes what a shared export or an interrupted task has left behind. */
export async function deleteTemporaryData(services) {
  await services.files.deleteDirectory(EXPORT_DIRECTORY);
  await services.documentPicker.deleteCopies();
  await deleteOrphanedPhotos(services);
  await services.database.runTransaction(resetStagedRecords);
}
