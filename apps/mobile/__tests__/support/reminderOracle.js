// Computes the expected notifications by enumeration, without any code from src.
import { addDays, getOccurrenceInYear } from "./referenceCalendar";

const ARMED_MILESTONE_COUNT = 6;
const MESSAGE_NAMES_BY_LEAD = {
  0: "today",
  1: "tomorrow",
  3: "inDays",
  7: "inDays",
};

/** Returns 09:00 on `day` in the current time zone, as an ISO instant. */
function getReminderInstant(day) {
  return new Date(`${day}T09:00`).toISOString();
}

function findAnniversaryReminder(anniversary, now, t) {
  const { title, date, repeatsYearly, reminderDaysBefore: lead } = anniversary;
  for (let year = parseInt(date, 10); ; year += 1) {
    const at = getReminderInstant(
      addDays(getOccurrenceInYear(date, year), -lead),
    );
    if (at > now) {
      const key = `notifications.${MESSAGE_NAMES_BY_LEAD[lead]}`;
      return { at, title: t(key, { title, count: lead }) };
    }
    if (!repeatsYearly) return null;
  }
}

/** Enumerates 13 years from `firstDate`. */
function listMilestoneReminders(firstDate, now, t) {
  const milestones = [];
  for (let count = 100; count <= 4800; count += 100) {
    milestones.push({
      unit: "days",
      count,
      day: addDays(firstDate, count - 1),
    });
  }
  for (let count = 1; count <= 13; count += 1) {
    const day = getOccurrenceInYear(firstDate, parseInt(firstDate, 10) + count);
    milestones.push({ unit: "years", count, day });
  }
  return milestones
    .filter(({ day }) => getReminderInstant(day) > now)
    .sort((first, second) => first.day.localeCompare(second.day))
    .slice(0, ARMED_MILESTONE_COUNT)
    .map(({ unit, count, day }) => ({
      at: getReminderInstant(day),
      title: t("notifications.today", {
        title: t(`milestones.${unit}`, { count }),
      }),
    }));
}

/** `owner` is an anniversary's id, "weekly", or null for a milestone. */
export function listExpectedReminders(model, t) {
  const { anniversaries, firstDate, permission, settings } = model;
  if (permission !== "granted") return [];
  const now = new Date().toISOString();

  const reminders = [];
  for (const [owner, anniversary] of anniversaries) {
    const reminder = findAnniversaryReminder(anniversary, now, t);
    if (reminder) reminders.push({ ...reminder, owner });
  }
  if (settings.milestoneRemindersOn) {
    for (const reminder of listMilestoneReminders(firstDate, now, t)) {
      reminders.push({ ...reminder, owner: null });
    }
  }
  if (settings.isLockEnabled) {
    for (const reminder of reminders)
      reminder.title = t("notifications.private");
  }
  if (settings.weeklyReminderOn) {
    reminders.push({
      owner: "weekly",
      weekday: settings.weeklyWeekday,
      time: settings.weeklyTime,
      title: t("notifications.weekly"),
    });
  }
  return reminders;
}
