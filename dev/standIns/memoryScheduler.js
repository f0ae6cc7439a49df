/**
 * The Scheduler interface in memory, for the browser and for Jest. It adds
 * setPermission(value), a synchronous getPending() and emitTap(kind).
 */
export function createMemoryScheduler({
  permission: initialPermission = "undetermined",
  grantsOnRequest = true,
} = {}) {
  const reminders = new Map();
  const tapListeners = new Set();
  let permission = initialPermission;
  let coldStartTap = null;

  function addReminder(fields) {
    if (permission !== "granted") return null;
    const id = crypto.randomUUID();
    reminders.set(id, { id, ...fields });
    return id;
  }

  // A phone drops a dated reminder from the list once it has been delivered.
  function getPending() {
    return [...reminders.values()].filter(
      ({ at }) => !at || Date.parse(at) > Date.now(),
    );
  }

  return {
    async schedule(date, title) {
      if (date.getTime() <= Date.now()) return null;
      return addReminder({ title, at: date.toISOString() });
    },
    scheduleWeekly: async (weekday, time, title) =>
      addReminder({ title, weekday, time }),
    async cancel(id) {
      reminders.delete(id);
    },
    listPending: async () => getPending(),
    async restorePending() {},
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") {
        permission = grantsOnRequest ? "granted" : "denied";
      }
      return permission;
    },
    async setChannelName() {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (coldStartTap) listener(coldStartTap);
      coldStartTap = null;
      return () => {
        tapListeners.delete(listener);
      };
    },

    getPending,
    setPermission(value) {
      permission = value;
    },
    /** Without a subscriber, the tap waits for one like a cold-start tap. */
    emitTap(kind) {
      if (tapListeners.size === 0) coldStartTap = kind;
      for (const listener of tapListeners) listener(kind);
    },
  };
}
