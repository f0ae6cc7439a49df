import * as fc from "fast-check";
import { updateRecord } from "@/db/records";
import { loadStats } from "@/workflows/stats";
import { createRecordDatabase } from "../support/recordDatabase";
import {
  addDays,
  createDayArbitrary,
  isMonday,
} from "../support/referenceCalendar";
import { describeInTimeZones, TIME_ZONES } from "../support/timeZones";

const MAX_AGE_DAYS = 400;

function listDoneDays(records) {
  return records.filter((row) => row.status === "done").map((row) => row.date);
}

function countStreaksDayByDay(doneDays, today) {
  // runLengths[n] is the length of the streak that ends in week n.
  const runLengths = [0, 0];
  let day = addDays(today, -MAX_AGE_DAYS);
  while (day <= today || !isMonday(day)) {
    if (isMonday(day)) runLengths.push(0);
    if (doneDays.includes(day)) {
      runLengths[runLengths.length - 1] = runLengths.at(-2) + 1;
    }
    day = addDays(day, 1);
  }
  const [lastWeek, thisWeek] = runLengths.slice(-2);
  return {
    current: thisWeek || lastWeek,
    best: Math.max(...runLengths),
    needsDateThisWeek: thisWeek === 0 && lastWeek > 0,
  };
}

function countMonthsDayByDay(doneDays, today) {
  const months = new Set();
  for (let day = today; months.size < 12; day = addDays(day, -1)) {
    months.add(day.slice(0, 7));
  }
  return [...months].reverse().map((month) => ({
    month,
    count: doneDays.filter((day) => day.startsWith(month)).length,
  }));
}

async function loadStreaks(doneDays, today) {
  const database = await createRecordDatabase(
    doneDays.map((date) => ({ date })),
  );
  return (await loadStats(database, today)).streaks;
}

describeInTimeZones(() => {
  test.each([
    [["2025-10-26", "2025-10-27"], 2],
    [["2027-01-04", "2027-01-13"], 2],
    [["2026-12-27", "2027-01-01", "2027-01-04"], 3],
    [["2027-01-04", "2027-01-10"], 1],
    [["2027-01-03", "2027-01-11"], 1],
    [["2018-10-28", "2018-11-04", "2018-11-05"], 3],
    [["2000-12-24", "2000-12-31", "2001-01-01", "2001-01-08"], 4],
  ])("done on %j gives best streak %i", async (doneDays, expectedBest) => {
    const { best } = await loadStreaks(doneDays, "2027-06-01");
    expect(best).toBe(expectedBest);
  });
});

test.each([
  ["2027-01-10", { current: 3, needsDateThisWeek: false }],
  ["2027-01-11", { current: 3, needsDateThisWeek: true }],
  ["2027-01-17", { current: 3, needsDateThisWeek: true }],
  ["2027-01-18", { current: 0, needsDateThisWeek: false }],
])("three weeks up to 2027-01-10, on %s, give %j", async (today, expected) => {
  const doneDays = ["2026-12-09", "2026-12-23", "2026-12-30", "2027-01-06"];
  expect(await loadStreaks(doneDays, today)).toEqual({ ...expected, best: 3 });
});

test("done records in future weeks count in no streak", async () => {
  const doneDays = ["2027-01-06", "2027-01-11", "2027-01-18"];
  expect(await loadStreaks(doneDays, "2027-01-10")).toMatchObject({
    current: 1,
    best: 1,
  });
});

test("changing a record's date moves it to the new week", async () => {
  const database = await createRecordDatabase([
    { date: "2027-01-06" },
    { id: "moved", date: "2026-06-01" },
  ]);
  await database.runTransaction((transaction) =>
    updateRecord(transaction, "moved", { date: "2026-12-30" }),
  );
  expect((await loadStats(database, "2027-01-07")).streaks.current).toBe(2);
});

test("streaks and month counts agree with a day-by-day count across time zones", async () => {
  const entryArbitrary = fc.record({
    dayOffset: fc.oneof(
      fc.integer({ min: -45, max: 20 }),
      fc.integer({ min: -MAX_AGE_DAYS, max: 60 }),
    ),
    status: fc.constantFrom("done", "done", "planned", "skipped"),
  });
  await fc.assert(
    fc.asyncProperty(
      createDayArbitrary("2017-10-01", "2021-03-31"),
      fc.array(entryArbitrary, { maxLength: 60, size: "max" }),
      fc.constantFrom(...TIME_ZONES),
      fc.constantFrom(...TIME_ZONES),
      async (today, entries, writeTimeZone, readTimeZone) => {
        const records = entries.map(({ dayOffset, status }) => ({
          date: addDays(today, dayOffset),
          status,
        }));
        setTimeZone(writeTimeZone);
        const database = await createRecordDatabase(records);
        setTimeZone(readTimeZone);

        const doneDays = listDoneDays(records);
        expect(await loadStats(database, today)).toMatchObject({
          totalCount: doneDays.length,
          streaks: countStreaksDayByDay(doneDays, today),
          months: countMonthsDayByDay(doneDays, today),
        });
      },
    ),
    { numRuns: 60 },
  );
});
