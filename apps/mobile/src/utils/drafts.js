// A draft holds only the edited fields, so restoring it does not undo changes
// that the record received in the meantime, such as photos from a merge.
import { excludePhotos } from "./photos";

export function getDraftValues(savedValues, formValues) {
  const draftValues = Object.fromEntries(
    Object.entries(formValues).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(savedValues[field]),
    ),
  );
  if (!draftValues.photos) return draftValues;
  return {
    ...draftValues,
    removedPhotos: excludePhotos(savedValues.photos, formValues.photos),
  };
}

export function applyDraftValues(savedValues, draftValues) {
  const { photos = [], removedPhotos = [], ...fields } = draftValues;
  const newerPhotos = excludePhotos(savedValues.photos, [
    ...photos,
    ...removedPhotos,
  ]);
  return { ...savedValues, ...fields, photos: [...photos, ...newerPhotos] };
}
