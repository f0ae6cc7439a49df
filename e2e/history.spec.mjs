import {
  downloadFile,
  getControl,
  getDialog,
  openTab,
  pressButton,
  pressRow,
} from "./support/actions.mjs";
import { launchWithData } from "./support/backups.mjs";
import { installClock, returnToForeground } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  buildRecord,
  getRecordCards,
  openFirstRecord,
  relaunchToHistory,
  saveRecord,
  selectCategory,
} from "./support/records.mjs";

const MARKUP_TEXT = "%{count} $& '; -- 100% <b>bold</b>";

test("cards are listed newest first under month headings", async ({ page }) => {
  await launchWithData(page, {
    records: [
      buildRecord({ date: "2026-12-31", note: "Fireworks\nSecond line" }),
      buildRecord({ date: "2027-03-20", status: "planned" }),
      buildRecord({ date: "2027-03-01", categoryId: "builtin-hike" }),
    ],
  });

  const monthHeadings = page.getByRole("heading", { name: /\d{4}$/ });
  await expect(monthHeadings.or(getRecordCards(page))).toHaveText([
    "March 2027",
    /Sat, Mar 20PlannedCafé$/,
    /Mon, Mar 1DoneHike$/,
    "December 2026",
    /Thu, Dec 31DoneCaféFireworks$/,
  ]);
});

test("scrolling loads every page, also within one day", async ({ page }) => {
  const notes = Array.from({ length: 70 }, (_, index) => `Note ${index}`);
  await launchWithData(page, {
    records: notes.map((note) => buildRecord({ note })),
  });
  await getRecordCards(page).first().hover();

  const seenNotes = new Set();
  async function scrollAndCollectNotes() {
    const noteLines = getRecordCards(page).getByText(/^Note \d+$/);
    for (const note of await noteLines.allTextContents()) seenNotes.add(note);
    // Cells are recycled, so the lowest card is not the last one in the DOM.
    await getRecordCards(page).evaluateAll((cards) => {
      const getTop = (card) => card.getBoundingClientRect().top;
      cards.sort((first, second) => getTop(second) - getTop(first));
      cards[0].scrollIntoView({ block: "start" });
    });
    return seenNotes.size;
  }

  await expect
    .poll(scrollAndCollectNotes, { intervals: [50], timeout: 60_000 })
    .toBe(notes.length);
  expect(await getRecordCards(page).count()).toBeLessThan(notes.length);
});

test("status and category filters combine and can be reset", async ({
  page,
}) => {
  await launchWithData(page, {
    records: [
      buildRecord({ status: "done" }),
      buildRecord({ status: "skipped" }),
      buildRecord({ status: "skipped", categoryId: "builtin-hike" }),
    ],
  });

  await pressRow(page, "Status:");
  await getControl(getDialog(page), "radio", "Skipped").click();
  await expect(getRecordCards(page)).toHaveText([/Skipped/, /Skipped/]);
  await selectCategory(page, "Hike");
  await expect(getRecordCards(page)).toHaveText([/SkippedHike/]);
  await selectCategory(page, "Picnic");
  await expect(page.getByText("No dates match")).toBeVisible();
  await pressButton(page, "Reset filters");
  await expect(getRecordCards(page)).toHaveCount(3);
});

test("search ignores case and accents and treats symbols as text", async ({
  page,
}) => {
  await launchWithData(page, {
    records: [
      buildRecord({ note: "来年は東京タワーに行こう" }),
      buildRecord({ placeName: "Crêperie Zoë" }),
      buildRecord({ note: MARKUP_TEXT }),
      buildRecord({ categoryId: "builtin-hike", note: "1000 steps" }),
    ],
  });

  // Consecutive queries expect different cards, so a stale list cannot pass.
  for (const [query, expectedText] of [
    ["100%", MARKUP_TEXT],
    ["東京", "来年は東京タワーに行こう"],
    ["'; --", MARKUP_TEXT],
    ["CREPERIE zoe", "Crêperie Zoë"],
    ["%{count} $& <b>", MARKUP_TEXT],
    ["híke", "1000 steps"],
  ]) {
    await page.getByTestId("history-search").fill(query);
    await expect(getRecordCards(page), query).toHaveCount(1);
    await expect(getRecordCards(page), query).toContainText(expectedText);
  }
  await page.getByTestId("history-search").fill("_");
  await expect(page.getByText("No dates match")).toBeVisible();
  await expect(page.getByTestId("history-search")).toBeFocused();
});

