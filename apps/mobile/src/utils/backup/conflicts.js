import { hasSameContent } from "../records";
import { isSamePhoto } from "./mergePhotos";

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

/**
 * Returns the record that a merge must write, or null. Choosing the older version
 * counts as an edit; otherwise the next merge would preselect the rejected one.
 */
export function resolveConflict(localRecord, incomingRecord, isIncomingChosen) {
  const [chosen, rejected] = isIncomingChosen
    ? [incomingRecord, localRecord]
    : [localRecord, incomingRecord];
  if (
    chosen.updatedAt < rejected.updatedAt &&
    !hasSameContent(chosen, rejected)
  ) {
    return { ...chosen, updatedAt: new Date().toISOString() };
  }
  return isIncomingChosen ? incomingRecord : null;
}
