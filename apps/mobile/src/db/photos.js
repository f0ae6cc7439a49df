import { upsertRows } from "./rows";

export const PHOTO_COLUMNS = `id, recordId, filePath, width, height,
  sortOrder AS "order"`;

function toPhotoRow({ id, recordId, filePath, width, height, order }) {
  return { id, recordId, filePath, width, height, sortOrder: order };
}

export function listRecordPhotos(database, recordId) {
  return database.getAll(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE recordId = ? ORDER BY sortOrder`,
    [recordId],
  );
}

export async function listPhotoPaths(database) {
  const { paths } = await database.getFirst(
    "SELECT json_group_array(filePath) AS paths FROM photos",
  );
  return JSON.parse(paths);
}

export function upsertPhotos(transaction, photos) {
  return upsertRows(transaction, "photos", photos.map(toPhotoRow));
}

/** The index in `photos` becomes the order; index 0 is the cover. */
export async function replaceRecordPhotos(transaction, recordId, photos) {
  await transaction.run("DELETE FROM photos WHERE recordId = ?", [recordId]);
  await upsertPhotos(
    transaction,
    photos.map((photo, order) => ({ ...photo, recordId, order })),
  );
}
