import { upsertRows } from "./rows";

function toAnniversaryRow(anniversary) {
  return {
    id: anniversary.id,
    title: anniversary.title,
    date: anniversary.date,
    repeatsYearly: Number(anniversary.repeatsYearly),
    reminderDaysBefore: anniversary.reminderDaysBefore,
  };
}

export async function listAnniversaries(database) {
  const rows = await database.getAll(
    "SELECT * FROM anniversaries ORDER BY rowid",
  );
  return rows.map((row) => ({
    ...row,
    repeatsYearly: row.repeatsYearly === 1,
  }));
}

/** Leaves notificationId unchanged: only the reminder sync writes it. */
export function upsertAnniversaries(transaction, anniversaries) {
  return upsertRows(
    transaction,
    "anniversaries",
    anniversaries.map(toAnniversaryRow),
  );
}

export function setNotificationId(transaction, anniversaryId, notificationId) {
  return transaction.run(
    "UPDATE anniversaries SET notificationId = ? WHERE id = ?",
    [notificationId, anniversaryId],
  );
}

export function deleteAnniversary(transaction, anniversaryId) {
  return transaction.run("DELETE FROM anniversaries WHERE id = ?", [
    anniversaryId,
  ]);
}
