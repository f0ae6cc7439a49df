import { getControl, getDialog, pressButton, pressRow } from "../actions.mjs";
import { inspectDialog } from "./shared.mjs";

export async function visitRouletteScreens(scenario) {
  const { page, text, inspectScreen } = scenario;
  await page.goto("/?sample=60&weather=61,12.3,1");
  await page.getByText(text.weather.outdoorExcluded).waitFor();
  await inspectScreen("roulette");
  await pressRow(page, text.filters.time);
  await inspectDialog(scenario, "time-sheet");
  await pressRow(page, text.filters.budget);
  await getDialog(page).waitFor();
  await inspectScreen("budget-sheet");
  await getControl(page, "radio", text.budget.medium).click();
  await getDialog(page).waitFor({ state: "hidden" });
  await inspectScreen("roulette-budget");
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