test("an empty history leads to the wheel", async ({ page }) => {
  await installClock(page);
  await page.goto("/?sample=0");
  await openTab(page, "history");

  await expect(page.getByText("No dates yet — spin the wheel")).toBeVisible();
  await pressButton(page, "Go to the wheel");
  await expect(getControl(page, "button", "Spin")).toBeVisible();
});

test("the calendar lists a marked day and adds a date on a free one", async ({
  page,
}) => {
  const days = ["2027-03-02", "2027-03-02", "2027-03-05", "2027-02-14"];
  await launchWithData(page, {
    records: days.map((date) => buildRecord({ date })),
  });

  await pressButton(page, "Show calendar");
  await expect(getRecordCards(page)).toHaveCount(3);
  await getControl(page, "radio", "Tuesday, March 2, 2027, 2 dates").click();
  await expect(getRecordCards(page)).toHaveText([/Mar 2/, /Mar 2/]);

  await pressButton(page, "Next month");
  await getControl(page, "radio", "Saturday, April 3, 2027").click();
  await pressButton(page, "Add a date");
  await selectCategory(page, "Picnic");
  await saveRecord(page);
  await expect(getRecordCards(page)).toHaveText([/Apr 3PlannedPicnic/]);
  await expect(
    getControl(page, "radio", "Saturday, April 3, 2027, 1 date"),
  ).toBeChecked();
});

test("On this day shows a done date of an earlier year for one day", async ({
  page,
}) => {
  await launchWithData(page, {
    records: [
      buildRecord({ date: "2025-03-10", note: "First snow" }),
      buildRecord({ date: "2026-03-10", status: "skipped" }),
    ],
  });

  await expect(page.getByTestId("on-this-day")).toContainText("First snow");
  await expect(page.getByText("2 years ago")).toBeVisible();
  await returnToForeground(page, "2027-03-11T08:00:00+01:00");
  await expect(page.getByTestId("on-this-day")).toBeHidden();
});

test.describe("the morning after a planned date", () => {
  test.beforeEach(async ({ page }) => {
    await launchWithData(page, {
      records: [buildRecord({ date: "2027-03-10", status: "planned" })],
    });
    await expect(getRecordCards(page)).toContainText("Planned");
    await returnToForeground(page, "2027-03-11T08:00:00+01:00");
    await expect(getRecordCards(page)).toContainText("Done");
    await expect(page.getByText("How was it?")).toBeVisible();
  });

  test("a rating answers How was it?", async ({ page }) => {
    await getControl(page, "radio", "4 stars").click();

    await expect(page.getByText("How was it?")).toBeHidden();
    await openFirstRecord(page);
    await expect(getControl(page, "img", "4 stars")).toBeVisible();
  });

  test("We didn't go marks the date skipped", async ({ page }) => {
    await pressButton(page, "We didn't go");

    await expect(getRecordCards(page)).toContainText("Skipped");
    await expect(page.getByText("How was it?")).toBeHidden();
  });

  test("the question outlasts an unused editor until it is dismissed", async ({
    page,
  }) => {
    await pressButton(page, "Add photos");
    await expect(page.getByTestId("photos-add-several")).toBeInViewport();
    await pressButton(page, "Back");
    await pressButton(page, "Dismiss");

    await expect(page.getByText("How was it?")).toBeHidden();
    await expect(getRecordCards(page)).toContainText("Done");
  });
});

test.describe("the backup prompt", () => {
  test("appears at the 20th date and ends with an export", async ({ page }) => {
    await installClock(page);
    await page.goto("/?sample=19");
    await openTab(page, "history");
    await getRecordCards(page).first().waitFor();
    await expect(page.getByText("Time for a backup?")).toBeHidden();

    await pressButton(page, "+ Add");
    await selectCategory(page, "Picnic");
    await saveRecord(page);
    await expect(page.getByText("Time for a backup?")).toBeVisible();
    await downloadFile(page, getControl(page, "button", "Export backup"));
    await expect(page.getByText("Time for a backup?")).toBeHidden();
  });

  test("stays dismissed after a restart", async ({ page }) => {
    await installClock(page);
    await page.goto("/?sample=20");
    await openTab(page, "history");
    await pressButton(page, "Dismiss");
    await expect(page.getByText("Time for a backup?")).toBeHidden();

    await relaunchToHistory(page);
    await getRecordCards(page).first().waitFor();
    await expect(page.getByText("Time for a backup?")).toBeHidden();
  });

  test("does not count the dates of a restored backup", async ({ page }) => {
    await launchWithData(page, {
      records: Array.from({ length: 20 }, () => buildRecord()),
    });

    await getRecordCards(page).first().waitFor();
    await expect(page.getByText("Time for a backup?")).toBeHidden();
  });
});
