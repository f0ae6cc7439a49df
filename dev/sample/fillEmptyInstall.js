import { upsertCategories } from "@/db/categories";
import { initializeDatabase } from "@/db/database";
import { upsertPhotos } from "@/db/photos";
import { getProfile } from "@/db/profile";
import { upsertRecords } from "@/db/records";
import { loadSettingsStore } from "@/store/settingsStore";
import { completeOnboarding } from "@/workflows/onboarding";
import { createSampleData } from "./sampleData";
import { storeSamplePhotos } from "./samplePhotos";

/** Leaves an install that has a profile unchanged. */
export async function fillEmptyInstall(deviceServices, options) {
  const settingsStore = await loadSettingsStore(deviceServices.keyValueStorage);
  if (settingsStore.getState().isOnboarded) return;
  const database = await initializeDatabase(
    await deviceServices.openDatabase(),
  );
  if (await getProfile(database)) return;

  const services = { ...deviceServices, database, settingsStore };
  const { profile, city, categories, records } = createSampleData(options);
  const photos = options.hasPhotos
    ? await storeSamplePhotos(services, records)
    : [];

  await completeOnboarding(services, { ...profile, city });
  await database.runTransaction(async (transaction) => {
    await upsertCategories(transaction, categories);
    await upsertRecords(transaction, records);
    await upsertPhotos(transaction, photos);
  });
}
