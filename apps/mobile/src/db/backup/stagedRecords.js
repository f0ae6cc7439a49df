// Validated records wait here, as JSON batches, until the import is committed.
// It is not a TEMP table, because expo-sqlite keeps those in memory.
export const STAGING_TABLE = "stagedRecords";

/** Leaves an empty table, without the rows of any interrupted import. */
export function resetStagedRecords(transaction) {
  return transaction.exec(
    `CREATE TABLE IF NOT EXISTS ${STAGING_TABLE} (
       stagingId TEXT NOT NULL,
       batchIndex INTEGER NOT NULL,
       records TEXT NOT NULL,
       PRIMARY KEY (stagingId, batchIndex)
     );
     DELETE FROM ${STAGING_TABLE}`,
  );
}

export function insertStagedBatch(transaction, stagingId, batchIndex, records) {
  return transaction.run(`INSERT INTO ${STAGING_TABLE} VALUES (?, ?, ?)`, [
    stagingId,
    batchIndex,
    JSON.stringify(records),
  ]);
}

export async function getStagedBatch(database, stagingId, batchIndex) {
  const row = await database.getFirst(
    `SELECT records FROM ${STAGING_TABLE} WHERE stagingId = ? AND batchIndex = ?`,
    [stagingId, batchIndex],
  );
  if (!row) {
    throw new Error(`No batchIndex ${batchIndex} for stagingId ${stagingId}`);
  }
  return JSON.parse(row.records);
}

export function deleteStagedBatches(transaction, stagingId) {
  return transaction.run(`DELETE FROM ${STAGING_TABLE} WHERE stagingId = ?`, [
    stagingId,
  ]);
}
