import {
  getControl,
  openSettings,
  pressButton,
  pressRow,
} from "../actions.mjs";
import { inspectDialog } from "./shared.mjs";

export async function visitSettingsScreens(scenario) {
  const { page, text, inspectScreen } = scenario;
  await page.goto("/?sample=3");
  await openSettings(page);
  await page.getByRole("switch", { name: text.reminders.weekly }).click();
  await inspectScreen("settings");
  await page.getByTestId("open-reminder-time").click();
  await inspectDialog(scenario, "reminder-time-sheet");
  await pressRow(page, text.reminders.weekday);
  await inspectDialog(scenario, "weekday-sheet");
  await page.getByTestId("open-language").click();
  await inspectDialog(scenario, "language-sheet");
  for (const screen of ["city", "about"]) {
    await page.getByText(text[screen].title, { exact: true }).click();
    await getControl(page, "heading", text[screen].title).waitFor();
    await inspectScreen(screen);
    await pressButton(page, text.common.back);
  }

  await pressButton(page, text.erase.title);
  await page.getByText(text.erase.heading).waitFor();
  await inspectScreen("erase");
  await pressButton(page, text.erase.title);
  await inspectDialog(scenario, "erase-confirmation", text.common.cancel);
  await pressButton(page, text.common.back);

  await page.getByRole("switch", { name: text.lock.title }).click();
  await page
    .getByRole("switch", { name: text.lock.title, checked: true })
    .waitFor();
  await page.goto("/?lock=fail");
  await page.getByText(text.lock.locked).waitFor();
  await inspectScreen("lock");
}
