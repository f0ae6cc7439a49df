import { openSettings, openTab } from "./support/actions.mjs";
import { getCategoryRow } from "./support/categories.mjs";
import { installClock } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { switchLanguage } from "./support/language.mjs";

const KOREAN_TAB_LABELS = ["룰렛", "기록", "통계", "우리", "카테고리"];

test.beforeEach(async ({ page }) => {
  await installClock(page, "2027-03-10T18:00:00+01:00");
  // The sample couple's first date is 30 days earlier, 2027-02-08.
  await page.goto("/?sample=0");
});

for (const [locale, languageName, expectedText] of [
  ["pt-PT", "Portuguese", "desde 8 de fevereiro de 2027"],
  ["zh-TW", "Chinese", "始于2027年2月8日"],
  ["it-IT", "English", "since February 8, 2027"],
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test(`texts and dates are in ${languageName}`, async ({ page }) => {
      await openTab(page, "couple");
      await expect(page.getByText(expectedText)).toBeVisible();
    });
  });
}

test("Korean applies at once and is kept after a restart", async ({ page }) => {
  await switchLanguage(page, "ko");

  await expect(page.getByRole("tab")).toHaveText(KOREAN_TAB_LABELS);
  await expect(page.getByText("2027년 2월 8일")).toBeVisible();
  await openTab(page, "categories");
  await expect(getCategoryRow(page, "active", "영화관")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("tab")).toHaveText(KOREAN_TAB_LABELS);
});

test.describe("on a small phone in the last language", () => {
  test.use({ locale: "vi-VN", viewport: { width: 320, height: 568 } });

  test("the language sheet opens at the selected option", async ({ page }) => {
    await page.goto("/?sample=0");
    await openSettings(page);

    await page.getByTestId("open-language").click();

    await expect(page.getByRole("radio", { checked: true })).toBeInViewport({
      ratio: 1,
    });
  });
});
