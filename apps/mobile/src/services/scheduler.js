/**
 * Scheduler: local notifications. Every method but subscribeToTaps is async.
 * - schedule(date, title) -> id; null without permission or for a past `date`
 * - scheduleWeekly(weekday, time, title) -> id; null without permission.
 *   `weekday` 1 is Monday and `time` is "HH:mm".
 * - cancel(id)
 * - listPending() -> [{ id, title, at } | { id, title, weekday, time }], where
 *   `at` is an ISO instant
 * - restorePending() re-arms the pending notifications; call it at launch
 * - getPermission() and requestPermission(channelName)
 *   -> "granted" | "denied" | "undetermined"
 * - setChannelName(channelName) creates or renames the Android channel
 * - subscribeToTaps(listener) -> unsubscribe. `listener` receives "dated" or
 *   "weekly", also for the tap that started the app.
 */
import {
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";
import {
  CHANNEL_ID,
  getPermission,
  requestPermission,
  setChannelName,
} from "./notificationPermission";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function createTrigger({ at, weekday, time }) {
  if (at)
    return { type: SchedulableTriggerInputTypes.DATE, date: new Date(at) };
  const [hour, minute] = time.split(":").map(Number);
  return {
    type: SchedulableTriggerInputTypes.WEEKLY,
    // In expo-notifications weekday 1 is Sunday.
    weekday: (weekday % 7) + 1,
    hour,
    minute,
  };
}

/** An existing `id` replaces that notification; without one, an id is created. */
async function scheduleNotification({ id, title, ...timing }) {
  if ((await getPermission()) !== "granted") return null;
  if (timing.at && Date.parse(timing.at) <= Date.now()) return null;
  return scheduleNotificationAsync({
    identifier: id,
    // iOS reads a date trigger back as an interval, so `data` keeps the timing.
    content: { title, sound: true, data: timing },
    trigger: { ...createTrigger(timing), channelId: CHANNEL_ID },
  });
}

async function listPending() {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title,
    ...content.data,
  }));
}

export const scheduler = {
  getPermission,
  requestPermission,
  setChannelName,
  listPending,
  schedule: (date, title) =>
    scheduleNotification({ title, at: date.toISOString() }),
  scheduleWeekly: (weekday, time, title) =>
    scheduleNotification({ title, weekday, time }),
  cancel: (id) => cancelScheduledNotificationAsync(id),

  // A force stop cancels Android's alarms, but they are still listed as pending.
  async restorePending() {
    if (Platform.OS !== "android") return;
    for (const notification of await listPending()) {
      await scheduleNotification(notification);
    }
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }) {
      // The next subscriber would otherwise receive the same tap again.
      clearLastNotificationResponse();
      const { data } = notification.request.content;
      listener(data.weekday ? "weekly" : "dated");
    }

    setNotificationHandler({
      handleNotification: async () => FOREGROUND_BEHAVIOR,
    });
    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    const coldStartResponse = getLastNotificationResponse();
    if (coldStartResponse) handleResponse(coldStartResponse);
    return () => subscription.remove();
  },
};
