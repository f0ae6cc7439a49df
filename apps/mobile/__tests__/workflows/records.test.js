import { listDrafts } from "@/db/drafts";
import { listRecordCards } from "@/db/history";
import { getRecord } from "@/db/records";
import {
  deleteRecord,
  discardDraft,
  loadRecord,
  saveDraft,
  saveRecord,
} from "@/workflows/records";
import { relaunchApp } from "../support/backupFaults";
import {
  buildFormValues,
  createEditedRecord,
  createPhotoServices,
  expectStoredPhotos,
  planCafeRecord,
  storeNewPhoto,
} from "../support/photoServices";

const NEW_RECORD_DRAFT = {
  recordId: null,
  values: { note: "Typed note" },
  isPickingPhotos: false,
};

jest.useFakeTimers();

let services;
let database;

beforeEach(async () => {
  jest.setSystemTime(new Date("2027-01-07T12:00:00Z"));
  services = await createPhotoServices();
  database = services.database;
});

describe("planRecord", () => {
  test("saves a planned record with the idea apart from the note", async () => {
    const recordId = await planCafeRecord(services);
    expect(await getRecord(database, recordId)).toMatchObject({
      categoryId: "builtin-cafe",
      categoryNameSnapshot: "Café",
      status: "planned",
      source: "spin",
      ideaKey: "cafe.idea2",
      note: "",
    });
  });

  test.each([
    ["Asia/Seoul", "2027-03-14T08:00:00+09:00", "2027-03-14"],
    ["Europe/Berlin", "2027-03-29T00:30:00+02:00", "2027-03-29"],
    ["America/Sao_Paulo", "2018-11-03T23:59:00-03:00", "2018-11-03"],
    ["America/Sao_Paulo", "2018-11-04T01:00:00-02:00", "2018-11-04"],
  ])("in %s at %s is dated %s", async (timeZone, instant, expectedDay) => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(instant));
    const recordId = await planCafeRecord(services);
    expect((await getRecord(database, recordId)).date).toBe(expectedDay);
  });

  test("a record from 1 January in Berlin keeps its day in São Paulo", async () => {
    setTimeZone("Europe/Berlin");
    jest.setSystemTime(new Date("2027-01-01T00:30:00+01:00"));
    const recordId = await planCafeRecord(services);
    setTimeZone("America/Sao_Paulo");
    expect((await getRecord(database, recordId)).date).toBe("2027-01-01");
  });
});

describe("saveRecord", () => {
  test("creates a manual record and deletes its draft", async () => {
    await saveDraft(services, NEW_RECORD_DRAFT);
    await saveRecord(services, null, buildFormValues({ date: "2026-05-01" }));
    const [{ id }] = await listRecordCards(database, {}, null);
    expect(await getRecord(database, id)).toMatchObject({
      date: "2026-05-01",
      status: "done",
      source: "manual",
      placeName: null,
      ideaKey: null,
    });
    expect(await listDrafts(database)).toEqual([]);
  });

  test("changes updatedAt but not createdAt or the source", async () => {
    const recordId = await planCafeRecord(services);
    jest.setSystemTime(new Date("2027-01-08T09:00:00Z"));
    await saveRecord(services, recordId, buildFormValues());
    expect(await getRecord(database, recordId)).toMatchObject({
      source: "spin",
      createdAt: "2027-01-07T12:00:00.000Z",
      updatedAt: "2027-01-08T09:00:00.000Z",
    });
  });

  test("keeps updatedAt when only a photo is added", async () => {
    const recordId = await planCafeRecord(services);
    jest.setSystemTime(new Date("2027-01-08T09:00:00Z"));
    const photos = [await storeNewPhoto(services)];
    await saveRecord(
      services,
      recordId,
      buildFormValues({ status: "planned", photos }),
    );
    expect((await getRecord(database, recordId)).updatedAt).toBe(
      "2027-01-07T12:00:00.000Z",
    );
  });

  test.each([
    ["builtin-cafe", "cafe.idea2"],
    ["builtin-hike", null],
    ["deleted-category", null],
  ])("with category %s stores ideaKey %s", async (categoryId, ideaKey) => {
    const recordId = await planCafeRecord(services);
    await saveRecord(services, recordId, buildFormValues({ categoryId }));
    expect(await getRecord(database, recordId)).toMatchObject({
      categoryId,
      ideaKey,
    });
  });

  test("stores the edited photos in order and deletes the removed files", async () => {
    const { recordId, draftValues } = await createEditedRecord(services);
    await saveRecord(services, recordId, buildFormValues(draftValues));
    const { photos } = await loadRecord(database, recordId);
    expect(photos).toMatchObject(draftValues.photos);
    await expectStoredPhotos(services, draftValues.photos);
  });

  test("makes the first photo the cover of the history card", async () => {
    const { recordId, draftValues } = await createEditedRecord(services);
    await saveRecord(services, recordId, buildFormValues(draftValues));
    expect(await listRecordCards(database, {}, null)).toMatchObject([
      { coverPath: draftValues.photos[0].filePath },
    ]);
  });
});

