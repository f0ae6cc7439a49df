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
  if ("photos" in draftValues) {
    draftValues.removedPhotos = excludePhotos(
      savedValues.photos,
      formValues.photos,
    );
  }
  if ("note" in draftValues) draftValues.originalNote = savedValues.note;
  // The saved record becomes done when its own date passes.
  if ("date" in draftValues) draftValues.status = formValues.status;
  return draftValues;
}

export function applyDraftValues(savedValues, draftValues) {
  const {
    photos = [],
    removedPhotos = [],
    originalNote = savedValues.note,
    ...fields
  } = draftValues;
  const newerPhotos = excludePhotos(savedValues.photos, [
    ...photos,
    ...removedPhotos,
  ]);
  const values = {
    ...savedValues,
    ...fields,
    photos: [...photos, ...newerPhotos],
  };

  const hasNewerNote = ![originalNote, values.note].includes(savedValues.note);
  if (hasNewerNote)
    values.note = `${savedValues.note}\n\n${values.note}`.trim();
  return values;
}
