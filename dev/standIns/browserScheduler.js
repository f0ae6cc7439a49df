import { createMemoryScheduler } from "./memoryScheduler";

const PERMISSION_KEY = "dev.notificationPermission";

/** The memory scheduler with a permission that survives a reload. */
export function createBrowserScheduler({ isDenied }) {
  const storedPermission =
    localStorage.getItem(PERMISSION_KEY) ?? "undetermined";
  const scheduler = createMemoryScheduler({
    permission: isDenied ? "denied" : storedPermission,
  });

  return {
    ...scheduler,
    async requestPermission() {
      const permission = await scheduler.requestPermission();
      // A denial comes from the URL and must not outlive that option.
      if (permission === "granted") {
        localStorage.setItem(PERMISSION_KEY, permission);
      }
      return permission;
    },
    setPermission(value) {
      scheduler.setPermission(value);
      localStorage.setItem(PERMISSION_KEY, value);
    },
  };
}
