// The tests tell photos apart by giving each a different width.
import { randomUUID } from "node:crypto";
import { expect } from "./fixtures.mjs";

const DEFAULT_HEIGHT = 60;

/** Returns the base64 of a gradient image. */
function drawImage(page, width, height, mimeType) {
  return page.evaluate(
    (image) => {
      const canvas = document.createElement("canvas");
      canvas.width = image.width;
      canvas.height = image.height;
      const context = canvas.getContext("2d");
      const gradient = context.createLinearGradient(0, 0, image.width, 0);
      gradient.addColorStop(0, "orchid");
      gradient.addColorStop(1, "gold");
      context.fillStyle = gradient;
      context.fillRect(0, 0, image.width, image.height);
      return canvas.toDataURL(image.mimeType).split(",")[1];
    },
    { width, height, mimeType },
  );
}

/** Returns a payload for a file chooser. */
export async function createImageFile(
  page,
  { width, height = DEFAULT_HEIGHT, mimeType = "image/jpeg" },
) {
  const data = await drawImage(page, width, height, mimeType);
  return {
    name: `image-${width}`,
    mimeType,
    buffer: Buffer.from(data, "base64"),
  };
}

/** Returns a backup's `photos` entries for one record. */
export function buildPhotos(page, recordId, widths) {
  return Promise.all(
    widths.map(async (width, order) => ({
      id: randomUUID(),
      recordId,
      width,
      height: DEFAULT_HEIGHT,
      order,
      data: await drawImage(page, width, DEFAULT_HEIGHT, "image/jpeg"),
    })),
  );
}

/** Returns the file chooser, unanswered. */
export async function openPhotoPicker(page) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByTestId("photos-add-several").click();
  return fileChooser;
}

export async function pickFiles(page, files) {
  const fileChooser = await openPhotoPicker(page);
  await fileChooser.setFiles(files);
}

export async function pickPhotos(page, widths) {
  const files = widths.map((width) => createImageFile(page, { width }));
  await pickFiles(page, await Promise.all(files));
}

export function getPhotoTiles(page) {
  return page.getByRole("radio", { name: "as the cover" });
}

export function getGalleryPhotos(page) {
  return page.getByTestId("gallery-photo");
}

/** Checks the decoded widths, in order, of the images inside `containers`. */
export function expectImageWidths(containers, expectedWidths) {
  const images = containers.locator("img");
  return expect
    .poll(() =>
      images.evaluateAll((elements) =>
        elements.map((image) => image.naturalWidth),
      ),
    )
    .toEqual(expectedWidths);
}

/** Returns the path of every file in the app's document directory. */
export function listStoredFiles(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const documents = await root.getDirectoryHandle("documents");
    const paths = [];
    for await (const directory of documents.values()) {
      for await (const name of directory.keys()) {
        paths.push(`${directory.name}/${name}`);
      }
    }
    return paths.sort();
  });
}

export function expectStoredPhotoCount(page, expectedCount) {
  return expect(async () => {
    const paths = await listStoredFiles(page);
    const photoPaths = paths.filter((path) => path.startsWith("photos/"));
    expect(photoPaths).toHaveLength(expectedCount);
  }).toPass({ timeout: 15_000 });
}

/** `mode` "fail" rejects the next file write as a full disk does; "hang" never settles it. */
export function interceptNextFileWrite(page, mode) {
  return page.evaluate((shouldFail) => {
    const { prototype } = FileSystemWritableFileStream;
    const { write } = prototype;
    prototype.write = () => {
      prototype.write = write;
      return shouldFail
        ? Promise.reject(new DOMException("Disk full", "QuotaExceededError"))
        : new Promise(() => {});
    };
  }, mode === "fail");
}
