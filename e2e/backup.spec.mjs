import {
  chooseFiles,
  getControl,
  openSettings,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "./support/actions.mjs";
import { expectReminders } from "./support/anniversaries.mjs";
import {
  buildBackup,
  commitImport,
  eraseAllData,
  exportBackup,
  launchWithData,
  previewBackup,
  restoreBackup,
} from "./support/backups.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  buildPhotos,
  expectStoredPhotoCount,
  listStoredFiles,
} from "./support/photos.mjs";
import {
  buildAnniversary,
  buildCategory,
  buildProfile,
  buildRecord,
  getRecordCards,
} from "./support/records.mjs";

const LATER_INSTANT = "2027-01-05T12:00:00.000Z";

/** Launches with data in every part of a backup, and returns that data. */
async function launchWithFullData(page) {
  const category = buildCategory({ favorite: true });
  const records = [
    buildRecord({
      placeName: "Café Luna",
      note: '東京 👩‍❤️‍👨 "quoted" \\ $& <b>\nSecond line',
      rating: 4,
      source: "spin",
      ideaKey: "cafe.idea2",
    }),
    buildRecord({
      categoryId: category.id,
      categoryNameSnapshot: category.name,
      date: "2027-04-01",
      status: "planned",
    }),
  ];
  const contents = {
    profile: buildProfile(),
    settings: {
      language: "en",
      city: { name: "Lisbon", lat: 38.72, lon: -9.13 },
      weeklyReminderOn: true,
      weeklyWeekday: 2,
      weeklyTime: "19:30",
      milestoneRemindersOn: false,
    },
    categories: [category],
    anniversaries: [buildAnniversary({ notificationId: undefined })],
    records,
    photos: await buildPhotos(page, records[0].id, [101, 102]),
  };
  await launchWithData(page, contents);
  await openSettings(page);
  return contents;
}

async function completeOnboarding(page) {
  await pressButton(page, "Get started");
  await getControl(page, "textbox", "Your name").fill("Ana");
  await getControl(page, "textbox", "Your partner's name").fill("Ben");
  await pressButton(page, "Continue");
  await page.getByText("Pick an emoji each").waitFor();
  await pressButton(page, "Continue");
  await pressRow(page, "First date:");
  await selectCalendarDay(page, "2026-12-01");
  await pressButton(page, "Continue");
  await pressButton(page, "Skip and start spinning");
}

function expectSameData(backup, expectedBackup) {
  expect(backup).toEqual({ ...expectedBackup, exportedAt: expect.any(String) });
}

test("export, erase and import give back every field and photo byte", async ({
  page,
}) => {
  const { categories, records, ...otherParts } = await launchWithFullData(page);

  const backup = await exportBackup(page);
  expect(backup).toEqual(expect.objectContaining(otherParts));
  expect(new Set(backup.records)).toEqual(new Set(records));
  expect(backup.categories).toContainEqual(categories[0]);
  await expect(page.getByText("Last export: Mar 10, 2027")).toBeVisible();

  await eraseAllData(page);
  await restoreBackup(page, backup);
  await openSettings(page);
  expectSameData(await exportBackup(page), backup);
});

test("a merge keeps the version chosen for each conflict", async ({ page }) => {
  const [first, second, localOnly] = ["First", "Second", "Third"].map((name) =>
    buildRecord({ note: `${name} here` }),
  );
  await launchWithData(page, { records: [first, second, localOnly] });
  await openSettings(page);

  await previewBackup(page, {
    profile: buildProfile({ nameA: "Jun", nameB: "Mia" }),
    records: [
      { ...first, note: "First there", updatedAt: LATER_INSTANT },
      { ...second, note: "Second there", updatedAt: LATER_INSTANT },
      buildRecord({ note: "Fourth there" }),
    ],
  });
  await expect(getControl(page, "heading", "Jun & Mia")).toBeVisible();
  await expect(page.getByText("2 dates differ")).toBeVisible();
  await expect(page.getByRole("radio", { name: "First there" })).toBeChecked();
  await page.getByRole("radio", { name: "Second here" }).click();
  await commitImport(page, "merge");

  await expect(getRecordCards(page)).toHaveCount(4);
  await openSettings(page);
  const { profile, records } = await exportBackup(page);
  expect(profile.nameA).toBe("Mia");
  expect(new Set(records.map(({ note }) => note))).toEqual(
    new Set(["First there", "Second here", "Third here", "Fourth there"]),
  );
});

