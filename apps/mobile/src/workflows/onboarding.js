import { upsertCategories } from "@/db/categories";
import { getProfile, upsertProfile } from "@/db/profile";
import { createBuiltInCategories } from "@/utils/builtInCategories";
import { changeCity } from "./weather";

/** Safe to repeat after a failure: an existing profile keeps its id. */
export async function completeOnboarding(services, { city, ...values }) {
  const { database, settingsStore, createId } = services;
  const createdAt = new Date().toISOString();

  await changeCity(services, city);
  await database.runTransaction(async (transaction) => {
    const id = (await getProfile(transaction))?.id ?? createId();
    await upsertProfile(transaction, { ...values, id, createdAt });
    await upsertCategories(transaction, createBuiltInCategories(createdAt));
  });
  await settingsStore.update({ isOnboarded: true });
}
