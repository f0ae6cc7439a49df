// categoryNameSnapshot is omitted: it follows the language of the saving phone.
const VISIBLE_FIELDS = [
  "categoryId",
  "date",
  "status",
  "placeName",
  "note",
  "rating",
  "ideaKey",
];

function toVisibleText(value) {
  return String(value ?? "").trim();
}

export function hasSameContent(first, second) {
  return VISIBLE_FIELDS.every(
    (field) => toVisibleText(first[field]) === toVisibleText(second[field]),
  );
}

/** A merge preselects the later updatedAt, so only a real edit may advance it. */
export function applyRecordChanges(record, changes) {
  const changedRecord = { ...record, ...changes };
  if (hasSameContent(record, changedRecord)) return changedRecord;
  return { ...changedRecord, updatedAt: new Date().toISOString() };
}

/** An idea belongs to the category that was drawn. `record` may be null. */
export function getIdeaKeyForCategory(record, categoryId) {
  return categoryId === record?.categoryId ? record.ideaKey : null;
}
