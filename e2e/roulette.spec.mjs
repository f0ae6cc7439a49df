import { getControl, openTab, pressButton } from "./support/actions.mjs";
import {
  getCategoryRow,
  openCategoryEditor,
  openFullCategoryList,
  toggleEnabled,
} from "./support/categories.mjs";
import { installClock } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { getRecordCards, relaunchToHistory } from "./support/records.mjs";
import {
  expectSegmentCount,
  finishSpin,
  getResultCard,
  getWheel,
  selectFilter,
  spinRepeatedly,
  spinWheel,
} from "./support/roulette.mjs";
import {
  forceFirstCandidate,
  getEmojiAtPointer,
  recordWheelTransforms,
} from "./support/wheel.mjs";

/** Both taps arrive before the next render can disable the control. */
function tapTwice(control) {
  return control.evaluate((element) => {
    element.click();
    element.click();
  });
}

async function expectNothingEligible(page, cause) {
  await expect(
    page.getByText("No categories match your filters"),
  ).toBeVisible();
  await expect(page.getByText(cause)).toBeVisible();
  await expect(page.getByTestId("spin")).toBeDisabled();
}

test.beforeEach(({ page }) => installClock(page, "2027-03-10T18:00:00+01:00"));

test("Spin animates the wheel and shows an enabled category", async ({
  page,
}) => {
  await page.goto("/?sample=0");
  const transforms = await recordWheelTransforms(page);
  await page.getByTestId("spin").click();
  const name = await page.getByTestId("result-name").textContent();

  expect(await transforms.evaluate((set) => set.size)).toBeGreaterThan(2);
  await pressButton(page, "Close");
  await openFullCategoryList(page);
  await expect(getCategoryRow(page, "active", name)).toBeVisible();
});

test("the pointer stops in the segment that the card names", async ({
  page,
}) => {
  await page.goto("/?sample=0&segments=32");
  await spinRepeatedly(page, 5, async () => {
    await expect(getResultCard(page)).toContainText(
      await getEmojiAtPointer(page),
    );
  });
});

test("with reduced motion the wheel moves to the result in one step", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/?sample=0");
  const transforms = await recordWheelTransforms(page);
  await page.getByTestId("spin").click();
  await getResultCard(page).waitFor();

  expect(await transforms.evaluate((set) => set.size)).toBe(2);
  await expect(getResultCard(page)).toContainText(
    await getEmojiAtPointer(page),
  );
});

test("a Free budget draws only free categories in 20 spins", async ({
  page,
}) => {
  await page.goto("/?sample=0");
  await selectFilter(page, "Budget", "Free");
  await spinRepeatedly(page, 20, () =>
    expect(
      getResultCard(page).getByText("Free", { exact: true }),
    ).toBeVisible(),
  );
});

test("Never suggest blacklists the category after a confirmation", async ({
  page,
}) => {
  await page.goto("/?sample=0&segments=2");
  const blacklistedName = await spinWheel(page);
  await pressButton(page, "Never suggest");
  await pressButton(
    page.getByLabel(`Never suggest “${blacklistedName}”?`),
    "Never suggest",
  );

  await expectSegmentCount(page, 1);
  await spinRepeatedly(page, 3, (name) =>
    expect(name).not.toBe(blacklistedName),
  );
  await pressButton(page, "Close");
  await openFullCategoryList(page);
  await expect(
    getCategoryRow(page, "blacklisted", blacklistedName),
  ).toBeVisible();
});

test("a double tap on Spin draws once", async ({ page }) => {
  // Two categories alternate, so a second draw would repeat the first result.
  await page.goto("/?sample=0&segments=2");
  const firstName = await spinWheel(page);
  await pressButton(page, "Close");

  await tapTwice(page.getByTestId("spin"));
  expect(await finishSpin(page)).not.toBe(firstName);
});

