import {
  getControl,
  getDialog,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "../actions.mjs";
import { LONG_NAMES } from "./shared.mjs";

export async function visitOnboardingScreens({ page, text, inspectScreen }) {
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
