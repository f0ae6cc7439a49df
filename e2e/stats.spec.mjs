import {
  getControl,
  getDialog,
  openTab,
  pressButton,
  pressRow,
} from "./support/actions.mjs";
import { launchWithData } from "./support/backups.mjs";
import { returnToForeground } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  expectImageWidths,
  getGalleryPhotos,
  getPhotoTiles,
  pickPhotos,
} from "./support/photos.mjs";
import {
  buildProfile,
  buildRecord,
  editFirstRecord,
  getNoteField,
  getRecordCards,
  getVisibleText,
  openFirstRecord,
  saveRecord,
  selectCategory,
  selectDate,
} from "./support/records.mjs";
import { spinWheel } from "./support/roulette.mjs";

// At `localTime` the zone's calendar day differs from the UTC day.
const TIME_ZONES = [
  { timezoneId: "Europe/Berlin", localTime: "00:30:00+01:00" },
  { timezoneId: "Asia/Seoul", localTime: "08:00:00+09:00" },
  { timezoneId: "America/Sao_Paulo", localTime: "23:00:00-03:00" },
];

function buildDoneRecords(days) {
  return days.map((date) => buildRecord({ date }));
}

async function expectFigures(page, figuresByTestId) {
  for (const [testId, figure] of Object.entries(figuresByTestId)) {
    await expect(page.getByTestId(testId)).toHaveText(String(figure));
  }
}

test("a planned date completed with two photos and a note counts once", async ({
  page,
}) => {
  await launchWithData(page, {
    records: [buildRecord({ date: "2027-03-10", status: "planned" })],
  });

  await editFirstRecord(page);
  await pickPhotos(page, [101, 102]);
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await getNoteField(page).fill("Best cake in town");
  await getControl(page, "radio", "Done").click();
  await saveRecord(page);

  await expectImageWidths(getGalleryPhotos(page), [101, 102]);
  await expect(getVisibleText(page, "Best cake in town")).toBeVisible();
  await pressButton(page, "Back");
  await openTab(page, "stats");
  await expectFigures(page, { "dates-total": 1, "streak-current": 1 });
});

for (const { timezoneId, localTime } of TIME_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("dates in the last three weeks after a gap are a streak of 3", async ({
      page,
    }) => {
      // A Sunday, a day of week 53 and today, a Monday, follow the gap.
      const days = ["2026-12-13", "2026-12-27", "2027-01-01", "2027-01-04"];
      await launchWithData(
        page,
        {
          profile: buildProfile({ firstDate: "2026-12-11" }),
          records: buildDoneRecords(days),
        },
        { instant: `2027-01-04T${localTime}` },
      );

      await openTab(page, "stats");
      await expectFigures(page, {
        "days-together": 25,
        "streak-current": 3,
        "streak-best": 3,
      });
      await expect(page.getByLabel("January 2027: 2 dates")).toBeVisible();
    });

    test("records keep their calendar day", async ({ page }) => {
      await launchWithData(
        page,
        {
          records: [
            // Saved in Berlin just after midnight.
            buildRecord({
              date: "2027-01-01",
              createdAt: "2026-12-31T23:30:00.000Z",
            }),
          ],
        },
        { instant: `2027-03-14T${localTime}` },
      );

      await pressButton(page, "+ Add");
      await selectCategory(page, "Picnic");
      await selectDate(page, "2027-02-01");
      await saveRecord(page);
      await openTab(page, "roulette");
      await spinWheel(page);
      await page.getByTestId("result-go").click();
      await pressButton(page, "Back");

      await openTab(page, "history");
      await expect(getRecordCards(page)).toHaveCount(3);
      for (const hasText of [
        "Sun, Mar 14Planned",
        "Mon, Feb 1Done",
        "Fri, Jan 1Done",
      ]) {
        await expect(getRecordCards(page).filter({ hasText })).toBeVisible();
      }
    });
  });
}

