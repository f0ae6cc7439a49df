export function insertPendingSettings(transaction, changes) {
  return transaction.run("INSERT INTO pendingSettings (settings) VALUES (?)", [
    JSON.stringify(changes),
  ]);
}

/** Returns the stored changes as one object, or null when there are none. */
export async function getPendingSettings(database) {
  const rows = await database.getAll(
    "SELECT settings FROM pendingSettings ORDER BY rowid",
  );
  if (rows.length === 0) return null;
  return Object.assign({}, ...rows.map((row) => JSON.parse(row.settings)));
}

export function clearPendingSettings(transaction) {
  return transaction.run("DELETE FROM pendingSettings");
}
