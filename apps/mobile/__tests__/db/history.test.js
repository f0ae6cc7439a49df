import * as fc from "fast-check";
import {
  countRecordsByDay,
  getOnThisDayCard,
  HISTORY_PAGE_SIZE,
  listDeletedCategories,
  listRecordCards,
} from "@/db/history";
import { deleteRecordRow, upsertRecords } from "@/db/records";
import { insertMonthHeadings } from "@/utils/history";
import { buildRecord } from "../support/factories";
import { createRecordDatabase, listIds } from "../support/recordDatabase";
import { addDays } from "../support/referenceCalendar";

async function listAllCards(database, filters) {
  const cards = [];
  let page;
  do {
    page = await listRecordCards(database, filters, cards.at(-1));
    cards.push(...page);
  } while (page.length === HISTORY_PAGE_SIZE);
  return cards;
}

describe("listRecordCards", () => {
  // Few distinct values, so that ties span page boundaries.
  const day = fc.constantFrom("2026-12-01", "2026-12-31", "2027-01-01");
  const status = fc.constantFrom("planned", "done", "skipped");
  const categoryId = fc.constantFrom("builtin-cafe", "deleted");
  const createdAt = fc.constantFrom(
    "2026-01-01T10:00:00.000Z",
    "2026-01-01T11:00:00.000Z",
  );
  const month = fc.constantFrom("2026-12", "2027-01");
  const recordsArbitrary = fc
    .array(fc.record({ date: day, status, categoryId, createdAt }), {
      maxLength: 4 * HISTORY_PAGE_SIZE,
      size: "max",
    })
    .map((list) =>
      list.map((fields, index) => ({ ...fields, id: `r${index}` })),
    );

  function matchesFilters(record, filters) {
    const values = {
      ...record,
      day: record.date,
      month: record.date.slice(0, 7),
    };
    return Object.keys(filters).every((name) => values[name] === filters[name]);
  }

  test("the pages hold every matching record exactly once", async () => {
    await fc.assert(
      fc.asyncProperty(
        recordsArbitrary,
        fc.record({ status, categoryId, day, month }),
        fc.subarray(["status", "categoryId", "day", "month"], { maxLength: 2 }),
        async (records, filterValues, filterNames) => {
          const filters = Object.fromEntries(
            filterNames.map((name) => [name, filterValues[name]]),
          );
          const database = await createRecordDatabase(records);
          const cards = await listAllCards(database, filters);
          const matches = records.filter((row) => matchesFilters(row, filters));
          expect(listIds(cards).sort()).toEqual(listIds(matches).sort());
        },
      ),
      { numRuns: 40 },
    );
  });

  test("the pages are ordered by date, then creation, newest first", async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const database = await createRecordDatabase(records);
        const cards = await listAllCards(database, {});
        const sortKeys = cards.map((card) => card.date + card.createdAt);
        expect(sortKeys).toEqual([...sortKeys].sort().reverse());
      }),
      { numRuns: 10 },
    );
  });

  test("writes between two pages cause no gap or repeat", async () => {
    const database = await createRecordDatabase(
      Array.from({ length: HISTORY_PAGE_SIZE + 2 }, (_, index) => ({
        id: `r${index}`,
        date: addDays("2020-01-01", index),
      })),
    );
    const cursor = (await listRecordCards(database, {}, null)).at(-1);
    await database.runTransaction(async (transaction) => {
      await deleteRecordRow(transaction, cursor.id);
      await upsertRecords(transaction, [buildRecord(), buildRecord()]);
    });
    const nextPage = await listRecordCards(database, {}, cursor);
    expect(listIds(nextPage)).toEqual(["r1", "r0"]);
  });
});

test("insertMonthHeadings starts each month of each year with a heading", () => {
  const cards = ["2027-01-31", "2027-01-01", "2026-01-15"].map((date) =>
    buildRecord({ date }),
  );
  const items = insertMonthHeadings(cards);
  expect(items.map((item) => item.month ?? item.card.date)).toEqual([
    "2027-01",
    "2027-01-31",
    "2027-01-01",
    "2026-01",
    "2026-01-15",
  ]);
});

test("countRecordsByDay covers the first to the last day of the month", async () => {
  const database = await createRecordDatabase([
    { date: "2026-12-31" },
    { date: "2027-01-01" },
    { date: "2027-01-31" },
    { date: "2027-01-31", status: "planned" },
    { date: "2027-02-01" },
  ]);
  expect(await countRecordsByDay(database, "2027-01")).toEqual([
    { date: "2027-01-01", count: 1 },
    { date: "2027-01-31", count: 2 },
  ]);
});

test("listDeletedCategories lists each once, with its latest snapshot", async () => {
  const database = await createRecordDatabase([
    { categoryId: "builtin-cafe" },
    { categoryId: "deleted", categoryNameSnapshot: "New", date: "2026-05-01" },
    { categoryId: "deleted", categoryNameSnapshot: "Old", date: "2025-05-01" },
  ]);
  expect(await listDeletedCategories(database)).toMatchObject([
    { categoryId: "deleted", categoryNameSnapshot: "New" },
  ]);
});

describe("getOnThisDayCard", () => {
  test("returns the done record of the most recent earlier year", async () => {
    const database = await createRecordDatabase([
      { date: "2023-01-07" },
      { date: "2025-01-07" },
      { date: "2024-01-07" },
    ]);
    const card = await getOnThisDayCard(database, "2027-01-07");
    expect(card.date).toBe("2025-01-07");
  });

  test.each([
    { date: "2027-01-07" },
    { date: "2028-01-07" },
    { date: "2026-01-08" },
    { date: "2026-12-07" },
    { date: "2026-01-07", status: "skipped" },
  ])("ignores %j on 2027-01-07", async (record) => {
    const database = await createRecordDatabase([record]);
    expect(await getOnThisDayCard(database, "2027-01-07")).toBeNull();
  });
});