test("a streak across a clock change lasts until a whole week has no date", async ({
  page,
}) => {
  await launchWithData(
    page,
    { records: buildDoneRecords(["2025-10-26", "2025-10-27"]) },
    { instant: "2025-11-09T23:00:00+01:00" },
  );
  await openTab(page, "stats");
  await expectFigures(page, { "streak-current": 2, "streak-best": 2 });
  await expect(page.getByText("This week still needs a date.")).toBeVisible();

  await returnToForeground(page, "2025-11-10T00:10:00+01:00");

  await expectFigures(page, { "streak-current": 0, "streak-best": 2 });
  await expect(page.getByText("This week still needs a date.")).toBeHidden();
});

test("skipping the only done date leaves zeros and the days together", async ({
  page,
}) => {
  await launchWithData(
    page,
    {
      // The first date is on a 23-hour day.
      profile: buildProfile({ firstDate: "2027-03-28" }),
      records: buildDoneRecords(["2027-03-28"]),
    },
    { instant: "2027-03-29T00:10:00+02:00" },
  );
  await openTab(page, "stats");
  await expectFigures(page, { "dates-total": 1 });

  await openTab(page, "history");
  await openFirstRecord(page);
  await getControl(page, "radio", "Skipped").click();
  await pressButton(page, "Back");

  await openTab(page, "stats");
  await expect(page.getByText("Complete a date to see stats")).toBeVisible();
  await expectFigures(page, {
    "days-together": 2,
    "dates-total": 0,
    "streak-current": 0,
    "streak-best": 0,
  });
});

test("the top five places group the spellings of one place", async ({
  page,
}) => {
  const spellings = [" Café Luna", "CAFÉ LUNA", "Cafe\u0301 Luna"];
  const placeNames = ["Zoo", "Pier", "Park", "Lake", "Home", ...spellings];
  await launchWithData(page, {
    records: [
      ...placeNames.map((placeName, index) =>
        buildRecord({ placeName, date: `2027-02-2${8 - index}` }),
      ),
      buildRecord({ placeName: "Home", status: "skipped" }),
    ],
  });

  await openTab(page, "stats");
  await expect(page.getByTestId("top-place")).toHaveText([
    "Café Luna3",
    "Zoo1",
    "Pier1",
    "Park1",
    "Lake1",
  ]);
});

test("the chart labels the last twelve months, empty ones included", async ({
  page,
}) => {
  const days = ["2026-03-31", "2026-04-01", "2027-03-01", "2027-03-02"];
  await launchWithData(page, { records: buildDoneRecords(days) });

  await openTab(page, "stats");
  const bars = page.getByRole("img", { name: /: \d+ dates?$/ });
  await expect(bars).toHaveCount(12);
  await expect(bars.first()).toHaveAccessibleName("April 2026: 1 date");
  await expect(bars.nth(1)).toHaveAccessibleName("May 2026: 0 dates");
  await expect(bars.last()).toHaveAccessibleName("March 2027: 2 dates");
});

test("an untried category opens a planned date", async ({ page }) => {
  await launchWithData(page, { records: [buildRecord()] });
  await openTab(page, "stats");
  await expect(page.getByText("Tried 1 of 32")).toBeVisible();

  await pressButton(page, "Still to try");
  await pressRow(getDialog(page), "Picnic");

  await expect(getControl(page, "button", "Category: 🧺 Picnic")).toBeVisible();
  await expect(getControl(page, "radio", "Planned")).toBeChecked();
});

test("a blacklisted category is not left to try", async ({ page }) => {
  await launchWithData(page, { records: [buildRecord()] });
  await openTab(page, "categories");
  await pressRow(page, "Picnic");
  await page.getByRole("switch", { name: "Blacklist" }).click();
  await pressButton(page, "Save");

  await openTab(page, "stats");

  await expect(page.getByText("Tried 1 of 31")).toBeVisible();
});
