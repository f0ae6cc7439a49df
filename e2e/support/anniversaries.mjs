import { getControl, pressButton, pressRow } from "./actions.mjs";
import { expect } from "./fixtures.mjs";
import { selectDate } from "./records.mjs";

/** Opens and fills the form from the Couple tab. `lead` is an option's label. */
export async function fillNewAnniversary(
  page,
  { title, date, lead, repeatsYearly = true },
) {
  await pressRow(page, "Add anniversary");
  await getControl(page, "textbox", "Title").fill(title);
  await selectDate(page, date);
  await getControl(page, "switch", "Repeat every year").setChecked(
    repeatsYearly,
  );
  if (lead) await getControl(page, "radio", lead).click();
}

export async function addAnniversary(page, anniversary) {
  await fillNewAnniversary(page, anniversary);
  await pressButton(page, "Save");
  await page
    .getByTestId("anniversary-row")
    .filter({ hasText: anniversary.title })
    .waitFor();
}

/** Waits until the pending reminders are exactly `expected`, ids aside. */
export function expectReminders(page, expected) {
  return expect
    .poll(() => page.evaluate(() => globalThis.dev.scheduled()))
    .toMatchObject(expected);
}
