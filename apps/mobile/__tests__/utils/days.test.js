import * as fc from "fast-check";
import {
  countDaysBetween,
  countDaysTogether,
  getCountdownText,
  getWeekIndex,
  isValidDay,
  shiftDay,
  shiftMonth,
  toDay,
} from "@/utils/days";
import {
  addDays,
  createDayArbitrary,
  isMonday,
} from "../support/referenceCalendar";
import { describeInTimeZones } from "../support/timeZones";
import { loadTranslator } from "../support/translators";

const dayArbitrary = createDayArbitrary("1996-01-01", "2040-12-31");
// Covers both offset changes of São Paulo and Berlin.
const CONSECUTIVE_DAYS = Array.from({ length: 400 }, (_, index) =>
  addDays("2017-10-10", index),
);

describeInTimeZones(() => {
  test.each([
    ["2026-01-31", "2026-01-31", 1],
    ["2026-01-31", "2026-02-24", 25],
    ["2027-03-28", "2027-03-29", 2],
    ["2026-10-25", "2026-10-26", 2],
    ["2018-11-03", "2018-11-04", 2],
    ["2018-11-04", "2018-11-05", 2],
    ["2018-02-17", "2018-02-18", 2],
    ["2026-03-14", "2026-06-21", 100],
    ["2026-03-14", "2027-03-14", 366],
    ["2026-03-14", "2028-12-07", 1000],
  ])("first date %s, today %s is D+%i", (firstDate, today, expectedCount) => {
    expect(countDaysTogether(firstDate, today)).toBe(expectedCount);
  });

  test("shiftDay agrees with UTC arithmetic", () => {
    fc.assert(
      fc.property(
        dayArbitrary,
        fc.integer({ min: -300, max: 9000 }),
        (day, dayCount) => {
          expect(shiftDay(day, dayCount)).toBe(addDays(day, dayCount));
        },
      ),
    );
  });

  test("shiftDay neither skips nor repeats a day at an offset change", () => {
    const nextDays = CONSECUTIVE_DAYS.map((day) => shiftDay(day, 1));
    expect(nextDays.slice(0, -1)).toEqual(CONSECUTIVE_DAYS.slice(1));
  });

  test("countDaysBetween agrees with UTC arithmetic", () => {
    fc.assert(
      fc.property(dayArbitrary, fc.nat(9000), (day, dayCount) => {
        expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
      }),
    );
  });

  test("getWeekIndex grows by 1 on Mondays only", () => {
    const increments = CONSECUTIVE_DAYS.map(
      (day) => getWeekIndex(day) - getWeekIndex(addDays(day, -1)),
    );
    expect(increments).toEqual(
      CONSECUTIVE_DAYS.map((day) => (isMonday(day) ? 1 : 0)),
    );
  });

  test.each([
    ["2027-01", -1, "2026-12"],
    ["2026-12", 1, "2027-01"],
    ["2019-03", -11, "2018-04"],
  ])("shiftMonth(%s, %i) is %s", (month, monthCount, expectedMonth) => {
    expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
  });

  test.each(["2028-02-29", "2018-11-04", "1970-01-01"])(
    "isValidDay accepts %s",
    (text) => expect(isValidDay(text)).toBe(true),
  );
});

test.each([
  ["Asia/Seoul", "2027-03-13T14:59:59Z", "2027-03-13"],
  ["Asia/Seoul", "2027-03-13T15:00:00Z", "2027-03-14"],
  ["Europe/Berlin", "2027-03-28T21:59:59Z", "2027-03-28"],
  ["Europe/Berlin", "2027-03-28T22:00:00Z", "2027-03-29"],
  ["America/Sao_Paulo", "2018-11-04T02:59:59Z", "2018-11-03"],
  ["America/Sao_Paulo", "2018-11-04T03:00:00Z", "2018-11-04"],
  ["America/Sao_Paulo", "2018-02-18T02:30:00Z", "2018-02-17"],
])("toDay in %s maps %s to %s", (timeZone, instant, expectedDay) => {
  setTimeZone(timeZone);
  expect(toDay(new Date(instant))).toBe(expectedDay);
});

test("days together is 1 when a time zone change moves today before the first date", () => {
  expect(countDaysTogether("2027-01-02", "2027-01-01")).toBe(1);
});

test.each([
  "",
  "2027-02-29",
  "2027-04-31",
  "2027-13-01",
  "2027-01-00",
  "2027-1-1",
  "20270101",
  "2027-01-01T00:00:00Z",
])("isValidDay rejects %j", (text) => {
  expect(isValidDay(text)).toBe(false);
});

test.each([
  [-1, "Past"],
  [0, "Today"],
  [1, "Tomorrow"],
  [2, "In 2 days"],
])("getCountdownText(%i) is %j", async (daysLeft, expectedText) => {
  const t = await loadTranslator("en");
  expect(getCountdownText(daysLeft, t)).toBe(expectedText);
});