test("no filter sheet can open during a spin", async ({ page }) => {
  await page.goto("/?sample=0");
  await getWheel(page).waitFor();
  await page.clock.pauseAt("2027-03-10T18:30:00+01:00");
  await page.getByTestId("spin").click();

  await expect(page.getByRole("button", { name: "Budget" })).toBeDisabled();
  await expect(
    page.getByRole("button", { name: "Time of day" }),
  ).toBeDisabled();
});

test.describe("in Seoul, where the day differs from UTC's", () => {
  test.use({ timezoneId: "Asia/Seoul" });

  test("a double tap on Let's go stores one planned date for today", async ({
    page,
  }) => {
    await page.clock.setSystemTime("2027-03-14T08:00:00+09:00");
    await page.goto("/?sample=0");
    const name = await spinWheel(page);
    await tapTwice(page.getByTestId("result-go"));
    await page.getByTestId("record-save").waitFor();

    await relaunchToHistory(page);
    await expect(getRecordCards(page)).toHaveText([
      new RegExp(`Sun, Mar 14.*Planned.*${name}`),
    ]);
  });
});

test("the filters survive a restart", async ({ page }) => {
  await page.goto("/?sample=0");
  await selectFilter(page, "Budget", "Low");
  await selectFilter(page, "Time of day", "Night");
  await getControl(page, "switch", "Weather").click();
  await expect(getControl(page, "switch", "Weather")).not.toBeChecked();

  await page.reload();
  await expect(getControl(page, "button", "Budget: Low")).toBeVisible();
  await expect(getControl(page, "button", "Time of day: Night")).toBeVisible();
  await expect(getControl(page, "switch", "Weather")).not.toBeChecked();
});

test("the previous result is not repeated after a restart", async ({
  page,
}) => {
  await page.goto("/?sample=0&segments=2");
  await forceFirstCandidate(page);
  expect(await spinWheel(page)).toBe("Dinner out");

  await page.reload();
  await forceFirstCandidate(page);
  expect(await spinWheel(page)).toBe("Long walk");
});

test("the fullest screen fits 360×640 without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.setSystemTime("2027-03-11T14:00:00+01:00");
  await page.goto("/?sample=0&weather=95,12,3");
  await selectFilter(page, "Budget", "Medium");

  for (const element of [
    getControl(page, "heading", "What shall we do?"),
    getWheel(page),
    page.getByText("Bad weather"),
    getControl(page, "button", "Time of day: Auto · Afternoon"),
    getControl(page, "switch", "Weather"),
    page.getByTestId("spin"),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});

test.describe("with nothing eligible", () => {
  test("disabled categories are named as the cause, with a link", async ({
    page,
  }) => {
    await page.goto("/?sample=0&segments=1");
    await openTab(page, "categories");
    await toggleEnabled(page, "Dinner out");
    await openTab(page, "roulette");

    await expectNothingEligible(page, "Every category is switched off");
    await pressButton(page, "Open Categories");
    await expect(getControl(page, "heading", "Categories")).toBeVisible();
  });

  test("the time of day is named as the cause", async ({ page }) => {
    await page.goto("/?sample=0&segments=1");
    await openCategoryEditor(page, "Dinner out");
    await getControl(page, "checkbox", "Evening").click();
    await pressButton(page, "Save");
    await openTab(page, "roulette");

    await expectNothingEligible(page, "fits this time of day");
  });

  for (const [filter, options, cause] of [
    ["budget", "segments=1", "costs more than your budget"],
    ["weather", "segments=2&weather=61,12,1", "the weather is bad"],
  ]) {
    test(`the ${filter} is named as the cause until Reset filters`, async ({
      page,
    }) => {
      await page.goto(`/?sample=0&${options}`);
      await selectFilter(page, "Budget", "Free");
      await expectNothingEligible(page, cause);

      await pressButton(page, "Reset filters");
      await expect(page.getByTestId("spin")).toBeEnabled();
      await expect(getControl(page, "switch", "Weather")).not.toBeChecked();
    });
  }
});
