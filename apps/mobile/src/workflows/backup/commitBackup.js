import { getProfile } from "@/db/profile";
import { PHOTO_DIRECTORY } from "@/utils/photos";
import { applyPendingSettings } from "@/workflows/pendingSettings";
import { mergeStaging, replaceWithStaging } from "./applyStaging";
import {
  assertStagedPhotosExist,
  deleteUnusedPhotos,
  discardStaging,
} from "./staging";

/** The staging survives every rejection, so the caller can retry. */
async function commitStaging(services, staging, replacedPaths, writeRows) {
  await assertStagedPhotosExist(services, staging);
  await services.database.runTransaction(writeRows);
  await applyPendingSettings(services);
  try {
    await deleteUnusedPhotos(services, replacedPaths);
    await discardStaging(services, staging);
  } catch (error) {
    // The import succeeded, and the next launch deletes unreferenced files.
    console.warn(`Cleanup failed for stagingId ${staging.id}`, error);
  }
}

export async function replaceWithBackup(services, { staging }) {
  const { filters } = services.settingsStore.getState();
  // The directory also holds the photos of drafts, which have no photo rows.
  const replacedPaths = await services.files.listFiles(PHOTO_DIRECTORY);
  await commitStaging(services, staging, replacedPaths, (transaction) =>
    replaceWithStaging(transaction, staging, filters),
  );
}

/** `incomingRecordIds` lists the conflicts where the file's version was chosen. */
export async function mergeBackup(services, preview, incomingRecordIds) {
  if ((await getProfile(services.database)) === null) {
    await replaceWithBackup(services, preview);
    return;
  }
  await commitStaging(services, preview.staging, [], (transaction) =>
    mergeStaging(transaction, preview.staging, incomingRecordIds),
  );
}

/** Safe to repeat, and to call after a commit: photos in use are kept. */
export function discardBackup(services, { staging }) {
  return discardStaging(services, staging);
}