describe("deleteRecord", () => {
  test("deletes the record, its photo rows and its draft", async () => {
    const { recordId } = await createEditedRecord(services);
    await deleteRecord(services, recordId);
    expect(await loadRecord(database, recordId)).toEqual({
      record: null,
      photos: [],
      draft: null,
    });
  });

  test("deletes the files of that record and its draft only", async () => {
    const { recordId } = await createEditedRecord(services);
    const photos = [await storeNewPhoto(services)];
    await saveRecord(services, null, buildFormValues({ photos }));
    await deleteRecord(services, recordId);
    await expectStoredPhotos(services, photos);
  });
});

describe("saveDraft", () => {
  test.each([
    ["typed text", NEW_RECORD_DRAFT],
    [
      "only an open picker",
      { recordId: null, values: {}, isPickingPhotos: true },
    ],
  ])("a draft with %s survives a relaunch", async (_, draft) => {
    await saveDraft(services, draft);
    const nextServices = await relaunchApp(services);
    expect(await loadRecord(nextServices.database, null)).toEqual({
      record: null,
      photos: [],
      draft,
    });
  });

  test("deletes a draft whose edits were all reverted", async () => {
    await saveDraft(services, NEW_RECORD_DRAFT);
    await saveDraft(services, { ...NEW_RECORD_DRAFT, values: {} });
    expect(await listDrafts(database)).toEqual([]);
  });
});

describe("discardDraft", () => {
  test("deletes the added photo and no saved photo", async () => {
    const { recordId, savedValues } = await createEditedRecord(services);
    await discardDraft(services, recordId);
    expect(await loadRecord(database, recordId)).toMatchObject({
      record: { note: savedValues.note },
      photos: savedValues.photos,
    });
    await expectStoredPhotos(services, savedValues.photos);
  });

  test("deletes no photo that another record holds", async () => {
    const photos = [await storeNewPhoto(services)];
    await saveRecord(services, null, buildFormValues({ photos }));
    await saveDraft(services, { ...NEW_RECORD_DRAFT, values: { photos } });
    await discardDraft(services, null);
    await expectStoredPhotos(services, photos);
  });

  test("deletes no other draft", async () => {
    const { recordId } = await createEditedRecord(services);
    await saveDraft(services, NEW_RECORD_DRAFT);
    await discardDraft(services, recordId);
    expect(await listDrafts(database)).toEqual([NEW_RECORD_DRAFT]);
  });

  test("deletes the photos of a record that was never saved", async () => {
    const photos = [await storeNewPhoto(services)];
    await saveDraft(services, { ...NEW_RECORD_DRAFT, values: { photos } });
    await discardDraft(services, null);
    await expectStoredPhotos(services, []);
  });
});
