import {
  getDialog,
  openSettings,
  openTab,
  pressButton,
  setAppVisibility,
} from "./support/actions.mjs";
import { expectReminders } from "./support/anniversaries.mjs";
import { launchWithData } from "./support/backups.mjs";
import { installClock } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  createImageFile,
  getPhotoTiles,
  openPhotoPicker,
} from "./support/photos.mjs";
import { buildAnniversary, getNoteField } from "./support/records.mjs";

function getLockSwitch(page) {
  return page.getByRole("switch", { name: "App lock" });
}

function getLockScreen(page) {
  return page.getByText("Your memories are locked");
}

/** `option` is a value of the URL's `lock` option, or null for success. */
function setLockOption(page, option) {
  return page.evaluate((value) => globalThis.dev.setLockOption(value), option);
}

async function enableLock(page) {
  await openSettings(page);
  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();
  await pressButton(page, "Back");
}

async function unlockApp(page) {
  await setLockOption(page, null);
  await pressButton(page, "Unlock");
}

async function stayInBackground(page, durationMs) {
  await setAppVisibility(page, "hidden");
  await expect(getLockScreen(page)).toBeVisible();
  await page.clock.fastForward(durationMs);
  await setAppVisibility(page, "visible");
}

test.describe("with the lock on and authentication failing", () => {
  test.beforeEach(async ({ page }) => {
    await installClock(page);
    await page.goto("/?sample=0");
    await enableLock(page);
    await setLockOption(page, "fail");
  });

  test("a launch shows nothing until it is unlocked", async ({ page }) => {
    await page.goto("/?lock=fail");
    await pressButton(page, "Unlock");

    await expect(getLockScreen(page)).toBeVisible();
    await expect(page.getByTestId("spin")).not.toBeAttached();
    await unlockApp(page);
    await expect(page.getByRole("tablist")).toBeVisible();
  });

  test("the app locks after a minute away, but not after 30 seconds", async ({
    page,
  }) => {
    await stayInBackground(page, 30_000);
    await expect(getLockScreen(page)).toBeHidden();

    await stayInBackground(page, 60_000);
    await expect(page.getByRole("tablist")).toBeHidden();
    await unlockApp(page);
    await expect(page.getByRole("tablist")).toBeVisible();
  });

  test("an open form and its dialog are hidden, then come back", async ({
    page,
  }) => {
    await openTab(page, "history");
    await pressButton(page, "+ Add");
    await getNoteField(page).fill("Only for us");
    await pressButton(page, "Back");
    await getDialog(page).waitFor();

    await stayInBackground(page, 60_000);
    await expect(page.getByText("Discard your changes?")).toBeHidden();
    await expect(getNoteField(page)).toBeHidden();

    await unlockApp(page);
    await pressButton(getDialog(page), "Keep editing");
    await expect(getNoteField(page)).toHaveValue("Only for us");
  });

  test("five minutes in the photo picker do not lock the app", async ({
    page,
  }) => {
    await openTab(page, "history");
    await pressButton(page, "+ Add");
    const fileChooser = await openPhotoPicker(page);

    await stayInBackground(page, 5 * 60_000);
    await fileChooser.setFiles(await createImageFile(page, { width: 101 }));

    await expect(getPhotoTiles(page)).toHaveCount(1);
    await expect(getLockScreen(page)).toBeHidden();
  });

  test("a phone without a passcode gets in and cannot turn the lock back on", async ({
    page,
  }) => {
    await page.goto("/?lock=none");
    await openSettings(page);
    await getLockSwitch(page).click();
    await expect(getLockSwitch(page)).not.toBeChecked();

    await getLockSwitch(page).click();

    await expect(getLockSwitch(page)).toContainText("Set a passcode");
    await expect(getLockSwitch(page)).not.toBeChecked();
  });
});

test("turning the lock on makes reminder titles impersonal", async ({
  page,
}) => {
  await launchWithData(page, { anniversaries: [buildAnniversary()] });
  await expectReminders(page, [{ title: "In 3 days: First kiss" }]);

  await enableLock(page);

  await expectReminders(page, [
    { title: "You have a reminder. Open Twospin to see it." },
  ]);
});
