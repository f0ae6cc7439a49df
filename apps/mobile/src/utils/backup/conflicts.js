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

function hasSamePhotos(firstPhotos, secondPhotos) {
  return (
    firstPhotos.length === secondPhotos.length &&
    firstPhotos.every((photo, index) => isSamePhoto(photo, secondPhotos[index]))
  );
}

/** Each argument is { record, photos }. Returns null when they look the same. */
export function findConflict(local, incoming) {
  if (
    hasSameContent(local.record, incoming.record) &&
    hasSamePhotos(local.photos, incoming.photos)
  ) {
    return null;
  }
  const isIncomingNewer = incoming.record.updatedAt > local.record.updatedAt;
  return {
    recordId: local.record.id,
    local: { ...local.record, photoCount: local.photos.length },
    incoming: { ...incoming.record, photoCount: incoming.photos.length },
    preferred: isIncomingNewer ? "incoming" : "local",
  };
}
