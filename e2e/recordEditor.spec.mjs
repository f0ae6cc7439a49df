import {
  getDialog,
  openTab,
  pressButton,
  pressRow,
} from "./support/actions.mjs";
import { launchWithData } from "./support/backups.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  expectImageWidths,
  getGalleryPhotos,
  getPhotoTiles,
  openPhotoPicker,
  pickPhotos,
} from "./support/photos.mjs";
import {
  buildCategory,
  buildRecord,
  discardChanges,
  editFirstRecord,
  failDatabaseWrites,
  fillPlaceAndAwaitDraft,
  getNoteField,
  getPlaceField,
  getRecordCards,
  relaunchToHistory,
  saveRecord,
  selectCategory,
  selectDate,
} from "./support/records.mjs";

test.beforeEach(async ({ page }) => {
  const category = buildCategory({ name: "Pottery class", favorite: true });
  const record = buildRecord({
    categoryId: category.id,
    categoryNameSnapshot: category.name,
    date: "2027-03-09",
    placeName: "Café Luna",
  });
  await launchWithData(page, { categories: [category], records: [record] });
});

async function deletePotteryCategory(page) {
  await openTab(page, "categories");
  await pressRow(page, "Pottery class");
  await pressButton(page, "Delete");
  await pressButton(getDialog(page), "Delete");
  await openTab(page, "history");
}

test("invalid fields show their errors and counters", async ({ page }) => {
  await pressButton(page, "+ Add");
  await getPlaceField(page).fill("p".repeat(61));
  await getNoteField(page).fill("n".repeat(2001));
  await page.getByTestId("record-save").click();

  await expect(page.getByRole("alert")).toHaveText([
    "Choose a category",
    "Use at most 60 characters",
    "Use at most 2,000 characters",
  ]);
  await expect(page.getByRole("alert").first()).toBeInViewport();
  await expect(page.getByText("2001/2000")).toBeVisible();

  await selectCategory(page, "Picnic");
  await getPlaceField(page).fill(`${"p".repeat(59)}👩‍❤️‍👨`);
  await getNoteField(page).fill("n".repeat(2000));
  await expect(page.getByText("60/60")).toBeVisible();
  await saveRecord(page);
  await expect(getRecordCards(page)).toHaveCount(2);
});

test("an earlier place is suggested while typing", async ({ page }) => {
  await pressButton(page, "+ Add");
  await fillPlaceAndAwaitDraft(page, "Harbor");
  await getPlaceField(page).fill("CAFE l");
  await pressButton(page, "Café Luna");

  await expect(getPlaceField(page)).toHaveValue("Café Luna");
});

test("a done date in a future week is pointed out and joins no streak", async ({
  page,
}) => {
  await pressButton(page, "+ Add");
  await selectDate(page, "2027-03-20");

  await expect(page.getByText("This day is still ahead.")).toBeVisible();
  await selectCategory(page, "Picnic");
  await saveRecord(page);
  await openTab(page, "stats");
  await expect(page.getByTestId("dates-total")).toHaveText("2");
  await expect(page.getByTestId("streak-best")).toHaveText("1");
});

test("leaving with typed text asks before discarding it", async ({ page }) => {
  await pressButton(page, "+ Add");
  await getNoteField(page).fill("Half a thought");
  await pressButton(page, "Back");
  await pressButton(getDialog(page), "Keep editing");
  await expect(getNoteField(page)).toHaveValue("Half a thought");

  await discardChanges(page);
  await pressButton(page, "+ Add");
  await expect(getNoteField(page)).toHaveValue("");
});

test("the focused field and Save stay above the keyboard", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await pressButton(page, "+ Add");
  await getNoteField(page).click();
  await page.setViewportSize({ width: 360, height: 340 });

  await expect(getNoteField(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("record-save")).toBeInViewport({ ratio: 1 });
});

test("a record of a deleted category still saves, filters and counts", async ({
  page,
}) => {
  await deletePotteryCategory(page);
  await editFirstRecord(page);
  await getNoteField(page).fill("A wobbly vase");
  await saveRecord(page);
  await pressButton(page, "Back");

  await selectCategory(page, "Pottery class");
  await expect(getRecordCards(page)).toHaveText([/Pottery classA wobbly vase/]);
  await openTab(page, "stats");
  await expect(page.getByTestId("top-category")).toHaveText([/Pottery class1/]);
});

test.describe("a draft", () => {
  test("of a new record survives a restart", async ({ page }) => {
    await pressButton(page, "+ Add");
    await selectCategory(page, "Picnic");
    await pickPhotos(page, [101, 102]);
    await expect(getPhotoTiles(page)).toHaveCount(2);
    await getNoteField(page).fill("Ants everywhere");
    await fillPlaceAndAwaitDraft(page, "Harbor");
    await relaunchToHistory(page);

    await pressRow(page, "Unsaved changes");
    await expect(getPlaceField(page)).toHaveValue("Harbor");
    await saveRecord(page);
    await pressRow(page, "Picnic Ants everywhere");
    await expectImageWidths(getGalleryPhotos(page), [101, 102]);
  });

  test("of a saved record survives a restart", async ({ page }) => {
    await editFirstRecord(page);
    await pickPhotos(page, [101]);
    await expect(getPhotoTiles(page)).toHaveCount(1);
    await fillPlaceAndAwaitDraft(page, "Harbor");
    await relaunchToHistory(page);

    await expect(getRecordCards(page)).toContainText("Café Luna");
    await editFirstRecord(page);
    await expect(page.getByText("Draft restored")).toBeVisible();
    await expect(getPlaceField(page)).toHaveValue("Harbor");
    await expectImageWidths(getPhotoTiles(page), [101]);
  });

  test("reopens by itself after a restart during a pick", async ({ page }) => {
    await pressButton(page, "+ Add");
    await getNoteField(page).fill("Typed before the pick");
    await openPhotoPicker(page);
    await page.reload();

    await expect(getNoteField(page)).toHaveValue("Typed before the pick");
  });

  test("asks for another category once its own is deleted", async ({
    page,
  }) => {
    await pressButton(page, "+ Add");
    await selectCategory(page, "Pottery class");
    await fillPlaceAndAwaitDraft(page, "Harbor");
    await page.reload();
    await deletePotteryCategory(page);

    await pressRow(page, "Unsaved changes");
    await page.getByTestId("record-save").click();
    await expect(page.getByRole("alert")).toHaveText("Choose a category");
  });
});

test.describe("after a failed save", () => {
  test.use({ expectedConsolePattern: /Disk full|Error finalizing statement/ });

  test.beforeEach(async ({ page }) => {
    await pressButton(page, "+ Add");
    await selectCategory(page, "Picnic");
    await fillPlaceAndAwaitDraft(page, "Harbor");
    const restoreWrites = await failDatabaseWrites(page);
    await page.getByTestId("record-save").click();
    await expect(page.getByText("Couldn't save.")).toBeVisible();
    await restoreWrites();
  });

  test("Try again saves, with the text typed since", async ({ page }) => {
    await getNoteField(page).fill("Typed later");
    await page.getByText("Try again").click();

    await expect(getRecordCards(page)).toHaveCount(2);
    await expect(getRecordCards(page).getByText("Typed later")).toBeVisible();
  });

  test("no retry can add a duplicate once Save has worked", async ({
    page,
  }) => {
    await saveRecord(page);

    // The toast may be fading out or already gone, so click() cannot wait for it.
    await page
      .getByText("Try again")
      .evaluateAll((buttons) => buttons[0]?.click());

    await openTab(page, "stats");
    await expect(page.getByTestId("dates-total")).toHaveText("2");
  });
});
