import {
  getControl,
  getDialog,
  openTab,
  pressButton,
  pressRow,
} from "../actions.mjs";
import { inspectDialog, LONG_NOTE, LONG_TITLE } from "./shared.mjs";

export async function visitRecordScreens(scenario) {
  const { page, text, inspectScreen } = scenario;
  await page.goto("/?sample=0&camera=denied");
  await openTab(page, "history");
  await pressButton(page, text.history.add);
  await page.getByTestId("record-save").click();
  await page.getByRole("alert").waitFor();
  await inspectScreen("record-invalid");
  await pressRow(page, text.record.category);
  await getDialog(page).waitFor();
  await inspectScreen("category-sheet");
  await getDialog(page).getByRole("radio").first().click();
  await pressButton(page, text.photos.sources.camera);
  await getControl(
    page,
    "button",
    text.common.openSettings,
  ).scrollIntoViewIfNeeded();
  await inspectScreen("camera-denied");
  await getControl(page, "textbox", text.record.place).fill(LONG_TITLE);
  await getControl(page, "textbox", text.record.note).fill(LONG_NOTE);
  await inspectScreen("record-long-note");
  await page.getByTestId("record-save").click();
  await page.getByTestId("record-card").waitFor();
  await inspectScreen("history-long-note");
  await page.getByTestId("record-card").click();
  await page.getByTestId("record-edit").waitFor();
  await inspectScreen("record-detail-long-note");
  await pressButton(page, text.common.delete);
  await inspectDialog(scenario, "record-delete", text.common.cancel);
}
