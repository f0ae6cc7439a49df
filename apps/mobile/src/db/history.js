import { foldText } from "@/utils/text";

export const HISTORY_PAGE_SIZE = 30;
const PLACE_SUGGESTION_COUNT = 4;

const CARD_COLUMNS = `id, categoryId, categoryNameSnapshot, date, status, placeName,
  rating, ideaKey, createdAt, substr(note, 1, 200) AS notePreview,
  (SELECT filePath FROM photos WHERE recordId = records.id
   ORDER BY sortOrder LIMIT 1) AS coverPath`;

const SEARCH_CONDITION = `(
  instr(foldedNote, ?) OR instr(foldedPlaceName, ?)
  OR categoryId IN (SELECT value FROM json_each(?))
  OR (instr(foldedSnapshot, ?) AND categoryId NOT IN (SELECT id FROM categories))
)`;

/**
 * Returns one page of cards, newest first, after the card `cursor`.
 * `filters.searchTerms` holds { text, categoryIds }: a folded term and the
 * categories whose label contains it. Every term must match.
 */
export function listRecordCards(database, filters, cursor) {
  const conditions = ["TRUE"];
  const params = [];
  function addCondition(sql, ...values) {
    conditions.push(sql);
    params.push(...values);
  }

  if (filters.status) addCondition("status = ?", filters.status);
  if (filters.categoryId) addCondition("categoryId = ?", filters.categoryId);
  if (filters.day) addCondition("date = ?", filters.day);
  if (filters.month) {
    addCondition("date BETWEEN ? AND ?", ...getMonthBounds(filters.month));
  }
  for (const { text, categoryIds } of filters.searchTerms ?? []) {
    addCondition(
      SEARCH_CONDITION,
      text,
      text,
      JSON.stringify(categoryIds),
      text,
    );
  }
  if (cursor) {
    addCondition(
      "(date, createdAt, id) < (?, ?, ?)",
      cursor.date,
      cursor.createdAt,
      cursor.id,
    );
  }

  return database.getAll(
    `SELECT ${CARD_COLUMNS} FROM records WHERE ${conditions.join(" AND ")}
     ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE}`,
    params,
  );
}

function getMonthBounds(month) {
  return [`${month}-01`, `${month}-31`];
}

export function countRecordsByDay(database, month) {
  return database.getAll(
    `SELECT date, count(*) AS count FROM records
     WHERE date BETWEEN ? AND ? GROUP BY date`,
    getMonthBounds(month),
  );
}

/** Returns the latest done record on today's month and day in an earlier year. */
export function getOnThisDayCard(database, today) {
  return database.getFirst(
    `SELECT ${CARD_COLUMNS} FROM records
     WHERE status = 'done' AND substr(date, 6) = substr(?1, 6) AND date < ?1
     ORDER BY date DESC LIMIT 1`,
    [today],
  );
}

/** Returns { categoryId, categoryNameSnapshot } of deleted categories in use. */
export function listDeletedCategories(database) {
  return database.getAll(
    `SELECT categoryId, categoryNameSnapshot, max(date) FROM records
     WHERE categoryId IN (
       SELECT DISTINCT categoryId FROM records EXCEPT SELECT id FROM categories
     )
     GROUP BY categoryId`,
  );
}

/** Returns the most visited places that contain `query`, in their latest spelling. */
export async function listPlaceSuggestions(database, query) {
  const rows = await database.getAll(
    `SELECT trim(placeName) AS name, max(date) AS lastDate FROM records
     WHERE placeKey IS NOT NULL AND instr(foldedPlaceName, ?)
     GROUP BY placeKey ORDER BY count(*) DESC, lastDate DESC
     LIMIT ${PLACE_SUGGESTION_COUNT}`,
    [foldText(query.trim())],
  );
  return rows.map((row) => row.name);
}
