import { createStore } from "zustand/vanilla";
import { DEFAULT_SETTINGS } from "@/utils/settings";
import { createTaskQueue } from "@/utils/taskQueue";

const STORAGE_KEY = "twospin.settings";

function parseSettings(json) {
  try {
    return { ...DEFAULT_SETTINGS, ...JSON.parse(json) };
  } catch (error) {
    // Damaged settings must not block access to the database.
    console.warn(`${STORAGE_KEY} is not JSON; using DEFAULT_SETTINGS`, error);
    return DEFAULT_SETTINGS;
  }
}

/** Returns a zustand store plus update(changes), which persists before it publishes. */
export async function loadSettingsStore(keyValueStorage) {
  const settings = parseSettings(await keyValueStorage.getItem(STORAGE_KEY));
  const { getState, getInitialState, setState, subscribe } = createStore(
    () => settings,
  );
  const enqueueTask = createTaskQueue();

  function update(changes) {
    return enqueueTask(async () => {
      const json = JSON.stringify({ ...getState(), ...changes });
      await keyValueStorage.setItem(STORAGE_KEY, json);
      setState(changes);
    });
  }

  return { getState, getInitialState, subscribe, update };
}
