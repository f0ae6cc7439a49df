import { deleteDraft, listDrafts, upsertDraft } from "@/db/drafts";
import { listRecordPhotos, replaceRecordPhotos } from "@/db/photos";
import { deleteRecordRow, getRecord, upsertRecords } from "@/db/records";
import { toDay } from "@/utils/days";
import { excludePhotos } from "@/utils/photos";
import { deletePhotoFiles } from "./photos";

function createRecord({ createId }, fields) {
  const now = new Date();
  return {
    id: createId(),
    date: toDay(now),
    status: "planned",
    placeName: null,
    note: "",
    rating: null,
    ideaKey: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
  };
}

async function findDraft(database, recordId) {
  const drafts = await listDrafts(database);
  return drafts.find((draft) => draft.recordId === recordId) ?? null;
}

/** `record` is null when `recordId` is null or the record was deleted. */
export async function loadRecord(database, recordId) {
  return {
    record: await getRecord(database, recordId),
    photos: await listRecordPhotos(database, recordId),
    draft: await findDraft(database, recordId),
  };
}

/** Saves the result of a spin as planned for today. Returns the record's id. */
export async function planRecord(services, { category, ideaKey }) {
  const record = createRecord(services, {
    categoryId: category.id,
    categoryNameSnapshot: category.label,
    source: "spin",
    ideaKey,
  });
  await services.database.runTransaction((transaction) =>
    upsertRecords(transaction, [record]),
  );
  return record.id;
}

/** `recordId` null creates a record. The files of `photos` must already exist. */
export async function saveRecord(services, recordId, { photos, ...fields }) {
  const removedPhotos = await services.database.runTransaction(
    async (transaction) => {
      const record =
        (await getRecord(transaction, recordId)) ??
        createRecord(services, { source: "manual" });
      const savedPhotos = await listRecordPhotos(transaction, record.id);

      await upsertRecords(transaction, [
        {
          ...record,
          ...fields,
          placeName: fields.placeName || null,
          ideaKey:
            fields.categoryId === record.categoryId ? record.ideaKey : null,
          updatedAt: new Date().toISOString(),
        },
      ]);
      await replaceRecordPhotos(transaction, record.id, photos);
      await deleteDraft(transaction, recordId);
      return excludePhotos(savedPhotos, photos);
    },
  );
  await deletePhotoFiles(services, removedPhotos);
}

export async function deleteRecord(services, recordId) {
  const removedPhotos = await services.database.runTransaction(
    async (transaction) => {
      const { photos, draft } = await loadRecord(transaction, recordId);
      await deleteRecordRow(transaction, recordId);
      await deleteDraft(transaction, recordId);
      return [...photos, ...(draft?.values.photos ?? [])];
    },
  );
  await deletePhotoFiles(services, removedPhotos);
}

/** A draft with no changes and no pick in progress is deleted. */
export function saveDraft({ database }, draft) {
  const isEmpty =
    Object.keys(draft.values).length === 0 && !draft.isPickingPhotos;
  return database.runTransaction((transaction) =>
    isEmpty
      ? deleteDraft(transaction, draft.recordId)
      : upsertDraft(transaction, draft),
  );
}

export async function discardDraft(services, recordId) {
  const unsavedPhotos = await services.database.runTransaction(
    async (transaction) => {
      const { photos, draft } = await loadRecord(transaction, recordId);
      await deleteDraft(transaction, recordId);
      return excludePhotos(draft?.values.photos ?? [], photos);
    },
  );
  await deletePhotoFiles(services, unsavedPhotos);
}
