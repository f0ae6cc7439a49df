import { createStore } from "zustand/vanilla";

export const systemUiStore = createStore(() => ({
  isOpen: false,
  isAppCovered: false,
}));

/** Runs a task that opens a picker, share sheet or prompt, for the app lock to see. */
export async function runWithSystemUi(task) {
  systemUiStore.setState({ isOpen: true });
  try {
    return await task();
  } finally {
    systemUiStore.setState({ isOpen: false });
  }
}

/** Resolves once no lock screen shows. The system would draw its UI above one. */
export function waitUntilUncovered() {
  return new Promise((resolve) => {
    function resolveIfUncovered({ isAppCovered }) {
      if (isAppCovered) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = systemUiStore.subscribe(resolveIfUncovered);
    resolveIfUncovered(systemUiStore.getState());
  });
}
