import { describePlatform, native } from "./nativeModules";
import { photoPicker } from "@/services/photoPicker";

const CROP_OPTIONS = {
  mediaTypes: ["images"],
  quality: 1,
  allowsEditing: true,
};
const {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} = native.imagePicker;

function buildResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

function pickPhotos(source, limit = 10) {
  return photoPicker.pickPhotos({ source, limit });
}

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(buildResult("camera.jpg"));
  launchImageLibraryAsync.mockResolvedValue(buildResult("a.jpg"));
});

describe("camera", () => {
  test("returns one cropped photo", async () => {
    expect(await pickPhotos("camera")).toEqual({
      isDenied: false,
      uris: ["camera.jpg"],
    });
    expect(launchCameraAsync).toHaveBeenCalledWith(CROP_OPTIONS);
  });

  test("reports a denied permission without opening the camera", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pickPhotos("camera")).toEqual({ isDenied: true, uris: [] });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test("rejects when the camera fails to open", async () => {
    launchCameraAsync.mockRejectedValue(new Error("No camera app"));

    await expect(pickPhotos("camera")).rejects.toThrow("No camera app");
  });
});

test("gallery returns one cropped photo", async () => {
  expect(await pickPhotos("gallery")).toEqual({
    isDenied: false,
    uris: ["a.jpg"],
  });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(CROP_OPTIONS);
});

describe("galleryMultiple", () => {
  test("opens an uncropped selection of at most limit photos", async () => {
    await pickPhotos("galleryMultiple", 3);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ["images"],
      quality: 1,
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  test.each([
    [0, []],
    [1, ["a.jpg"]],
    [3, ["a.jpg", "b.jpg"]],
  ])("returns at most %i photos", async (limit, expectedUris) => {
    launchImageLibraryAsync.mockResolvedValue(buildResult("a.jpg", "b.jpg"));

    expect((await pickPhotos("galleryMultiple", limit)).uris).toEqual(
      expectedUris,
    );
  });
});

test.each(["camera", "gallery", "galleryMultiple"])(
  "%s returns no uris when cancelled",
  async (source) => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhotos(source)).toEqual({ isDenied: false, uris: [] });
  },
);

describePlatform("android", () => {
  test("camera reports a denied storage permission", async () => {
    launchCameraAsync.mockRejectedValue({
      code: "ERR_USER_REJECTED_PERMISSIONS",
    });

    expect(await pickPhotos("camera")).toEqual({ isDenied: true, uris: [] });
  });

  test("getPendingUris returns the photos of an interrupted pick", async () => {
    getPendingResultAsync.mockResolvedValue(buildResult("a.jpg", "b.jpg"));

    expect(await photoPicker.getPendingUris()).toEqual(["a.jpg", "b.jpg"]);
  });

  test("getPendingUris returns [] without an interrupted pick", async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getPendingUris()).toEqual([]);
  });
});

describePlatform("ios", () => {
  test("getPendingUris returns []", async () => {
    expect(await photoPicker.getPendingUris()).toEqual([]);
  });
});
