import { MAX_PHOTO_COUNT } from "@/utils/model";

// A merged photo whose id belongs to another record gets "<recordId>/" as a
// prefix. Photos are compared without it, so a later merge adds no duplicate.
function findUnusedId({ id, recordId }, usedIds) {
  let unusedId = id;
  while (usedIds.has(unusedId)) unusedId = `${recordId}/${unusedId}`;
  return unusedId;
}

function getOriginalId({ id, recordId }) {
  const prefix = `${recordId}/`;
  let originalId = id;
  while (originalId.startsWith(prefix))
    originalId = originalId.slice(prefix.length);
  return originalId;
}

/** Both photos must belong to the same record. */
export function isSamePhoto(first, second) {
  return getOriginalId(first) === getOriginalId(second);
}

/** Returns a Map from recordId to the record's photos, in display order. */
export function groupPhotosByRecord(photos) {
  const groups = new Map();
  const sortedPhotos = [...photos].sort(
    (first, second) => first.order - second.order,
  );
  for (const photo of sortedPhotos) {
    if (!groups.has(photo.recordId)) groups.set(photo.recordId, []);
    groups.get(photo.recordId).push(photo);
  }
  return groups;
}

/**
 * Appends the photos that each record lacks after its local ones.
 * `skippedPhotoCount` counts those that would exceed MAX_PHOTO_COUNT.
 */
export function planPhotoMerge(localPhotos, incomingPhotos) {
  const localGroups = groupPhotosByRecord(localPhotos);
  const usedIds = new Set(localPhotos.map(({ id }) => id));
  const newPhotos = [];
  let skippedPhotoCount = 0;

  for (const [recordId, incomingGroup] of groupPhotosByRecord(incomingPhotos)) {
    const localGroup = localGroups.get(recordId) ?? [];
    const missingPhotos = incomingGroup.filter(
      (photo) => !localGroup.some((local) => isSamePhoto(local, photo)),
    );
    const freeSlotCount = Math.max(0, MAX_PHOTO_COUNT - localGroup.length);
    const addedPhotos = missingPhotos.slice(0, freeSlotCount);
    skippedPhotoCount += missingPhotos.length - addedPhotos.length;

    const firstOrder = (localGroup.at(-1)?.order ?? -1) + 1;
    for (const [index, photo] of addedPhotos.entries()) {
      const id = findUnusedId(photo, usedIds);
      usedIds.add(id);
      newPhotos.push({ ...photo, id, order: firstOrder + index });
    }
  }
  return { newPhotos, skippedPhotoCount };
}
