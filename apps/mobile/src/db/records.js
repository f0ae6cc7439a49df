import { getWeekIndex } from "@/utils/days";
import { applyRecordChanges } from "@/utils/records";
import { foldText, getPlaceKey } from "@/utils/text";
import { upsertRows } from "./rows";

export const RECORD_COLUMNS = `id, categoryId, categoryNameSnapshot, date, status,
  placeName, note, rating, source, ideaKey, createdAt, updatedAt`;

/** Adds the derived columns. SQLite folds only ASCII, so keys are folded here. */
function toRecordRow(record) {
  const placeName = record.placeName ?? "";
  return {
    id: record.id,
    categoryId: record.categoryId,
    categoryNameSnapshot: record.categoryNameSnapshot,
    date: record.date,
    status: record.status,
    placeName: record.placeName,
    note: record.note,
    rating: record.rating,
    source: record.source,
    ideaKey: record.ideaKey,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    needsFeedback: 0,
    weekIndex: getWeekIndex(record.date),
    placeKey: getPlaceKey(placeName) || null,
    foldedPlaceName: foldText(placeName),
    foldedSnapshot: foldText(record.categoryNameSnapshot),
    foldedNote: foldText(record.note),
  };
}

export function getRecord(database, recordId) {
  return database.getFirst(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE id = ?`,
    [recordId],
  );
}

export async function countRecords(database) {
  const { count } = await database.getFirst(
    "SELECT count(*) AS count FROM records",
  );
  return count;
}

export function upsertRecords(transaction, records) {
  return upsertRows(transaction, "records", records.map(toRecordRow));
}

export async function updateRecord(transaction, recordId, changes) {
  const record = await getRecord(transaction, recordId);
  await upsertRecords(transaction, [applyRecordChanges(record, changes)]);
}

export function deleteRecordRow(transaction, recordId) {
  return transaction.run("DELETE FROM records WHERE id = ?", [recordId]);
}

/**
 * Returns the number of changed records. updatedAt is unchanged, so that a merge
 * prefers a partner's edit to this automatic change.
 */
export async function completePastRecords(transaction, today) {
  const { changes } = await transaction.run(
    `UPDATE records SET status = 'done', needsFeedback = 1
     WHERE status = 'planned' AND date < ?`,
    [today],
  );
  return changes;
}

export function getRecordNeedingFeedback(database) {
  return database.getFirst(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE needsFeedback = 1 ORDER BY date DESC LIMIT 1`,
  );
}

export function dismissFeedback(transaction, recordId) {
  return transaction.run("UPDATE records SET needsFeedback = 0 WHERE id = ?", [
    recordId,
  ]);
}

export function getNextPlannedRecord(database, today) {
  return database.getFirst(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE status = 'planned' AND date >= ? ORDER BY date, createdAt LIMIT 1`,
    [today],
  );
}

/** Returns the category's latest done record and the ideas that were done. */
export async function getCategoryHistory(database, categoryId, today) {
  const lastRecord = await database.getFirst(
    `SELECT date, rating FROM records
     WHERE status = 'done' AND categoryId = ? AND date <= ?
     ORDER BY date DESC, createdAt DESC LIMIT 1`,
    [categoryId, today],
  );
  const ideaRows = await database.getAll(
    `SELECT DISTINCT ideaKey FROM records
     WHERE status = 'done' AND categoryId = ? AND ideaKey IS NOT NULL`,
    [categoryId],
  );
  return { lastRecord, doneIdeaKeys: ideaRows.map((row) => row.ideaKey) };
}
