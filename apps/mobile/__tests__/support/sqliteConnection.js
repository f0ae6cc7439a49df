import initSqlJs from "sql.js";

const sqlModule = initSqlJs();

/** Opens real SQLite in memory behind the async API of an expo-sqlite connection. */
export async function openSqliteConnection(fileBytes) {
  const { Database } = await sqlModule;
  const sqlite = new Database(fileBytes);

  function selectRows(sql, params) {
    const statement = sqlite.prepare(sql, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync: async (sql, params) => selectRows(sql, params),
    getFirstAsync: async (sql, params) => selectRows(sql, params)[0] ?? null,
    async runAsync(sql, params) {
      sqlite.run(sql, params);
      return { changes: sqlite.getRowsModified() };
    },
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    // sql.js does not expose sqlite3_get_autocommit; a nested BEGIN throws.
    async isInTransactionAsync() {
      try {
        sqlite.exec("BEGIN; COMMIT");
        return false;
      } catch {
        return true;
      }
    },
    /** sql.js reopens the connection on export, which resets its pragmas. */
    exportBytes: () => sqlite.export(),
  };
}
