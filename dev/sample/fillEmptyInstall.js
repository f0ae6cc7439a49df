import { upsertCategories } from "@/db/categories";
import { initializeDatabase } from "@/db/database";
import { upsertPhotos } from "@/db/photos";
import { getProfile } from "@/db/profile";
import { upsertRecords } from "@/db/records";
import { loadSettingsStore } from "@/store/settingsStore";
import { completeOnboarding } from "@/workflows/onboarding";
import { createSampleData } from "./sampleData";
import { storeSamplePhotos } from "./samplePhotos";

async function insertSampleData(services, options) {
  const { profile, city, categories, records } = createSampleData(options);
  const photos = options.hasPhotos
    ? await storeSamplePhotos(services, records)
    : [];

  await completeOnboarding(services, { ...profile, city });
  await services.database.runTransaction(async (transaction) => {
    await upsertCategories(transaction, categories);
    await upsertRecords(transaction, records);
    await upsertPhotos(transaction, photos);
  });
}

/** Leaves an install that has a profile unchanged. */
export async function fillEmptyInstall(deviceServices, options) {
  const settingsStore = await loadSettingsStore(deviceServices.keyValueStorage);
  if (settingsStore.getState().isOnboarded) return;

  const connection = await deviceServices.openDatabase();
  const database = await initializeDatabase(connection);
  if ((await getProfile(database)) === null) {
    await insertSampleData(
      { ...deviceServices, database, settingsStore },
      options,
    );
  }
  await connection.closeAsync();
}
