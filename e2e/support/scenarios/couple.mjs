import {
  getControl,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "../actions.mjs";
import { LONG_NAMES, LONG_TITLE } from "./shared.mjs";

export async function visitCoupleScreens({ page, text, inspectScreen }) {
  await page.goto("/?sample=60&notifications=denied");
  await openTab(page, "couple");
  await pressButton(page, text.couple.editProfile);
  await getControl(page, "textbox", text.profile.nameA).fill(LONG_NAMES[0]);
  await getControl(page, "textbox", text.profile.nameB).fill(LONG_NAMES[1]);
  await inspectScreen("profile-editor");
  await pressButton(page, text.common.save);
  await page.getByTestId("d-day").waitFor();
  await inspectScreen("couple");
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
