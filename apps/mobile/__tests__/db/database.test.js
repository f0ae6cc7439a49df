import { setImmediate } from "node:timers/promises";
import { initializeDatabase } from "@/db/database";
import { upsertRows } from "@/db/rows";
import { openSqliteConnection } from "../support/sqliteConnection";

const SCHEMA = `
  CREATE TABLE counters (id INTEGER PRIMARY KEY, value INTEGER NOT NULL);
  CREATE TABLE children (counterId INTEGER REFERENCES counters ON DELETE CASCADE);
  INSERT INTO counters VALUES (0, 0)`;

let database;

beforeEach(async () => {
  database = await initializeDatabase(await openSqliteConnection(), [SCHEMA]);
});

async function readCounter(reader) {
  const row = await reader.getFirst("SELECT value FROM counters WHERE id = 0");
  return row.value;
}

/** Yields to the event loop around the write, so unqueued tasks would interleave. */
async function incrementCounter(transaction) {
  const value = (await readCounter(transaction)) + 1;
  await setImmediate();
  await transaction.run("UPDATE counters SET value = ?", [value]);
  await setImmediate();
  return value;
}

async function incrementAndFail(transaction) {
  await incrementCounter(transaction);
  throw new Error("Task failed");
}

describe("runTransaction", () => {
  test("runs overlapping transactions in call order", async () => {
    const values = await Promise.all(
      Array.from({ length: 5 }, () =>
        database.runTransaction(incrementCounter),
      ),
    );
    expect(values).toEqual([1, 2, 3, 4, 5]);
  });

  test("rolls back only the failed one of overlapping transactions", async () => {
    const outcomes = await Promise.allSettled(
      [incrementCounter, incrementAndFail, incrementCounter].map(
        database.runTransaction,
      ),
    );
    expect(outcomes).toEqual([
      { status: "fulfilled", value: 1 },
      { status: "rejected", reason: new Error("Task failed") },
      { status: "fulfilled", value: 2 },
    ]);
    expect(await readCounter(database)).toBe(2);
  });

  test.each([
    ["getFirst", { value: 0 }],
    ["getAll", [{ value: 0 }]],
  ])("hides an uncommitted write from %s", async (method, expectedResult) => {
    let concurrentRead;
    const write = database.runTransaction(async (transaction) => {
      await incrementCounter(transaction);
      concurrentRead = database[method]("SELECT value FROM counters");
      await incrementAndFail(transaction);
    });
    await expect(write).rejects.toThrow("Task failed");
    expect(await concurrentRead).toEqual(expectedResult);
  });

  test("keeps the original error when SQLite has already rolled back", async () => {
    const write = database.runTransaction((transaction) =>
      transaction.run("INSERT OR ROLLBACK INTO counters VALUES (0, 9)"),
    );
    await expect(write).rejects.toThrow("UNIQUE constraint failed");
    expect(await database.runTransaction(incrementCounter)).toBe(1);
  });

  test("rolls back when COMMIT fails", async () => {
    const write = database.runTransaction(async (transaction) => {
      await incrementCounter(transaction);
      await transaction.exec(
        "PRAGMA defer_foreign_keys = ON; INSERT INTO children VALUES (404)",
      );
    });
    await expect(write).rejects.toThrow("FOREIGN KEY constraint failed");
    expect(await database.runTransaction(incrementCounter)).toBe(1);
  });
});

describe("upsertRows", () => {
  function upsertCounters(rows) {
    return database.runTransaction((transaction) =>
      upsertRows(transaction, "counters", rows),
    );
  }

  test.each([1, 100, 101, 250])(
    "inserts or updates %i rows",
    async (length) => {
      const rows = Array.from({ length }, (_, id) => ({ id, value: id + 7 }));
      await upsertCounters(rows);
      expect(await database.getAll("SELECT * FROM counters")).toEqual(rows);
    },
  );

  test("does not cascade to the children of an updated row", async () => {
    await database.runTransaction((transaction) =>
      transaction.run("INSERT INTO children VALUES (0)"),
    );
    await upsertCounters([{ id: 0, value: 1 }]);
    expect(await database.getAll("SELECT * FROM children")).toHaveLength(1);
  });
});
