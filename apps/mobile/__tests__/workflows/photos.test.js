import { setImmediate } from "node:timers/promises";
import { UnreadableImageError } from "@/utils/photos";
import {
  deleteOrphanedPhotos,
  getThumbnailUri,
  storePhoto,
} from "@/workflows/photos";
import { saveDraft, saveRecord } from "@/workflows/records";
import {
  buildFormValues,
  createEditedRecord,
  createPhotoServices,
  expectStoredPhotos,
  storeNewPhoto,
  writeTemporaryImage,
} from "../support/photoServices";

let services;

beforeEach(async () => {
  services = await createPhotoServices();
});

describe("storePhoto", () => {
  test("returns a relative JPEG path and a long side of 2048 px", async () => {
    expect(await storeNewPhoto(services)).toEqual({
      id: expect.any(String),
      filePath: expect.stringMatching(/^photos\/[\w-]+\.jpg$/),
      width: 2048,
      height: 1536,
    });
  });

  test("writes the photo and its thumbnail", async () => {
    await expectStoredPhotos(services, [await storeNewPhoto(services)]);
  });

  test("returns the photo when only its thumbnail fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const { encodeJpeg } = services.imageEncoder;
    jest
      .spyOn(services.imageEncoder, "encodeJpeg")
      .mockImplementationOnce(encodeJpeg)
      .mockRejectedValueOnce(new Error("ENOSPC"));

    const { filePath } = await storeNewPhoto(services);

    expect(await services.files.hasFile(filePath)).toBe(true);
  });

  test("rejects an unreadable image and writes no file", async () => {
    const pickedUri = writeTemporaryImage(services, {});
    await expect(storePhoto(services, pickedUri)).rejects.toBeInstanceOf(
      UnreadableImageError,
    );
    await expectStoredPhotos(services, []);
  });

  test("stores a photo that is queued behind an unreadable one", async () => {
    const [, outcome] = await Promise.allSettled([
      storePhoto(services, writeTemporaryImage(services, {})),
      storeNewPhoto(services),
    ]);
    await expectStoredPhotos(services, [outcome.value]);
  });

  test("decodes one image at a time", async () => {
    const { encodeJpeg } = services.imageEncoder;
    const events = [];
    services.imageEncoder.encodeJpeg = async (...args) => {
      events.push("start");
      await setImmediate();
      events.push("end");
      return encodeJpeg(...args);
    };
    await Promise.all([storeNewPhoto(services), storeNewPhoto(services)]);
    expect(events).toEqual(Array(4).fill(["start", "end"]).flat());
  });
});

describe("getThumbnailUri", () => {
  test("creates a missing thumbnail that is smaller than the photo", async () => {
    const photo = await storeNewPhoto(services);
    await services.files.deleteDirectory("thumbnails");
    const uri = await getThumbnailUri(services, photo.filePath);
    const thumbnail = JSON.parse(services.files.contents.get(uri));
    expect(thumbnail.width).toBeLessThan(photo.width / 2);
    await expectStoredPhotos(services, [photo]);
  });

  test("does not encode an existing thumbnail again", async () => {
    const { filePath } = await storeNewPhoto(services);
    const encodeJpeg = jest.spyOn(services.imageEncoder, "encodeJpeg");
    await getThumbnailUri(services, filePath);
    expect(encodeJpeg).not.toHaveBeenCalled();
  });
});

describe("deleteOrphanedPhotos", () => {
  test("deletes only the files that no record or draft uses", async () => {
    const { savedValues, draftValues } = await createEditedRecord(services);
    await storeNewPhoto(services);
    await deleteOrphanedPhotos(services);
    await expectStoredPhotos(services, [
      ...savedValues.photos,
      ...draftValues.photos,
    ]);
  });

  test("keeps the photos of a new record's draft", async () => {
    const photos = [await storeNewPhoto(services)];
    await saveDraft(services, {
      recordId: null,
      values: { photos },
      isPickingPhotos: true,
    });
    await deleteOrphanedPhotos(services);
    await expectStoredPhotos(services, photos);
  });

  test.each(["getAll", "getFirst"])(
    "keeps the photos of a draft that is saved right after its %s query",
    async (method) => {
      const { recordId, draftValues } = await createEditedRecord(services);
      const runQuery = services.database[method];
      services.database[method] = async (...args) => {
        const result = await runQuery(...args);
        await saveRecord(services, recordId, buildFormValues(draftValues));
        return result;
      };
      await deleteOrphanedPhotos(services);
      await expectStoredPhotos(services, draftValues.photos);
    },
  );
});
