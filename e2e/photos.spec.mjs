import {
  chooseFiles,
  getControl,
  getDialog,
  openSettings,
  pressButton,
} from "./support/actions.mjs";
import { exportBackup, launchWithData } from "./support/backups.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  buildPhotos,
  createImageFile,
  expectImageWidths,
  expectStoredPhotoCount,
  getGalleryPhotos,
  getPhotoTiles,
  interceptNextFileWrite,
  listStoredFiles,
  pickFiles,
  pickPhotos,
} from "./support/photos.mjs";
import {
  buildRecord,
  discardChanges,
  editFirstRecord,
  fillPlaceAndAwaitDraft,
  getRecordCards,
  openFirstRecord,
  saveRecord,
} from "./support/records.mjs";

const JPEG_SIGNATURE_BASE64 = /^\/9j\//;

async function launchWithPhotos(page, widths, options) {
  const record = buildRecord({ placeName: "Café Luna" });
  const photos = await buildPhotos(page, record.id, widths);
  await launchWithData(page, { records: [record], photos }, options);
}

test("a record takes ten photos and no more", async ({ page }) => {
  const savedWidths = [101, 102, 103, 104, 105, 106, 107, 108];
  await launchWithPhotos(page, savedWidths);
  await editFirstRecord(page);

  await pickPhotos(page, [109, 110, 111]);

  await expect(page.getByText("A date holds up to 10 photos.")).toBeVisible();
  await expect(page.getByTestId("record-save")).toBeEnabled();
  for (const source of ["Camera", "Gallery", "Add several"]) {
    await expect(getControl(page, "button", source)).toBeDisabled();
  }
  await saveRecord(page);
  await expectImageWidths(getGalleryPhotos(page), [...savedWidths, 109, 110]);
});

test("photos become JPEGs of at most 2048 px and are never enlarged", async ({
  page,
}) => {
  await launchWithPhotos(page, []);
  await editFirstRecord(page);

  await pickFiles(page, [
    await createImageFile(page, { width: 2560, height: 500 }),
    await createImageFile(page, { width: 500, height: 2560 }),
    await createImageFile(page, { width: 80, mimeType: "image/png" }),
  ]);
  await expect(getPhotoTiles(page)).toHaveCount(3);
  await saveRecord(page);

  await expectImageWidths(getGalleryPhotos(page).first(), [2048]);
  await pressButton(page, "Back");
  await expectImageWidths(getRecordCards(page), [400]);
  await openSettings(page);
  const data = expect.stringMatching(JPEG_SIGNATURE_BASE64);
  expect((await exportBackup(page)).photos).toMatchObject([
    { width: 2048, height: 400, data },
    { width: 400, height: 2048, data },
    { width: 80, height: 60, data },
  ]);
});

test("saving applies a new cover and a removal", async ({ page }) => {
  await launchWithPhotos(page, [101, 102, 103]);
  await openFirstRecord(page);
  await expectImageWidths(getGalleryPhotos(page), [101, 102, 103]);
  await page.getByTestId("record-edit").click();
  await expectImageWidths(getPhotoTiles(page), [101, 102, 103]);

  await getControl(page, "radio", "Use photo 3 as the cover").click();
  await pressButton(page, "Remove photo 3");
  await saveRecord(page);

  await expectImageWidths(getGalleryPhotos(page), [103, 101]);
  await expectStoredPhotoCount(page, 2);
  await pressButton(page, "Back");
  await expectImageWidths(getRecordCards(page), [103]);
});

test("discarding an edit keeps saved files and deletes new ones", async ({
  page,
}) => {
  await launchWithPhotos(page, [101, 102]);
  await editFirstRecord(page);
  await expectImageWidths(getPhotoTiles(page), [101, 102]);
  const savedPaths = await listStoredFiles(page);

  await pressButton(page, "Remove photo 1");
  await pickPhotos(page, [103]);
  await expectImageWidths(getPhotoTiles(page), [102, 103]);
  await discardChanges(page);

  await expect.poll(() => listStoredFiles(page)).toEqual(savedPaths);
  await expectImageWidths(getGalleryPhotos(page), [101, 102]);
});

