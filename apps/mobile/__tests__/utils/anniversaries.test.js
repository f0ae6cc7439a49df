import * as fc from "fast-check";
import {
  getNextOccurrence,
  listMilestones,
  sortAnniversaries,
} from "@/utils/anniversaries";
import { buildAnniversary } from "../support/factories";
import {
  addDays,
  createDayArbitrary,
  getOccurrenceInYear,
} from "../support/referenceCalendar";
import { describeInTimeZones } from "../support/timeZones";

function listMilestonesDayByDay(firstDate, elapsedDayCount, limit) {
  const milestones = [];
  for (let daysLeft = 0; milestones.length < limit; daysLeft += 1) {
    const dayNumber = elapsedDayCount + daysLeft + 1;
    const occurrence = addDays(firstDate, dayNumber - 1);
    const year = parseInt(occurrence, 10);
    const yearCount = year - parseInt(firstDate, 10);
    if (dayNumber % 100 === 0) {
      milestones.push({ unit: "days", count: dayNumber, occurrence, daysLeft });
    }
    if (yearCount > 0 && occurrence === getOccurrenceInYear(firstDate, year)) {
      milestones.push({
        unit: "years",
        count: yearCount,
        occurrence,
        daysLeft,
      });
    }
  }
  return milestones.slice(0, limit);
}

describeInTimeZones(() => {
  test.each([
    ["2024-02-29", "2027-01-07", "2027-02-28"],
    ["2024-02-29", "2027-02-28", "2027-02-28"],
    ["2024-02-29", "2027-03-01", "2028-02-29"],
    ["2096-02-29", "2100-01-01", "2100-02-28"],
    ["2000-12-01", "2027-12-01", "2027-12-01"],
    ["2000-12-01", "2027-12-02", "2028-12-01"],
    ["2010-11-04", "2018-01-01", "2018-11-04"],
    ["2017-10-15", "2018-01-01", "2018-10-15"],
    ["2030-06-01", "2027-01-07", "2030-06-01"],
  ])("yearly %s, from %s, occurs on %s", (date, fromDay, expectedDay) => {
    expect(getNextOccurrence({ date, repeatsYearly: true }, fromDay)).toBe(
      expectedDay,
    );
  });

  test.each([
    { unit: "days", count: 100, occurrence: "2026-06-21" },
    { unit: "years", count: 1, occurrence: "2027-03-14" },
    { unit: "days", count: 1000, occurrence: "2028-12-07" },
  ])("first date 2026-03-14 reaches $count $unit on $occurrence", (entry) => {
    expect(listMilestones("2026-03-14", entry.occurrence, 1)).toEqual([
      { ...entry, daysLeft: 0 },
    ]);
  });

  test("listMilestones agrees with a day-by-day search", () => {
    const firstDateArbitrary = fc.oneof(
      createDayArbitrary("2000-01-01", "2027-12-31"),
      fc.constantFrom("2016-02-29", "2017-10-15"),
    );
    fc.assert(
      fc.property(
        firstDateArbitrary,
        fc.nat(9000),
        fc.integer({ min: 1, max: 6 }),
        (firstDate, elapsedDayCount, limit) => {
          const today = addDays(firstDate, elapsedDayCount);
          expect(listMilestones(firstDate, today, limit)).toEqual(
            listMilestonesDayByDay(firstDate, elapsedDayCount, limit),
          );
        },
      ),
      { numRuns: 50 },
    );
  });
});

test.each([
  ["2027-01-06", "2027-01-07"],
  ["2027-01-07", "2027-01-07"],
  ["2027-01-08", null],
])("non-repeating 2027-01-07, from %s, gives %s", (fromDay, expectedDay) => {
  const anniversary = { date: "2027-01-07", repeatsYearly: false };
  expect(getNextOccurrence(anniversary, fromDay)).toBe(expectedDay);
});

describe("sortAnniversaries", () => {
  test("orders by next occurrence, with past entries last", () => {
    const anniversaries = [
      { id: "past", date: "2027-01-06", repeatsYearly: false },
      { id: "nextYear", date: "2001-01-06" },
      { id: "june", date: "2027-06-01", repeatsYearly: false },
      { id: "today", date: "2020-01-07" },
    ].map(buildAnniversary);
    const entries = sortAnniversaries(anniversaries, "2027-01-07");
    expect(entries.map(({ id }) => id)).toEqual([
      "today",
      "june",
      "nextYear",
      "past",
    ]);
  });

  test("adds the countdown and the year count of the next occurrence", () => {
    const anniversary = buildAnniversary({ date: "2020-01-02" });
    expect(sortAnniversaries([anniversary], "2026-12-30")).toMatchObject([
      { occurrence: "2027-01-02", daysLeft: 3, yearCount: 7 },
    ]);
  });
});
