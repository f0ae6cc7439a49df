import { randomUUID } from "node:crypto";
import { UnreadableImageError } from "@/utils/photos";
import { storePhoto } from "@/workflows/photos";
import { planRecord, saveDraft, saveRecord } from "@/workflows/records";
import { createOnboardedServices } from "./testServices";

/** The ImageEncoder interface for files that hold { width, height } as JSON. */
function createMemoryImageEncoder(files) {
  return {
    async encodeJpeg(uri, { maxSide }) {
      const { width, height } = JSON.parse(files.contents.get(uri));
      if (!width) throw new UnreadableImageError(`No image at uri ${uri}`);
      const scale = Math.min(1, maxSide / Math.max(width, height));
      const size = { width: width * scale, height: height * scale };
      return { uri: writeTemporaryImage({ files }, size), ...size };
    },
  };
}

export function writeTemporaryImage(
  { files },
  size = { width: 4096, height: 3072 },
) {
  const uri = `cache://${randomUUID()}`;
  files.contents.set(uri, Buffer.from(JSON.stringify(size)));
  return uri;
}

export async function createPhotoServices() {
  const services = await createOnboardedServices();
  return {
    ...services,
    imageEncoder: createMemoryImageEncoder(services.files),
  };
}

export function storeNewPhoto(services) {
  return storePhoto(services, writeTemporaryImage(services));
}

export function buildFormValues(overrides) {
  return {
    date: "2027-01-07",
    categoryId: "builtin-cafe",
    categoryNameSnapshot: "Café",
    status: "done",
    placeName: "",
    note: "",
    rating: null,
    photos: [],
    ...overrides,
  };
}

export function planCafeRecord(services) {
  return planRecord(services, {
    category: { id: "builtin-cafe", label: "Café" },
    ideaKey: "cafe.idea2",
  });
}

/** Saves a record with two photos, then a draft that replaces one and the note. */
export async function createEditedRecord(services) {
  const recordId = await planCafeRecord(services);
  const keptPhoto = await storeNewPhoto(services);
  const removedPhoto = await storeNewPhoto(services);
  const savedValues = { note: "Saved note", photos: [keptPhoto, removedPhoto] };
  await saveRecord(services, recordId, buildFormValues(savedValues));

  const addedPhoto = await storeNewPhoto(services);
  const draftValues = { note: "Typed note", photos: [addedPhoto, keptPhoto] };
  await saveDraft(services, {
    recordId,
    values: { ...draftValues, removedPhotos: [removedPhoto] },
    isPickingPhotos: false,
  });
  return { recordId, savedValues, draftValues };
}

/** Asserts that `photos` and their thumbnails are the only stored images. */
export async function expectStoredPhotos({ files }, photos) {
  for (const directory of ["photos", "thumbnails"]) {
    const expectedPaths = photos.map(({ id }) => `${directory}/${id}.jpg`);
    expect(new Set(await files.listFiles(directory))).toEqual(
      new Set(expectedPaths),
    );
  }
}
