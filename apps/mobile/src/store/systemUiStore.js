import { createStore } from "zustand/vanilla";

export const systemUiStore = createStore(() => ({ isOpen: false }));

/** Runs a task that opens a picker, share sheet or prompt, for the app lock to see. */
export async function runWithSystemUi(task) {
  systemUiStore.setState({ isOpen: true });
  try {
    return await task();
  } finally {
    systemUiStore.setState({ isOpen: false });
  }
}
