import { deleteDraft, listDrafts, upsertDraft } from "@/db/drafts";
import {
  listPhotoPaths,
  listRecordPhotos,
  replaceRecordPhotos,
} from "@/db/photos";
import { deleteRecordRow, getRecord, upsertRecords } from "@/db/records";
import { toDay } from "@/utils/days";
import { excludePhotos } from "@/utils/photos";
import { applyRecordChanges, getIdeaKeyForCategory } from "@/utils/records";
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
        applyRecordChanges(record, {
          ...fields,
          placeName: fields.placeName || null,
          ideaKey: getIdeaKeyForCategory(record, fields.categoryId),
        }),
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
function writeDraft(transaction, draft) {
  const isEmpty =
    Object.keys(draft.values).length === 0 && !draft.isPickingPhotos;
  return isEmpty
    ? deleteDraft(transaction, draft.recordId)
    : upsertDraft(transaction, draft);
}

// Maps a recordId to the { draft, promise } of a write that has not started.
const queuedDraftWrites = new Map();

/** Calls share one queued write, so fast typing builds no backlog. */
export function saveDraft({ database }, draft) {
  const { recordId } = draft;
  const write = queuedDraftWrites.get(recordId) ?? {};
  queuedDraftWrites.set(recordId, write);
  write.draft = draft;
  write.promise ??= database
    .runTransaction((transaction) => {
      queuedDraftWrites.delete(recordId);
      return writeDraft(transaction, write.draft);
    })
    // The task does not run when BEGIN fails.
    .catch((error) => {
      queuedDraftWrites.delete(recordId);
      throw error;
    });
  return write.promise;
}

export async function discardDraft(services, recordId) {
  const unsavedPhotos = await services.database.runTransaction(
    async (transaction) => {
      const draft = await findDraft(transaction, recordId);
      const savedPaths = await listPhotoPaths(transaction);
      await deleteDraft(transaction, recordId);
      return (draft?.values.photos ?? []).filter(
        ({ filePath }) => !savedPaths.includes(filePath),
      );
    },
  );
  await deletePhotoFiles(services, unsavedPhotos);
}
