import { UnreadableImageError } from "@/utils/photos";
import { storePhoto } from "@/workflows/photos";
import {
  createPhotoServices,
  expectStoredPhotos,
  storeNewPhoto,
  writeTemporaryImage,
} from "../support/photoServices";

describe("when the picker's copy cannot be deleted", () => {
  let services;

  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    services = await createPhotoServices();
    jest
      .spyOn(services.files, "deleteTemporaryFile")
      .mockRejectedValue(new Error("I/O error"));
  });

  test("storePhoto returns the stored photo", async () => {
    await expectStoredPhotos(services, [await storeNewPhoto(services)]);
  });

  test("storePhoto still reports an unreadable image", async () => {
    const pickedUri = writeTemporaryImage(services, {});
    await expect(storePhoto(services, pickedUri)).rejects.toBeInstanceOf(
      UnreadableImageError,
    );
  });
});
