import { randomUUID } from "node:crypto";
import { initializeDatabase } from "@/db/database";
import { loadSettingsStore } from "@/store/settingsStore";
import { completeOnboarding } from "@/workflows/onboarding";
import { buildProfile } from "./factories";
import { createMemoryFiles } from "./memoryFiles";
import { createMemoryStorage } from "./memoryStorage";
import { openSqliteConnection } from "./sqliteConnection";

/** Returns the services of a fresh install, on real SQLite. */
export async function createTestServices(overrides) {
  const connection = await openSqliteConnection();
  const keyValueStorage = createMemoryStorage();
  return {
    connection,
    keyValueStorage,
    database: await initializeDatabase(connection),
    settingsStore: await loadSettingsStore(keyValueStorage),
    files: createMemoryFiles(),
    createId: randomUUID,
    ...overrides,
  };
}

export async function createOnboardedServices(overrides) {
  const services = await createTestServices(overrides);
  await completeOnboarding(services, { ...buildProfile(), city: null });
  return services;
}
