// Every query counts done records only, from a covering index.

export async function listDoneWeekIndexes(database) {
  const { weekIndexes } = await database.getFirst(
    `SELECT json_group_array(weekIndex) AS weekIndexes
     FROM (SELECT DISTINCT weekIndex FROM records WHERE status = 'done')`,
  );
  return JSON.parse(weekIndexes);
}

export function countDoneByMonth(database, firstMonth) {
  return database.getAll(
    `SELECT substr(date, 1, 7) AS month, count(*) AS count FROM records
     WHERE status = 'done' AND date >= ? GROUP BY month`,
    [firstMonth],
  );
}

/** Orders by count, then by the latest date, then by id. */
export function countDoneByCategory(database) {
  return database.getAll(
    `SELECT categoryId, count(*) AS count,
       (SELECT categoryNameSnapshot FROM records AS latest
        WHERE latest.categoryId = records.categoryId
        ORDER BY date DESC LIMIT 1) AS categoryNameSnapshot
     FROM records WHERE status = 'done'
     GROUP BY categoryId ORDER BY count DESC, max(date) DESC, categoryId`,
  );
}

/** Orders like countDoneByCategory. `name` is the place's latest spelling. */
export function countDoneByPlace(database, limit) {
  return database.getAll(
    `SELECT placeKey, trim(placeName) AS name, count(*) AS count,
       max(date) AS lastDate
     FROM records INDEXED BY recordsByPlace
     WHERE placeKey IS NOT NULL AND status = 'done'
     GROUP BY placeKey ORDER BY count DESC, lastDate DESC, placeKey LIMIT ?`,
    [limit],
  );
}
