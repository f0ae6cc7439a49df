import { upsertRows } from "./rows";

// A draft's id is its record's id. An unsaved record has recordId null.
const NEW_RECORD_DRAFT_ID = "";

export async function listDrafts(database) {
  const rows = await database.getAll(
    "SELECT * FROM drafts ORDER BY rowid DESC",
  );
  return rows.map((row) => ({
    recordId: row.id === NEW_RECORD_DRAFT_ID ? null : row.id,
    values: JSON.parse(row.formValues),
    isPickingPhotos: row.isPickingPhotos === 1,
  }));
}

export function upsertDraft(
  transaction,
  { recordId, values, isPickingPhotos },
) {
  return upsertRows(transaction, "drafts", [
    {
      id: recordId ?? NEW_RECORD_DRAFT_ID,
      formValues: JSON.stringify(values),
      isPickingPhotos: Number(isPickingPhotos),
    },
  ]);
}

export function deleteDraft(transaction, recordId) {
  return transaction.run("DELETE FROM drafts WHERE id = ?", [
    recordId ?? NEW_RECORD_DRAFT_ID,
  ]);
}
