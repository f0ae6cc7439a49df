import {
  completePastRecords,
  countRecords,
  dismissFeedback,
  getCategoryHistory,
  getNextPlannedRecord,
  getRecord,
  getRecordNeedingFeedback,
  updateRecord,
} from "@/db/records";
import { buildRecord } from "../support/factories";
import { METACHARACTER_TEXTS } from "../support/metacharacterTexts";
import { createRecordDatabase } from "../support/recordDatabase";

const TODAY = "2027-01-07";

test.each(METACHARACTER_TEXTS)("%j is stored as plain text", async (text) => {
  const record = buildRecord({
    categoryNameSnapshot: text,
    placeName: text,
    note: text,
  });
  const database = await createRecordDatabase([record]);
  expect(await getRecord(database, record.id)).toEqual(record);
});

test("countRecords counts every status", async () => {
  const database = await createRecordDatabase(
    ["planned", "done", "skipped"].map((status) => ({ status })),
  );
  expect(await countRecords(database)).toBe(3);
});

describe("completePastRecords", () => {
  let database;

  beforeEach(async () => {
    database = await createRecordDatabase([
      { id: "lastYear", status: "planned", date: "2026-12-31" },
      { id: "yesterday", status: "planned", date: "2027-01-06", note: "Kept" },
      { id: "skipped", status: "skipped", date: "2027-01-06" },
      { id: "today", status: "planned", date: TODAY },
      { id: "done", status: "done", date: TODAY },
      { id: "tomorrow", status: "planned", date: "2027-01-08" },
    ]);
  });

  function completeRecords() {
    return database.runTransaction((transaction) =>
      completePastRecords(transaction, TODAY),
    );
  }

  test.each([
    ["lastYear", "done"],
    ["yesterday", "done"],
    ["skipped", "skipped"],
    ["today", "planned"],
    ["tomorrow", "planned"],
  ])("leaves the record %j with status %s", async (id, expectedStatus) => {
    const initialRecord = await getRecord(database, id);
    await completeRecords();
    expect(await getRecord(database, id)).toEqual({
      ...initialRecord,
      status: expectedStatus,
    });
  });

  test("returns the number of changed records", async () => {
    expect([await completeRecords(), await completeRecords()]).toEqual([2, 0]);
  });

  test("requests feedback for the latest automatically completed record", async () => {
    expect(await getRecordNeedingFeedback(database)).toBeNull();
    await completeRecords();
    expect((await getRecordNeedingFeedback(database)).id).toBe("yesterday");
  });

  test("does not request dismissed feedback again", async () => {
    await completeRecords();
    await database.runTransaction((transaction) =>
      dismissFeedback(transaction, "yesterday"),
    );
    await completeRecords();
    expect((await getRecordNeedingFeedback(database)).id).toBe("lastYear");
  });

  test.each([{ rating: 5 }, { status: "skipped" }])(
    "the feedback %j is stored and ends the request",
    async (changes) => {
      await completeRecords();
      await database.runTransaction((transaction) =>
        updateRecord(transaction, "yesterday", changes),
      );
      expect(await getRecord(database, "yesterday")).toMatchObject({
        status: "done",
        note: "Kept",
        ...changes,
      });
      expect((await getRecordNeedingFeedback(database)).id).toBe("lastYear");
    },
  );
});

test.each([
  ["2027-01-07", "first"],
  ["2027-01-08", "second"],
  ["2027-02-02", undefined],
])("the next planned record on %s is %s", async (today, expectedId) => {
  const database = await createRecordDatabase([
    { id: "second", status: "planned", date: "2027-02-01" },
    { id: "skipped", status: "skipped", date: "2027-01-08" },
    { id: "done", status: "done", date: "2027-01-08" },
    { id: "first", status: "planned", date: "2027-01-07" },
  ]);
  expect((await getNextPlannedRecord(database, today))?.id).toBe(expectedId);
});

describe("getCategoryHistory", () => {
  async function getCafeHistory(records) {
    const database = await createRecordDatabase(records);
    return getCategoryHistory(database, "builtin-cafe", TODAY);
  }

  test("returns the category's latest done record up to today", async () => {
    const { lastRecord } = await getCafeHistory([
      { date: "2026-01-01", rating: 2 },
      { date: "2026-12-24", rating: 5 },
      { date: "2027-01-02", status: "skipped" },
      { date: "2027-01-03", categoryId: "builtin-hike" },
      { date: "2027-03-01", rating: 1 },
    ]);
    expect(lastRecord).toEqual({ date: "2026-12-24", rating: 5 });
  });

  test("counts an idea as done only in a done record", async () => {
    const { doneIdeaKeys } = await getCafeHistory([
      { ideaKey: null },
      { ideaKey: "cafe.idea1" },
      { ideaKey: "cafe.idea2", status: "skipped" },
      { ideaKey: "cafe.idea3", status: "planned" },
    ]);
    expect(doneIdeaKeys).toEqual(["cafe.idea1"]);
  });
});
