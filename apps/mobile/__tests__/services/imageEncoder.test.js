import { native } from "./nativeModules";
import { imageEncoder } from "@/services/imageEncoder";

const INPUT_URI = "file:///cache/ImagePicker/input.heic";
const OUTPUT_URI = "file:///cache/ImageManipulator/output.jpg";

/** Mocks a manipulator context whose decoded image has the given size. */
function mockContext(width, height) {
  let size = { width, height };
  const images = [];
  const saveAsync = jest.fn(async function saveImage() {
    return { uri: OUTPUT_URI, width: this.width, height: this.height };
  });
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
    },
    renderAsync: jest.fn(async () => {
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    }),
  };
  native.imageManipulator.manipulate.mockReturnValue(context);
  const getReleaseCounts = () =>
    [context, ...images].map(({ release }) => release.mock.calls.length);
  return { context, saveAsync, getReleaseCounts };
}

function encodeJpeg() {
  return imageEncoder.encodeJpeg(INPUT_URI, { maxSide: 2048, quality: 0.8 });
}

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [6000, 4000, 2048, 1365],
  [2049, 2049, 2048, 2048],
  [2048, 1000, 2048, 1000],
  [640, 480, 640, 480],
  [10000, 1, 2048, 1],
])("encodes %i×%i as %i×%i", async (inputWidth, inputHeight, width, height) => {
  mockContext(inputWidth, inputHeight);

  expect(await encodeJpeg()).toEqual({ uri: OUTPUT_URI, width, height });
});

test("re-encodes an image that needs no resizing", async () => {
  const { saveAsync } = mockContext(640, 480);

  await encodeJpeg();

  expect(native.imageManipulator.manipulate).toHaveBeenCalledWith(INPUT_URI);
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("releases the context and both images", async () => {
  const { getReleaseCounts } = mockContext(4032, 3024);

  await encodeJpeg();

  expect(getReleaseCounts()).toEqual([1, 1, 1]);
});

test("releases the context and both images when saving fails", async () => {
  const { saveAsync, getReleaseCounts } = mockContext(4032, 3024);
  saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(encodeJpeg()).rejects.toThrow(INPUT_URI);
  expect(getReleaseCounts()).toEqual([1, 1, 1]);
});

test("rejects with the native cause for an unreadable file", async () => {
  const cause = new Error("Could not load the image");
  mockContext(0, 0).context.renderAsync.mockRejectedValue(cause);

  await expect(encodeJpeg()).rejects.toHaveProperty("cause", cause);
});
