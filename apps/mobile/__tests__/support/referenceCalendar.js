// Naive calendar arithmetic in UTC. It shares no code with utils/days.js.
import * as fc from "fast-check";

const DAY_MS = 86_400_000;

export function addDays(day, dayCount) {
  const date = new Date(Date.parse(day) + dayCount * DAY_MS);
  return date.toISOString().slice(0, 10);
}

export function isMonday(day) {
  return new Date(day).getUTCDay() === 1;
}

/** 29 February becomes 28 February when `year` is a common year. */
export function getOccurrenceInYear(day, year) {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  if (day.endsWith("-02-29") && !isLeapYear) return `${year}-02-28`;
  return `${year}${day.slice(4)}`;
}

export function createDayArbitrary(firstDay, lastDay) {
  const maxOffset = (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
  return fc.nat(maxOffset).map((offset) => addDays(firstDay, offset));
}
