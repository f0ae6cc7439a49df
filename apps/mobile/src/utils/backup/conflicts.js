import { isSamePhoto } from "./mergePhotos";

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

function hasSameContent(first, second) {
  return VISIBLE_FIELDS.every(
    (field) => toVisibleText(first[field]) === toVisibleText(second[field]),
  );
}

/** Whether Replace would drop a newer edit or a photo. Arguments as in findConflict. */
export function hasLocalChanges(local, incoming) {
  const hasNewerEdit =
    local.record.updatedAt > incoming.record.updatedAt &&
    !hasSameContent(local.record, incoming.record);
  const hasExtraPhoto = local.photos.some(
    (photo) => !incoming.photos.some((other) => isSamePhoto(photo, other)),
  );
  return hasNewerEdit || hasExtraPhoto;
}

/** Each argument is { record, photos }. Returns null when they look the same. */
export function findConflict(local, incoming) {
  // Photos need no choice, because a merge keeps those of both sides.
  if (hasSameContent(local.record, incoming.record)) return null;
  const isIncomingNewer = incoming.record.updatedAt > local.record.updatedAt;
  return {
    recordId: local.record.id,
    local: { ...local.record, photoCount: local.photos.length },
    incoming: { ...incoming.record, photoCount: incoming.photos.length },
    preferred: isIncomingNewer ? "incoming" : "local",
  };
}
