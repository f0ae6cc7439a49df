// A "day" is a calendar day, "YYYY-MM-DD"; a "month" is "YYYY-MM".
// Both compare chronologically as strings.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

const DAY_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;

export function isValidDay(text) {
  return DAY_PATTERN.test(text) && isValid(parseISO(text));
}

/** Returns the calendar day of `date` in the device's time zone. */
export function toDay(date) {
  return formatISO(date, { representation: "date" });
}

export function getYear(dayOrMonth) {
  return Number(dayOrMonth.slice(0, 4));
}

export function getMonth(day) {
  return day.slice(0, 7);
}

export function shiftDay(day, dayCount) {
  return toDay(addDays(parseISO(day), dayCount));
}

/** 29 February becomes 28 February in a common year. */
export function shiftDayByYears(day, yearCount) {
  return toDay(addYears(parseISO(day), yearCount));
}

export function shiftMonth(month, monthCount) {
  return getMonth(toDay(addMonths(parseISO(month), monthCount)));
}

export function countDaysBetween(startDay, endDay) {
  return differenceInCalendarDays(parseISO(endDay), parseISO(startDay));
}

/** `firstDate` is day 1, also when a time zone change moves `today` before it. */
export function countDaysTogether(firstDate, today) {
  return Math.max(1, countDaysBetween(firstDate, today) + 1);
}

/** Returns a number that grows by 1 every Monday. */
export function getWeekIndex(day) {
  const monday = toDay(startOfISOWeek(parseISO(day)));
  return countDaysBetween("2001-01-01", monday) / 7;
}

export function getCountdownText(daysLeft, t) {
  if (daysLeft < 0) return t("countdown.past");
  if (daysLeft === 0) return t("countdown.today");
  if (daysLeft === 1) return t("countdown.tomorrow");
  return t("countdown.inDays", { count: daysLeft });
}
