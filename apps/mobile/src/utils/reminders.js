import { parseISO } from "date-fns/parseISO";
import { getNextOccurrence, listMilestones } from "./anniversaries";
import { shiftDay, toDay } from "./days";
import { REMINDER_LEADS } from "./model";

export const REMINDER_TIME = "09:00";
// iOS keeps 64 pending notifications; the rest is reserved for the weekly one.
const MAX_DATED_REMINDERS = 60;
const MILESTONE_REMINDER_COUNT = 6;

function getReminderInstant(day) {
  return parseISO(`${day}T${REMINDER_TIME}`);
}

/** Returns the first day whose REMINDER_TIME is after `now`. */
function getEarliestReminderDay(now) {
  const today = toDay(now);
  return getReminderInstant(today) > now ? today : shiftDay(today, 1);
}

/** Returns the day of the anniversary's next reminder, or null if none is left. */
export function getNextReminderDay(anniversary, now) {
  const lead = anniversary.reminderDaysBefore;
  const occurrence = getNextOccurrence(
    anniversary,
    shiftDay(getEarliestReminderDay(now), lead),
  );
  return occurrence && shiftDay(occurrence, -lead);
}

/**
 * `isLeadTooLong` is true when the next occurrence gets no reminder.
 * `fittingLead` is then the longest lead that still gives one, or null.
 */
export function previewReminder(anniversary, now) {
  const occurrence = getNextOccurrence(anniversary, toDay(now));
  const reminderDay = getNextReminderDay(anniversary, now);
  if (!occurrence) {
    return { reminderDay, isLeadTooLong: false, fittingLead: null };
  }
  const fittingLeads = REMINDER_LEADS.filter(
    (lead) => shiftDay(occurrence, -lead) >= getEarliestReminderDay(now),
  );
  const isLeadTooLong = !fittingLeads.includes(anniversary.reminderDaysBefore);
  const fittingLead = isLeadTooLong ? (fittingLeads.at(-1) ?? null) : null;
  return { reminderDay, isLeadTooLong, fittingLead };
}

export function getLeadText(lead, t) {
  return lead === 0
    ? t("reminders.onTheDay")
    : t("reminders.daysBefore", { count: lead });
}

function getAnniversaryTitle({ title, reminderDaysBefore }, t) {
  if (reminderDaysBefore === 0) return t("notifications.today", { title });
  if (reminderDaysBefore === 1) return t("notifications.tomorrow", { title });
  return t("notifications.inDays", { title, count: reminderDaysBefore });
}

/** Returns the soonest reminders after `now` as { anniversaryId, at, title }. */
export function planDatedReminders(
  { anniversaries, firstDate, settings, t },
  now,
) {
  const reminders = anniversaries.map((anniversary) => ({
    anniversaryId: anniversary.id,
    day: getNextReminderDay(anniversary, now),
    title: getAnniversaryTitle(anniversary, t),
  }));

  if (settings.milestoneRemindersOn) {
    const milestones = listMilestones(
      firstDate,
      getEarliestReminderDay(now),
      MILESTONE_REMINDER_COUNT,
    );
    for (const { unit, count, occurrence } of milestones) {
      const title = t(`milestones.${unit}`, { count });
      reminders.push({
        anniversaryId: null,
        day: occurrence,
        title: t("notifications.today", { title }),
      });
    }
  }

  return reminders
    .filter((reminder) => reminder.day !== null)
    .map(({ anniversaryId, day, title }) => ({
      anniversaryId,
      at: getReminderInstant(day),
      title: settings.isLockEnabled ? t("notifications.private") : title,
    }))
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_DATED_REMINDERS);
}
