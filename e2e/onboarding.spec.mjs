import {
  getControl,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "./support/actions.mjs";
import { openFullCategoryList } from "./support/categories.mjs";
import { installClock } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { getWheel } from "./support/roulette.mjs";

async function submitNames(page) {
  await getControl(page, "textbox", "Your name").fill("Ana");
  await getControl(page, "textbox", "Your partner's name").fill("Ben");
  await pressButton(page, "Continue");
}

async function submitEmojis(page) {
  await getControl(page, "radio", "🦊").first().click();
  await getControl(page, "radio", "🐧").last().click();
  await pressButton(page, "Continue");
}

async function submitFirstDate(page, day) {
  await pressRow(page, "First date:");
  await selectCalendarDay(page, day);
  await pressButton(page, "Continue");
}

test.beforeEach(({ page }) => installClock(page, "2027-03-10T18:00:00+01:00"));

test.describe("on a fresh install", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await pressButton(page, "Get started");
  });

  test("a first date 99 days ago gives D+100 and 32 categories", async ({
    page,
  }) => {
    await submitNames(page);
    await submitEmojis(page);
    await submitFirstDate(page, "2026-12-01");
    await pressButton(page, "Skip and start spinning");

    await expect(getWheel(page)).toContainText("🦊🐧");
    await openTab(page, "couple");
    await expect(page.getByTestId("d-day")).toHaveText("D+100");
    await openFullCategoryList(page);
    await expect(page.getByTestId("category-active")).toHaveCount(32);
  });

  test("a name has 1 to 20 characters, and an emoji counts as one", async ({
    page,
  }) => {
    const nameInput = getControl(page, "textbox", "Your name");
    const partnerInput = getControl(page, "textbox", "Your partner's name");
    await nameInput.fill(`${"a".repeat(20)}😀`);
    await partnerInput.fill("   ");
    await pressButton(page, "Continue");
    await expect(page.getByRole("alert")).toHaveText([
      "Use at most 20 characters",
      "Enter a name",
    ]);

    await nameInput.fill(`${"a".repeat(19)}😀`);
    await partnerInput.fill("B");
    await expect(page.getByText("20/20")).toBeVisible();
    await pressButton(page, "Continue");
    await expect(
      getControl(page, "heading", "Pick an emoji each"),
    ).toBeVisible();
  });

  test("the emoji field takes a typed emoji sequence but no letter", async ({
    page,
  }) => {
    await submitNames(page);
    const emojiInput = getControl(page, "textbox", "Emoji for Ana");
    await emojiInput.press("x");
    await expect(page.getByRole("alert")).toHaveText("Choose one emoji");

    await page.keyboard.insertText("👩‍❤️‍👨");
    await expect(emojiInput).toHaveValue("👩‍❤️‍👨");
    await pressButton(page, "Continue");
    await expect(getControl(page, "progressbar", "Step 3 of 4")).toBeVisible();
  });

  test("the first date is required and cannot be in the future", async ({
    page,
  }) => {
    await submitNames(page);
    await submitEmojis(page);
    await getControl(page, "progressbar", "Step 3 of 4").waitFor();
    await pressButton(page, "Continue");
    await expect(page.getByRole("alert")).toHaveText("Choose a day");

    await pressRow(page, "First date:");
    await expect(page.getByRole("radio", { name: "March 10" })).toBeEnabled();
    await expect(page.getByRole("radio", { name: "March 11" })).toBeDisabled();
  });

  test("Back keeps each step's answer and asks before discarding them", async ({
    page,
  }) => {
    await submitNames(page);
    await submitEmojis(page);
    await submitFirstDate(page, "2007-06-15");
    await page.getByTestId("city-search").waitFor();

    await pressButton(page, "Back");
    await expect(page.getByText("June 15, 2007")).toBeVisible();
    await pressButton(page, "Back");
    await expect(getControl(page, "textbox", "Emoji for Ben")).toHaveValue(
      "🐧",
    );
    await pressButton(page, "Back");
    await pressButton(page, "Back");
    await pressButton(page, "Keep editing");
    await expect(getControl(page, "textbox", "Your name")).toHaveValue("Ana");

    await pressButton(page, "Back");
    await pressButton(page, "Discard");
    await pressButton(page, "Get started");
    await expect(getControl(page, "textbox", "Your name")).toBeEmpty();
  });

  test("choosing a city turns the weather filter on", async ({ page }) => {
    await submitNames(page);
    await submitEmojis(page);
    await submitFirstDate(page, "2027-03-10");
    await page.getByTestId("city-search").fill("berlin");
    await page.getByTestId("city-option").first().click();
    await pressButton(page, "Start spinning");

    await expect(page.getByText("Clear · 64°F · Berlin")).toBeVisible();
    await expect(getControl(page, "switch", "Weather")).toBeChecked();
  });
});

test.describe("with a stored profile", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/?sample=0");
    await page.getByTestId("spin").waitFor();
  });

  test("a lost onboarding flag does not restart the onboarding", async ({
    page,
  }) => {
    await page.evaluate(() => localStorage.clear());
    await page.goto("/");

    await openTab(page, "couple");
    await expect(page.getByTestId("d-day")).toHaveText("D+31");
  });

  test("a locked database shows an error screen whose retry opens it", async ({
    context,
    page,
  }) => {
    const secondPage = await context.newPage();
    await secondPage.goto("/");
    await expect(secondPage.getByText("Can't open your data")).toBeVisible();

    await page.close();
    // The browser releases the closed tab's file lock asynchronously.
    const retryButton = getControl(secondPage, "button", "Try again");
    const coupleTab = secondPage.getByTestId("tab-couple");
    await expect
      .poll(async () => {
        if (await retryButton.isVisible()) await retryButton.click();
        return coupleTab.isVisible();
      })
      .toBe(true);
    await coupleTab.click();
    await expect(secondPage.getByTestId("d-day")).toHaveText("D+31");
  });
});
