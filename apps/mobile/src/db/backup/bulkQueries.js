import { PHOTO_COLUMNS } from "@/db/photos";
import { RECORD_COLUMNS } from "@/db/records";
import { STAGING_TABLE } from "./stagedRecords";

const RECORD_PAGE_SIZE = 500;

/** Returns one page in id order. `recordId` "" selects the first page. */
export function listRecordsAfter(database, recordId) {
  return database.getAll(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE id > ? ORDER BY id LIMIT ${RECORD_PAGE_SIZE}`,
    [recordId],
  );
}

/** Returns a Map from id to record, for those of `recordIds` that exist. */
export async function getRecordsById(database, recordIds) {
  const records = await database.getAll(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE id IN (${recordIds.map(() => "?").join(", ")})`,
    recordIds,
  );
  return new Map(records.map((record) => [record.id, record]));
}

export function listAllPhotos(database) {
  return database.getAll(
    `SELECT ${PHOTO_COLUMNS} FROM photos ORDER BY recordId, sortOrder`,
  );
}

/** Empties every table but the staging table, including any added by a later migration. */
export async function clearDataTables(transaction) {
  const tables = await transaction.getAll(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> ?`,
    [STAGING_TABLE],
  );
  for (const { name } of tables) await transaction.run(`DELETE FROM "${name}"`);
}
