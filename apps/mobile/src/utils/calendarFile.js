import createCalendar from "ical-generator";
import { shiftDay } from "./days";

function getRecurrenceRule({ date, repeatsYearly }) {
  if (!repeatsYearly) return null;
  // A plain yearly rule would skip 29 February in common years.
  return date.endsWith("-02-29")
    ? "RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1"
    : "RRULE:FREQ=YEARLY";
}

/** Returns iCalendar text with one all-day event. */
export function createCalendarFile(event) {
  const calendar = createCalendar({ prodId: "//Twospin//Twospin//EN" });
  calendar.createEvent({
    // An imported id is arbitrary text, and the library does not escape UID.
    id: `${encodeURIComponent(event.id)}@twospin`,
    allDay: true,
    start: new Date(`${event.date}T00:00:00Z`),
    end: new Date(`${shiftDay(event.date, 1)}T00:00:00Z`),
    summary: event.title,
    location: event.location || null,
    description: event.description || null,
    repeating: getRecurrenceRule(event),
  });
  return `${calendar.toString()}\r\n`;
}
