import { upsertRows } from "./rows";

export function getProfile(database) {
  return database.getFirst("SELECT * FROM profile");
}

export function upsertProfile(transaction, profile) {
  const { id, nameA, nameB, emojiA, emojiB, firstDate, createdAt } = profile;
  return upsertRows(transaction, "profile", [
    { id, nameA, nameB, emojiA, emojiB, firstDate, createdAt },
  ]);
}
