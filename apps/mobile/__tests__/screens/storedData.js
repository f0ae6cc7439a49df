import {
  buildAnniversary,
  buildCategory,
  buildProfile,
  buildRecord,
} from "../support/factories";
import { createCachedImage } from "./device";
import { upsertAnniversaries } from "@/db/anniversaries";
import { upsertCategories } from "@/db/categories";
import { initializeDatabase } from "@/db/database";
import { replaceRecordPhotos } from "@/db/photos";
import { upsertRecords } from "@/db/records";
import { createDeviceServices } from "@/services";
import { loadSettingsStore } from "@/store/settingsStore";
import { toDay } from "@/utils/days";
import { completeOnboarding } from "@/workflows/onboarding";
import { storePhoto } from "@/workflows/photos";

/** Stores what the onboarding leaves on the device. Returns the real services. */
export async function storeProfile() {
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    database: await initializeDatabase(await deviceServices.openDatabase()),
    settingsStore: await loadSettingsStore(deviceServices.keyValueStorage),
  };
  await completeOnboarding(services, { ...buildProfile(), city: null });
  return services;
}

/** Stores a profile, a record with two photos, a category and an anniversary. */
export async function storeHistory() {
  const services = await storeProfile();
  const photos = [
    await storePhoto(services, createCachedImage("ImagePicker")),
    await storePhoto(services, createCachedImage("ImagePicker")),
  ];
  const record = buildRecord({
    date: toDay(new Date()),
    placeName: "Blue Door",
    rating: 4,
  });
  await services.database.runTransaction(async (transaction) => {
    await upsertRecords(transaction, [record]);
    await replaceRecordPhotos(transaction, record.id, photos);
    await upsertCategories(transaction, [buildCategory({ favorite: true })]);
    await upsertAnniversaries(transaction, [buildAnniversary()]);
  });
  return services;
}
