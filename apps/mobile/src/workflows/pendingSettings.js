import { clearPendingSettings, getPendingSettings } from "@/db/pendingSettings";

/**
 * Moves the settings changes of a committed transaction to the settings store.
 * Running it at launch completes an import or erase that was interrupted.
 */
export async function applyPendingSettings({ database, settingsStore }) {
  const changes = await getPendingSettings(database);
  if (changes === null) return;
  await settingsStore.update(changes);
  await database.runTransaction(clearPendingSettings);
}
