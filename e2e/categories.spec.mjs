import {
  getControl,
  getDialog,
  openTab,
  pressButton,
} from "./support/actions.mjs";
import {
  createCategory,
  getCategoryRow,
  openCategoryEditor,
  openFullCategoryList,
  renameCategory,
  toggleEnabled,
  toggleFavorite,
} from "./support/categories.mjs";
import { installClock } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { switchLanguage } from "./support/language.mjs";
import { getRecordCards, saveRecord } from "./support/records.mjs";
import {
  expectSegmentCount,
  getWheel,
  selectFilter,
  spinAgain,
  spinWheel,
} from "./support/roulette.mjs";

async function expectGroupCounts(page, countsByGroup) {
  for (const [group, count] of Object.entries(countsByGroup)) {
    await expect(
      page.getByTestId(`group-${group}`).getByText(/^\d+$/),
    ).toHaveText(String(count));
  }
}

/** A row learns its width from onLayout, which fires in a timer after a frame. */
function waitForLayoutEvents(page) {
  return page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 3; frameCount += 1) {
      await new Promise((resolve) =>
        new ResizeObserver(resolve).observe(document.body),
      );
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
}

async function swipeLeft(page, row) {
  await row.hover();
  await waitForLayoutEvents(page);
  const { x, y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => installClock(page));

test("the star and the toggle move a category between groups", async ({
  page,
}) => {
  await page.goto("/?sample=0&segments=3");
  await openTab(page, "categories");
  await expectGroupCounts(page, { favorites: 0, active: 3, disabled: 29 });

  await toggleFavorite(page, "Café");
  await expect(getCategoryRow(page, "favorites", "Café")).toBeVisible();
  await expectGroupCounts(page, { favorites: 1, active: 2, disabled: 29 });

  await toggleEnabled(page, "Café");
  await expect(getCategoryRow(page, "disabled", "Café")).toBeVisible();
  await expectGroupCounts(page, { favorites: 0, active: 2, disabled: 30 });

  await toggleEnabled(page, "Café");
  await expect(getCategoryRow(page, "favorites", "Café")).toBeVisible();
});

test("a swipe offers to blacklist a category, and then to undo it", async ({
  page,
}) => {
  await page.goto("/?sample=0");
  await openFullCategoryList(page);

  await swipeLeft(page, getCategoryRow(page, "active", "Café"));
  await pressButton(page, "Blacklist");
  await expectGroupCounts(page, { active: 31, blacklisted: 1 });

  await swipeLeft(page, getCategoryRow(page, "blacklisted", "Café"));
  await pressButton(page, "Unblacklist");
  await expectGroupCounts(page, { active: 32, blacklisted: 0 });
});

test("the editor requires a name of 1 to 30 characters, an emoji and a time", async ({
  page,
}) => {
  await page.goto("/?sample=0");
  await openTab(page, "categories");
  await pressButton(page, "New category");
  await getControl(page, "textbox", "Emoji").clear();
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name",
    "Choose one emoji",
    "Choose at least one time of day",
  ]);

  await getControl(page, "textbox", "Name").fill("a".repeat(31));
  await getControl(page, "radio", "🏺").click();
  await getControl(page, "checkbox", "Night").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Use at most 30 characters",
  ]);

  await getControl(page, "textbox", "Name").fill("a".repeat(30));
  await pressButton(page, "Save");
  await expectGroupCounts(page, { active: 33 });
});

test("a custom category is drawn only at its time of day", async ({ page }) => {
  await page.goto("/?sample=0&segments=1");
  await createCategory(page, {
    name: "Pottery class",
    setting: "Indoor",
    budget: "Low",
    time: "Afternoon",
  });
  await openTab(page, "roulette");

  await selectFilter(page, "Time of day", "Afternoon");
  await expectSegmentCount(page, 2);
  expect([await spinWheel(page), await spinAgain(page)]).toContain(
    "Pottery class",
  );
  await pressButton(page, "Close");

  await selectFilter(page, "Time of day", "Evening");
  await expectSegmentCount(page, 1);
  await expect(getWheel(page)).toContainText("Dinner out");
});

test("an edited built-in stays translated unless it was renamed", async ({
  page,
}) => {
  await page.goto("/?sample=0");
  await openCategoryEditor(page, "Cinema");
  await getControl(page, "radio", "🍕").click();
  await pressButton(page, "Save");
  await renameCategory(page, "Long walk", "Our river walk");

  await switchLanguage(page, "de");
  await openTab(page, "categories");
  await expect(getCategoryRow(page, "active", "Kino")).toContainText("🍕");
  await expect(getCategoryRow(page, "active", "Our river walk")).toBeVisible();
});

test("a built-in can be reset but not deleted", async ({ page }) => {
  await page.goto("/?sample=0");
  await openCategoryEditor(page, "Dinner out");
  await getControl(page, "textbox", "Name").fill("Barbecue");
  await getControl(page, "radio", "High").click();
  await getControl(page, "radio", "Outdoor").click();
  await getControl(page, "checkbox", "Night").click();
  await pressButton(page, "Save");
  await expect(getCategoryRow(page, "active", "Barbecue")).toContainText(
    "High budget · Outdoor · Evening · Night",
  );

  await openCategoryEditor(page, "Barbecue");
  await pressButton(page, "Reset to original");
  await expect(getControl(page, "button", "Delete")).toBeHidden();
  await pressButton(page, "Save");
  await expect(getCategoryRow(page, "active", "Dinner out")).toHaveText(
    /Medium budget · Indoor · Evening$/,
  );
});

test("deleting a custom category keeps its dates", async ({ page }) => {
  await page.goto("/?sample=0&segments=1");
  await createCategory(page, { name: "Pottery class", budget: "Free" });
  await openTab(page, "roulette");
  await selectFilter(page, "Budget", "Free");
  await spinWheel(page);
  await page.getByTestId("result-go").click();
  await saveRecord(page);

  await openCategoryEditor(page, "Pottery class");
  await pressButton(page, "Delete");
  await pressButton(getDialog(page), "Delete");
  await expectGroupCounts(page, { active: 1 });
  await openTab(page, "history");
  await expect(getRecordCards(page)).toContainText("Pottery class");
});
