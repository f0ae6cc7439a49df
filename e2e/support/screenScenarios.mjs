// Each scenario opens a group of screens, sheets and states in any language, and
// awaits inspectScreen(name) on each. `text` is the language's message catalog.
import { readFile } from "node:fs/promises";
import {
  downloadFile,
  getControl,
  getDialog,
  importBackup,
  openSettings,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "./actions.mjs";

const LONG_NAMES = ["Maximiliane-Josefine", "Wolfgang Bartholomew"];
const LONG_TITLE =
  "The evening we missed the last train and walked all the way";

export async function loadMessages(language) {
  const url = new URL(
    `../../apps/mobile/src/i18n/messages/${language}.json`,
    import.meta.url,
  );
  return JSON.parse(await readFile(url, "utf8"));
}

async function inspectDialog(
  { page, inspectScreen, text },
  name,
  closeLabel = text.common.close,
) {
  await getControl(getDialog(page), "button", closeLabel).waitFor();
  await inspectScreen(name);
  await pressButton(getDialog(page), closeLabel);
}

async function visitOnboardingScreens({ page, text, inspectScreen }) {
  await page.goto("/");
  await page.getByText(text.welcome.tagline).waitFor();
  await inspectScreen("welcome");
  await pressButton(page, text.welcome.start);
  await getControl(page, "textbox", text.profile.nameA).fill(LONG_NAMES[0]);
  await pressButton(page, text.onboarding.continue);
  await inspectScreen("setup-names");
  await getControl(page, "textbox", text.profile.nameB).fill(LONG_NAMES[1]);
  await pressButton(page, text.onboarding.continue);
  await inspectScreen("setup-emojis");
  await pressButton(page, text.onboarding.continue);
  await pressRow(page, text.profile.firstDate);
  await getDialog(page).waitFor();
  await inspectScreen("date-sheet");
  await selectCalendarDay(page, "2016-09-24");
  await pressButton(page, text.onboarding.continue);
  await page.getByTestId("city-search").fill("san");
  await page.getByTestId("city-option").first().waitFor();
  await inspectScreen("setup-city");
  await pressButton(page, text.onboarding.skipCity);
  for (const tab of ["roulette", "history", "stats", "couple"]) {
    await openTab(page, tab);
    await inspectScreen(`${tab}-empty`);
  }
}

async function visitRouletteScreens(scenario) {
  const { page, text, inspectScreen } = scenario;
  await page.goto("/?sample=60&weather=61,12.3,1");
  await page.getByText(text.weather.outdoorExcluded).waitFor();
  await inspectScreen("roulette");
  await pressRow(page, text.filters.time);
  await inspectDialog(scenario, "time-sheet");
  await page.getByTestId("spin").click();
  await getDialog(page).waitFor();
  await inspectScreen("result");
  await pressButton(page, text.result.never);
  await inspectDialog(scenario, "never-suggest", text.common.cancel);
  await page.getByTestId("result-go").click();
  await page.getByTestId("record-save").waitFor();
  await inspectScreen("record-editor");
  await page.getByTestId("record-save").click();
  await page.getByTestId("spin").waitFor();
  await inspectScreen("roulette-upcoming");
}

async function visitHistoryScreens(scenario) {
  const { page, text, inspectScreen } = scenario;
  await page.goto("/?sample=60&photos");
  await openTab(page, "stats");
  await page.getByTestId("dates-total").waitFor();
  await inspectScreen("stats");
  await getControl(page, "button", text.stats.untried).scrollIntoViewIfNeeded();
  await inspectScreen("stats-rankings");
  await pressButton(page, text.stats.untried);
  await inspectDialog(scenario, "untried-sheet");
  await openTab(page, "history");
  await page.getByTestId("record-card").first().waitFor();
  await inspectScreen("history");
  await page.getByTestId("record-card").first().click();
  await page.getByTestId("record-edit").waitFor();
  await inspectScreen("record-detail");
  await page.getByTestId("gallery-photo").first().click();
  await inspectDialog(scenario, "photo-viewer");
  await getControl(page, "radio", text.status.planned).click();
  await page.getByTestId("record-edit").click();
  await getControl(page, "textbox", text.record.place).fill(LONG_TITLE);
  await inspectScreen("record-photos");
  await pressButton(page, text.common.back);
  await inspectDialog(scenario, "discard", text.discard.cancel);
  await page.reload();
  await openTab(page, "history");
  await page.getByText(text.feedback.title).waitFor();
  await inspectScreen("history-prompts");
  await pressButton(page, text.history.showCalendar);
  await inspectScreen("history-calendar");
}

async function visitCategoriesScreens({ page, text, inspectScreen }) {
  await page.goto("/?sample=0&segments=1");
  await openTab(page, "categories");
  await page.getByTestId("category-active").getByRole("checkbox").click();
  const favorite = page.getByTestId("category-favorites");
  await favorite.waitFor();
  await inspectScreen("categories");
  await favorite.getByRole("button").click();
  await getControl(page, "textbox", text.category.name).waitFor();
  await inspectScreen("category-editor");
  await getControl(page, "switch", text.category.enabled).click();
  await inspectScreen("category-actions");
  await pressButton(page, text.common.save);
  await openTab(page, "roulette");
  await inspectScreen("roulette-no-candidates");
}

async function visitCoupleScreens({ page, text, inspectScreen }) {
  await page.goto("/?sample=60&notifications=denied");
  await openTab(page, "couple");
  await pressRow(page, text.anniversary.add);
  await getControl(page, "textbox", text.anniversary.title).fill(LONG_TITLE);
  await pressRow(page, text.fields.datePlaceholder);
  await selectCalendarDay(page, "2019-11-23");
  await inspectScreen("anniversary-editor");
  await pressButton(page, text.common.save);
  await page.getByTestId("anniversary-row").scrollIntoViewIfNeeded();
  await inspectScreen("couple-anniversaries");
  await page.getByRole("switch").scrollIntoViewIfNeeded();
  await inspectScreen("couple-milestones");
}

async function visitSettingsScreens(scenario) {
  const { page, text, inspectScreen } = scenario;
  await page.goto("/?sample=3");
  await openSettings(page);
  await page.getByRole("switch", { name: text.reminders.weekly }).click();
  await inspectScreen("settings");
  await page.getByTestId("open-reminder-time").click();
  await inspectDialog(scenario, "reminder-time-sheet");
  await page.getByTestId("open-language").click();
  await inspectDialog(scenario, "language-sheet");
  for (const screen of ["city", "about", "erase"]) {
    await page.getByText(text[screen].title, { exact: true }).click();
    await getControl(page, "heading", text[screen].title).waitFor();
    await inspectScreen(screen);
    await pressButton(page, text.common.back);
  }

  const path = await downloadFile(page, page.getByTestId("export-backup"));
  await inspectScreen("settings-data");
  const backup = JSON.parse(await readFile(path, "utf8"));
  backup.records = [{ ...backup.records[0], note: LONG_TITLE }];
  await importBackup(page, JSON.stringify(backup));
  await page.getByTestId("import-merge").waitFor();
  await inspectScreen("import-preview");
  await page.getByRole("radio").last().click();
  await inspectScreen("import-conflict");
  await pressButton(page, text.common.back);
  backup.records[0].date = "2026-02-30";
  await importBackup(page, JSON.stringify(backup));
  await page.getByText(text.import.invalidTitle).waitFor();
  await inspectScreen("import-invalid");
  await pressButton(page, text.common.back);

  await page.getByRole("switch", { name: text.lock.title }).click();
  await page
    .getByRole("switch", { name: text.lock.title, checked: true })
    .waitFor();
  await page.goto("/?lock=fail");
  await page.getByText(text.lock.locked).waitFor();
  await inspectScreen("lock");
}

export const SCREEN_SCENARIOS = {
  onboarding: visitOnboardingScreens,
  roulette: visitRouletteScreens,
  history: visitHistoryScreens,
  categories: visitCategoriesScreens,
  couple: visitCoupleScreens,
  settings: visitSettingsScreens,
};