test("deleting a record deletes its files", async ({ page }) => {
  await launchWithPhotos(page, [101, 102]);
  await openFirstRecord(page);
  await expectImageWidths(getGalleryPhotos(page), [101, 102]);

  await pressButton(page, "Delete");
  await pressButton(getDialog(page), "Delete");

  await expect(page.getByText("No dates yet — spin the wheel")).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

test("leaving while a photo is being added asks first", async ({ page }) => {
  await launchWithPhotos(page, []);
  await editFirstRecord(page);
  await interceptNextFileWrite(page, "hang");

  await pickPhotos(page, [101, 102]);
  await expect(page.getByText("Adding photo 1 of 2…")).toBeVisible();
  await expect(page.getByTestId("record-save")).toBeDisabled();
  await pressButton(page, "Back");

  await expect(getDialog(page)).toContainText("Discard your changes?");
});

test("a denied camera is explained and the form still works", async ({
  page,
}) => {
  await launchWithPhotos(page, [], { url: "/?camera=denied" });
  await editFirstRecord(page);

  await pressButton(page, "Camera");
  await expect(page.getByRole("alert")).toContainText("have permission");
  await expect(page.getByText("Open system settings")).toBeVisible();

  await fillPlaceAndAwaitDraft(page, "Harbor");
  const file = await createImageFile(page, { width: 101 });
  await chooseFiles(page, getControl(page, "button", "Gallery"), file);
  await expectImageWidths(getPhotoTiles(page), [101]);
  await expect(page.getByRole("alert")).toBeHidden();
});

test("an unreadable file is reported and the others are added", async ({
  page,
}) => {
  await launchWithPhotos(page, []);
  await editFirstRecord(page);

  const file = await createImageFile(page, { width: 101 });
  await pickFiles(page, [{ ...file, buffer: Buffer.from("no image") }, file]);

  await expect(page.getByRole("alert")).toContainText("couldn't be read");
  await saveRecord(page);
  await expectImageWidths(getGalleryPhotos(page), [101]);
});

test("a photo that does not fit on the disk is reported and left out", async ({
  page,
}) => {
  await launchWithPhotos(page, []);
  await editFirstRecord(page);
  await interceptNextFileWrite(page, "fail");

  await pickPhotos(page, [101, 102]);

  await expect(page.getByRole("alert")).toContainText("Free up space");
  await saveRecord(page);
  await expectImageWidths(getGalleryPhotos(page), [102]);
});

test.describe("the viewer, opened on the third of four photos", () => {
  function getViewerImage(page, number) {
    return getDialog(page).getByAltText(`Photo ${number} of 4`);
  }

  async function expectCurrentPhoto(page, number) {
    await expect(getViewerImage(page, number)).toBeInViewport({ ratio: 0.99 });
    await expect(getDialog(page).getByText(`${number} / 4`)).toBeVisible();
  }

  test.beforeEach(async ({ page }) => {
    await launchWithPhotos(page, [101, 102, 103, 104]);
    await openFirstRecord(page);
    await pressButton(page, "Photo 3 of 4");
    await expectCurrentPhoto(page, 3);
  });

  test("pages with the buttons and by scrolling", async ({ page }) => {
    await pressButton(page, "Next photo");
    await expectCurrentPhoto(page, 4);
    await expect(getControl(page, "button", "Next photo")).toBeDisabled();
    await pressButton(page, "Previous photo");
    await expectCurrentPhoto(page, 3);

    await getDialog(page).hover();
    await page.mouse.wheel(-page.viewportSize().width, 0);
    await expectCurrentPhoto(page, 2);
  });

  test("zooms in and out", async ({ page }) => {
    async function getZoomScale() {
      const { width } = await getViewerImage(page, 3).boundingBox();
      return width / page.viewportSize().width;
    }

    await pressButton(page, "Zoom in");
    await expect.poll(getZoomScale).toBeGreaterThan(2);
    await pressButton(page, "Zoom out");
    await expect.poll(getZoomScale).toBe(1);
  });
});
