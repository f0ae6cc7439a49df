import { listAnniversaries, setNotificationId } from "@/db/anniversaries";
import { getProfile } from "@/db/profile";
import { planDatedReminders } from "@/utils/reminders";
import { createTaskQueue } from "@/utils/taskQueue";

// Android delivers an inexact alarm up to an hour late.
const DELIVERY_WINDOW_MS = 60 * 60_000;
// After eastward travel, a pending reminder is later than the new 09:00.
// Under 23 hours, so that an edit by one day still cancels it.
const MAX_ZONE_SHIFT_MS = 22 * 60 * 60_000;

// Overlapping syncs would each schedule the same missing reminder.
const enqueueSync = createTaskQueue();

function getSignature({ title, at, weekday, time }) {
  return JSON.stringify([title, at, weekday, time]);
}

function planReminders(input, now) {
  const { settings, t } = input;
  const windowStart = new Date(now.getTime() - MAX_ZONE_SHIFT_MS);
  const due = planDatedReminders(input, windowStart).filter(
    (reminder) => reminder.at <= now,
  );
  const upcoming = planDatedReminders(input, now);
  if (settings.weeklyReminderOn) {
    upcoming.unshift({
      weekday: settings.weeklyWeekday,
      time: settings.weeklyTime,
      title: t("notifications.weekly"),
    });
  }
  return { due, upcoming };
}

function isAwaitingDelivery(pending, dueReminder) {
  const pendingMs = Date.parse(pending.at);
  const shiftMs = pendingMs - dueReminder.at;
  return (
    pending.title === dueReminder.title &&
    pendingMs > Date.now() - DELIVERY_WINDOW_MS &&
    shiftMs >= 0 &&
    shiftMs <= MAX_ZONE_SHIFT_MS
  );
}

function hasSameSignature(pending, reminder) {
  return getSignature(pending) === getSignature(reminder);
}

function scheduleReminder(scheduler, { title, at, weekday, time }) {
  return at
    ? scheduler.schedule(at, title)
    : scheduler.scheduleWeekly(weekday, time, title);
}

/** Returns `upcoming` with ids. A `due` reminder is kept but never scheduled. */
async function applyPlan(scheduler, { due, upcoming }) {
  const unmatched = [...(await scheduler.listPending())];
  function takeMatchingId(reminder, isMatch) {
    const index = unmatched.findIndex((pending) => isMatch(pending, reminder));
    return index === -1 ? null : unmatched.splice(index, 1)[0].id;
  }

  for (const reminder of due) takeMatchingId(reminder, isAwaitingDelivery);
  const reminders = upcoming.map((reminder) => ({
    ...reminder,
    id: takeMatchingId(reminder, hasSameSignature),
  }));

  // Cancel first, to stay below the iOS limit of pending notifications.
  for (const { id } of unmatched) await scheduler.cancel(id);
  for (const reminder of reminders) {
    reminder.id ??= await scheduleReminder(scheduler, reminder);
  }
  return reminders;
}

async function storeNotificationIds(services, anniversaries, reminders) {
  const { database, settingsStore } = services;
  for (const anniversary of anniversaries) {
    const id =
      reminders.find((reminder) => reminder.anniversaryId === anniversary.id)
        ?.id ?? null;
    if (id !== anniversary.notificationId) {
      await database.runTransaction((transaction) =>
        setNotificationId(transaction, anniversary.id, id),
      );
    }
  }

  const weeklyId = reminders.find((reminder) => reminder.weekday)?.id ?? null;
  if (weeklyId !== settingsStore.getState().weeklyNotificationId) {
    await settingsStore.update({ weeklyNotificationId: weeklyId });
  }
}

/** Makes the pending notifications match the stored data. Idempotent. */
export function syncReminders(services, t) {
  const { database, scheduler, settingsStore } = services;
  return enqueueSync(async () => {
    const profile = await getProfile(database);
    const anniversaries = await listAnniversaries(database);

    let plan = { due: [], upcoming: [] };
    if (profile && (await scheduler.getPermission()) === "granted") {
      await scheduler.setChannelName(t("notifications.channel"));
      const settings = settingsStore.getState();
      plan = planReminders(
        { anniversaries, firstDate: profile.firstDate, settings, t },
        new Date(),
      );
    }

    const reminders = await applyPlan(scheduler, plan);
    await storeNotificationIds(services, anniversaries, reminders);
  });
}

/** Re-arms the alarms that an Android force stop has canceled. Call at launch. */
export function restoreReminders({ scheduler }) {
  return enqueueSync(() => scheduler.restorePending());
}
