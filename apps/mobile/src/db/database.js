import { createTaskQueue } from "@/utils/taskQueue";
import { MIGRATIONS } from "./migrations";

/**
 * Wraps an expo-sqlite connection. Reads share the write queue, because a query
 * on the same connection would otherwise join an open transaction.
 * Only a transaction has run() and exec(), so no write can bypass the queue.
 */
function createDatabase(connection) {
  const enqueueTask = createTaskQueue();
  const transaction = {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
    run: (sql, params = []) => connection.runAsync(sql, params),
    exec: (sql) => connection.execAsync(sql),
  };

  async function runTransaction(task) {
    await connection.execAsync("BEGIN");
    try {
      const result = await task(transaction);
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (await connection.isInTransactionAsync()) {
        await connection.execAsync("ROLLBACK");
      }
      throw error;
    }
  }

  return {
    getAll: (sql, params) => enqueueTask(() => transaction.getAll(sql, params)),
    getFirst: (sql, params) =>
      enqueueTask(() => transaction.getFirst(sql, params)),
    /** `task` must query through its argument: the database would deadlock. */
    runTransaction: (task) => enqueueTask(() => runTransaction(task)),
  };
}

async function migrateDatabase(database, migrations) {
  const { user_version: version } = await database.getFirst(
    "PRAGMA user_version",
  );
  if (version > migrations.length) {
    throw new Error(
      `Database user_version ${version} exceeds the supported ${migrations.length}`,
    );
  }
  for (let index = version; index < migrations.length; index += 1) {
    await database.runTransaction((transaction) =>
      transaction.exec(
        `${migrations[index]}; PRAGMA user_version = ${index + 1}`,
      ),
    );
  }
}

export async function initializeDatabase(connection, migrations = MIGRATIONS) {
  // secure_delete overwrites deleted rows, so erased notes are not recoverable.
  // cache_size allows 16 MB, which holds the indexes of 20,000 records.
  // page_size affects only a new file; a full search then needs fewer reads.
  await connection.execAsync(
    `PRAGMA page_size = 16384; PRAGMA cache_size = -16000;
     PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON`,
  );
  const database = createDatabase(connection);
  await migrateDatabase(database, migrations);
  return database;
}
