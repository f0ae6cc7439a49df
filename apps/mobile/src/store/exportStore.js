import { createStore } from "zustand/vanilla";

// Shared by every screen: a second export would overwrite the first one's file.
// Both values are null unless a backup file is being written.
export const exportStore = createStore(() => ({
  progress: null,
  abortController: null,
}));
