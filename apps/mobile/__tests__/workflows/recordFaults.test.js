import { deleteOrphanedPhotos } from "@/workflows/photos";
import {
  deleteRecord,
  discardDraft,
  loadRecord,
  saveRecord,
} from "@/workflows/records";
import { relaunchApp, runWithEachFault } from "../support/backupFaults";
import {
  buildFormValues,
  createEditedRecord,
  createPhotoServices,
  expectStoredPhotos,
  storeNewPhoto,
} from "../support/photoServices";

const INITIAL_STATE = { note: "Saved note", draftNote: "Typed note" };

// Each entry is [name, task, the state after the task].
const RECORD_TASKS = [
  [
    "saveRecord",
    ({ recordId, draftValues, ...services }) =>
      saveRecord(services, recordId, buildFormValues(draftValues)),
    { note: "Typed note", draftNote: null },
  ],
  [
    "discardDraft",
    ({ recordId, ...services }) => discardDraft(services, recordId),
    { note: "Saved note", draftNote: null },
  ],
  [
    "deleteRecord",
    ({ recordId, ...services }) => deleteRecord(services, recordId),
    { note: null, draftNote: null },
  ],
];
const FILE_TASKS = [
  ["storePhoto", storeNewPhoto, INITIAL_STATE],
  ["deleteOrphanedPhotos", deleteOrphanedPhotos, INITIAL_STATE],
];

beforeAll(() => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

/** The result also holds the fields of createEditedRecord(), for the tasks. */
async function createServices() {
  const services = await createPhotoServices();
  await storeNewPhoto(services);
  return { ...services, ...(await createEditedRecord(services)) };
}

async function readState({ database, recordId }) {
  const { record, draft } = await loadRecord(database, recordId);
  return { note: record?.note ?? null, draftNote: draft?.values.note ?? null };
}

async function listReferencedPhotos({ database, recordId }) {
  const { photos, draft } = await loadRecord(database, recordId);
  return [...photos, ...(draft?.values.photos ?? [])];
}

describe.each([
  ["failure", false],
  ["kill", true],
])("after a %s at any step", (_, isKill) => {
  test.each([...RECORD_TASKS, ...FILE_TASKS])(
    "%s has lost no typed text and no referenced photo",
    async (name, task, finalState) => {
      let rejectionCount = 0;
      await runWithEachFault({ createServices, task, isKill }, async (run) => {
        if (run.error) rejectionCount += 1;
        const services = await relaunchApp(run.services);
        await deleteOrphanedPhotos(services);

        expect(await readState(services)).toEqual(
          run.error ? INITIAL_STATE : finalState,
        );
        await expectStoredPhotos(
          services,
          await listReferencedPhotos(services),
        );
      });
      // storePhoto tolerates a failed thumbnail, so fewer of its steps reject.
      expect(rejectionCount).toBeGreaterThan(name === "storePhoto" ? 0 : 2);
    },
  );
});

test.each(RECORD_TASKS)(
  "%s can be retried after a failure at any step",
  async (_, task, finalState) => {
    await runWithEachFault(
      { createServices, task },
      async ({ faultyServices, error }) => {
        if (error) await task(faultyServices);
        expect(await readState(faultyServices)).toEqual(finalState);
      },
    );
  },
);
