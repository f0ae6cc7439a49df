// Paths are relative to the app's document directory, which moves on iOS.
export const PHOTO_DIRECTORY = "photos";
export const THUMBNAIL_DIRECTORY = "thumbnails";

export function getPhotoPath(fileId) {
  return `${PHOTO_DIRECTORY}/${fileId}.jpg`;
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY);
}

export function excludePhotos(photos, excludedPhotos) {
  return photos.filter(
    (photo) => !excludedPhotos.some(({ id }) => id === photo.id),
  );
}

/** The source cannot be decoded, as opposed to a failure to write the result. */
export class UnreadableImageError extends Error {}
