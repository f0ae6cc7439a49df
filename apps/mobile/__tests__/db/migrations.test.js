import { initializeDatabase } from "@/db/database";
import { MIGRATIONS } from "@/db/migrations";
import { openSqliteConnection } from "../support/sqliteConnection";

const CREATE_TABLE = "CREATE TABLE steps (name TEXT)";
const INSERT_FIRST = "INSERT INTO steps VALUES ('first')";
const INSERT_SECOND = "INSERT INTO steps VALUES ('second')";
const FAILING_MIGRATION = `${INSERT_SECOND}; DROP TABLE missing`;

let connection;

beforeEach(async () => {
  connection = await openSqliteConnection();
});

async function readState() {
  const pragma = await connection.getFirstAsync("PRAGMA user_version");
  const rows = await connection.getAllAsync("SELECT name FROM steps");
  return { version: pragma.user_version, names: rows.map(({ name }) => name) };
}

test("a new database runs all migrations in order", async () => {
  await initializeDatabase(connection, [
    CREATE_TABLE,
    INSERT_FIRST,
    INSERT_SECOND,
  ]);
  expect(await readState()).toEqual({ version: 3, names: ["first", "second"] });
});

test("an existing database runs only the newer migrations", async () => {
  const released = [CREATE_TABLE, INSERT_FIRST];
  await initializeDatabase(connection, released);
  await initializeDatabase(connection, [...released, INSERT_SECOND]);
  expect(await readState()).toEqual({ version: 3, names: ["first", "second"] });
});

describe("after a failed migration", () => {
  const released = [CREATE_TABLE, INSERT_FIRST];

  beforeEach(async () => {
    await expect(
      initializeDatabase(connection, [
        ...released,
        FAILING_MIGRATION,
        INSERT_FIRST,
      ]),
    ).rejects.toThrow("no such table");
  });

  test("only the earlier migrations are committed", async () => {
    expect(await readState()).toEqual({ version: 2, names: ["first"] });
  });

  test("a retry resumes at the failed migration", async () => {
    await initializeDatabase(connection, [...released, INSERT_SECOND]);
    expect(await readState()).toEqual({
      version: 3,
      names: ["first", "second"],
    });
  });
});

test("a database from a newer version is refused and unchanged", async () => {
  await connection.execAsync(
    `${CREATE_TABLE}; PRAGMA user_version = ${MIGRATIONS.length + 1}`,
  );
  const initialBytes = Buffer.from(connection.exportBytes());
  await expect(initializeDatabase(connection)).rejects.toThrow("user_version");
  expect(initialBytes.equals(connection.exportBytes())).toBe(true);
});

test("opening a current database writes nothing", async () => {
  await initializeDatabase(connection);
  const initialBytes = Buffer.from(connection.exportBytes());
  await initializeDatabase(connection);
  expect(initialBytes.equals(connection.exportBytes())).toBe(true);
});