test("merging twice equals merging once", async ({ page }) => {
  await launchWithFullData(page);
  const record = buildRecord();
  const partnerContents = {
    categories: [buildCategory({ name: "Climbing" })],
    anniversaries: [buildAnniversary({ title: "Moved in" })],
    records: [record],
    photos: await buildPhotos(page, record.id, [103]),
  };
  async function mergeAndExport(expectedSummary) {
    await previewBackup(page, partnerContents);
    await expect(page.getByText(expectedSummary)).toBeVisible();
    await commitImport(page, "merge");
    await openSettings(page);
    return exportBackup(page);
  }

  const mergedOnce = await mergeAndExport("Adds 1 new date.");
  const mergedTwice = await mergeAndExport("No new dates.");

  expectSameData(mergedTwice, mergedOnce);
  await expectStoredPhotoCount(page, 3);
});

test("Replace counts the dates that it deletes", async ({ page }) => {
  const { records } = await launchWithFullData(page);

  await previewBackup(page, { records: [records[1]] });
  await expect(page.getByTestId("import-replace")).toHaveText(
    "Replace and lose 1 date",
  );
  await commitImport(page, "replace");

  await expect(getRecordCards(page)).toHaveText([/Pottery class/]);
  await expectStoredPhotoCount(page, 0);
});

test("Replace counts a date whose newer note and photos it deletes", async ({
  page,
}) => {
  const oldRecord = buildRecord();
  await launchWithData(page, {
    records: [{ ...oldRecord, note: "Added later", updatedAt: LATER_INSTANT }],
    photos: await buildPhotos(page, oldRecord.id, [101]),
  });
  await openSettings(page);

  await previewBackup(page, { records: [oldRecord] });

  await expect(page.getByTestId("import-replace")).toHaveText(
    "Replace and lose 1 date",
  );
});

test("a bad file changes nothing, and another can be chosen", async ({
  page,
}) => {
  await launchWithFullData(page);
  const originalData = await exportBackup(page);
  const record = buildRecord();
  const photos = await buildPhotos(page, record.id, [103, 104]);

  await previewBackup(page, {
    records: [record],
    photos: [photos[0], { ...photos[1], data: "not base64" }],
  });
  await expect(page.getByText("Backup file is not valid")).toBeVisible();
  await expect(page.getByText("A photo in it is damaged.")).toBeVisible();

  await chooseFiles(page, getControl(page, "button", "Choose another file"), {
    name: "backup.json",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(
      JSON.stringify(buildBackup({ records: [record], photos })),
    ),
  });
  await expect(page.getByText("Exported on January 7, 2027")).toBeVisible();
  await expect(page.getByText("2 photos")).toBeVisible();
  await pressButton(page, "Back");

  await expectStoredPhotoCount(page, 2);
  expectSameData(await exportBackup(page), originalData);
});

test("erasing leaves nothing for the next couple who onboards", async ({
  page,
}) => {
  await launchWithFullData(page);
  await exportBackup(page);
  await expectReminders(page, [
    { weekday: 2 },
    { title: "In 3 days: First kiss" },
  ]);

  await eraseAllData(page);
  expect(await listStoredFiles(page)).toEqual([]);
  await expectReminders(page, []);

  await completeOnboarding(page);
  await openTab(page, "history");
  await expect(page.getByText("No dates yet — spin the wheel")).toBeVisible();
  await openSettings(page);
  await expect(page.getByText("Never exported")).toBeVisible();
  const backup = await exportBackup(page);
  expect(backup.categories).toHaveLength(32);
  expect(backup).toMatchObject({
    settings: { city: null, weeklyReminderOn: false, weeklyTime: "18:00" },
    anniversaries: [],
    records: [],
    photos: [],
  });
});
