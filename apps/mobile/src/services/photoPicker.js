/**
 * PhotoPicker. Every method is async.
 * - pickPhotos({ source, limit }) -> { isDenied, uris }, with no `uris` when
 *   cancelled. `source` "camera" and "gallery" give one cropped photo, and
 *   "galleryMultiple" gives at most `limit` uncropped ones.
 * - getPendingUris() -> the photos of a pick during which Android killed the app
 * - deleteCopies() deletes the picked files, and those that Android's crop leaves
 */
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { deleteCacheDirectory } from "./files";

// Quality 1 leaves the lossy compression to the image encoder.
const IMAGE_OPTIONS = { mediaTypes: ["images"], quality: 1 };
const CROP_OPTIONS = { ...IMAGE_OPTIONS, allowsEditing: true };

function getUris(result) {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

async function pickFromCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { isDenied: true, uris: [] };
  try {
    const result = await launchCameraAsync(CROP_OPTIONS);
    return { isDenied: false, uris: getUris(result) };
  } catch (error) {
    // Android 9 and older also ask for the storage permission at this point.
    if (error.code !== "ERR_USER_REJECTED_PERMISSIONS") throw error;
    return { isDenied: true, uris: [] };
  }
}

async function pickFromGallery() {
  const result = await launchImageLibraryAsync(CROP_OPTIONS);
  return { isDenied: false, uris: getUris(result) };
}

async function pickMultipleFromGallery(limit) {
  const result = await launchImageLibraryAsync({
    ...IMAGE_OPTIONS,
    allowsMultipleSelection: true,
    selectionLimit: limit,
  });
  // The picker treats a selectionLimit of 0 as unlimited.
  return { isDenied: false, uris: getUris(result).slice(0, limit) };
}

const PICKERS_BY_SOURCE = {
  camera: pickFromCamera,
  gallery: pickFromGallery,
  galleryMultiple: pickMultipleFromGallery,
};

export const photoPicker = {
  pickPhotos: ({ source, limit }) => PICKERS_BY_SOURCE[source](limit),

  async getPendingUris() {
    const result = await getPendingResultAsync();
    return result ? getUris(result) : [];
  },

  async deleteCopies() {
    deleteCacheDirectory("ImagePicker");
  },
};
