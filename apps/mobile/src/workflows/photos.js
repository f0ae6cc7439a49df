import { listDrafts } from "@/db/drafts";
import { listPhotoPaths } from "@/db/photos";
import {
  getPhotoPath,
  getThumbnailPath,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from "@/utils/photos";
import { createTaskQueue } from "@/utils/taskQueue";

const PHOTO_ENCODING = { maxSide: 2048, quality: 0.85 };
const THUMBNAIL_ENCODING = { maxSide: 400, quality: 0.75 };

// A decoded photo takes tens of megabytes, so only one is decoded at a time.
const enqueueEncoding = createTaskQueue();

function writeJpeg({ files, imageEncoder }, sourceUri, path, encoding) {
  return enqueueEncoding(async () => {
    const { uri, ...size } = await imageEncoder.encodeJpeg(sourceUri, encoding);
    await files.moveFromUri(uri, path);
    return size;
  });
}

/** Creates the thumbnail if it is missing, as it is after an import. */
export async function getThumbnailUri(services, photoPath) {
  const { files } = services;
  const thumbnailPath = getThumbnailPath(photoPath);
  if (!(await files.hasFile(thumbnailPath))) {
    const photoUri = await files.getUri(photoPath);
    await writeJpeg(services, photoUri, thumbnailPath, THUMBNAIL_ENCODING);
  }
  return files.getUri(thumbnailPath);
}

/** Writes the files of a picked image. No row refers to them yet. */
export async function storePhoto(services, pickedUri) {
  const id = services.createId();
  const filePath = getPhotoPath(id);
  const size = await writeJpeg(services, pickedUri, filePath, PHOTO_ENCODING);
  await getThumbnailUri(services, filePath).catch((error) =>
    console.warn("getThumbnailUri failed; the first display will retry", error),
  );
  return { id, filePath, ...size };
}

export async function deletePhotoAndThumbnail(files, photoPath) {
  await files.deleteFile(getThumbnailPath(photoPath));
  await files.deleteFile(photoPath);
}

/** Call after the rows are gone. A failure leaves files for the next sweep. */
export async function deletePhotoFiles({ files }, photos) {
  try {
    for (const { filePath } of photos)
      await deletePhotoAndThumbnail(files, filePath);
  } catch (error) {
    console.warn("deleteFile failed; deleteOrphanedPhotos will retry", error);
  }
}

/** Deletes the files that neither a photo row nor a draft refers to. */
export async function deleteOrphanedPhotos({ database, files }) {
  // Listing first excludes files that are written during the sweep.
  const storedPaths = [
    ...(await files.listFiles(PHOTO_DIRECTORY)),
    ...(await files.listFiles(THUMBNAIL_DIRECTORY)),
  ];
  // Drafts first: a save moves a path from a draft to a row, never back.
  const drafts = await listDrafts(database);
  const photoPaths = drafts
    .flatMap((draft) => draft.values.photos ?? [])
    .map((photo) => photo.filePath)
    .concat(await listPhotoPaths(database));
  const usedPaths = new Set(
    photoPaths.concat(photoPaths.map(getThumbnailPath)),
  );

  for (const path of storedPaths) {
    if (!usedPaths.has(path)) await files.deleteFile(path);
  }
}
