import { initializeDatabase } from "@/db/database";
import { loadSettingsStore } from "@/store/settingsStore";
import { applyPendingSettings } from "@/workflows/pendingSettings";
import { createMemoryFiles } from "./memoryFiles";
import { createMemoryStorage } from "./memoryStorage";
import { openSqliteConnection } from "./sqliteConnection";

const SETTINGS_KEY = "twospin.settings";
const HANDLE_FACTORIES = ["openReader", "openWriter"];

/**
 * Returns services on the same storage, in which storage call number `faultIndex`
 * rejects. With `isKill`, all later calls reject too, so no cleanup takes effect.
 */
async function injectFault(services, { faultIndex, isKill }) {
  let callIndex = -Infinity;

  function wrapMethods(target) {
    const wrapper = { ...target };
    for (const [name, method] of Object.entries(target)) {
      if (typeof method !== "function") continue;
      wrapper[name] = async (...args) => {
        callIndex += 1;
        if (callIndex === faultIndex || (isKill && callIndex > faultIndex)) {
          throw new Error(`Injected fault in ${name}`);
        }
        const result = await method(...args);
        return HANDLE_FACTORIES.includes(name) ? wrapMethods(result) : result;
      };
    }
    return wrapper;
  }

  const faultyServices = {
    ...services,
    database: await initializeDatabase(wrapMethods(services.connection)),
    settingsStore: await loadSettingsStore(
      wrapMethods(services.keyValueStorage),
    ),
    files: wrapMethods(services.files),
    hasFaulted: () => callIndex >= faultIndex,
  };
  callIndex = -1;
  return faultyServices;
}

/** Returns services on a copy of the storage. */
export async function cloneServices(services) {
  const connection = await openSqliteConnection(
    services.connection.exportBytes(),
  );
  const keyValueStorage = createMemoryStorage();
  const settingsJson = await services.keyValueStorage.getItem(SETTINGS_KEY);
  await keyValueStorage.setItem(SETTINGS_KEY, settingsJson);
  const files = createMemoryFiles();
  services.files.contents.forEach((bytes, uri) =>
    files.contents.set(uri, bytes),
  );
  return {
    ...services,
    connection,
    keyValueStorage,
    files,
    database: await initializeDatabase(connection),
    settingsStore: await loadSettingsStore(keyValueStorage),
  };
}

export async function relaunchApp(services) {
  // SQLite rolls back a killed process's transaction when it next opens the file.
  if (await services.connection.isInTransactionAsync()) {
    await services.connection.execAsync("ROLLBACK");
  }
  const nextServices = await cloneServices(services);
  await applyPendingSettings(nextServices);
  return nextServices;
}

/**
 * Runs `task` once for each of its storage calls, with a fault at that call.
 * After each run, awaits checkRun({ services, faultyServices, error }).
 */
export async function runWithEachFault(
  { createServices, task, isKill },
  checkRun,
) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = await createServices();
    const faultyServices = await injectFault(services, { faultIndex, isKill });
    const [outcome] = await Promise.allSettled([task(faultyServices)]);
    if (!faultyServices.hasFaulted()) {
      expect(outcome).toMatchObject({ status: "fulfilled" });
      return;
    }
    await checkRun({ services, faultyServices, error: outcome.reason });
  }
}
