import {
  getControl,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "./support/actions.mjs";
import { addAnniversary } from "./support/anniversaries.mjs";
import { installClock, returnToForeground } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { getWheel } from "./support/roulette.mjs";

test.beforeEach(async ({ page }) => {
  await installClock(page, "2027-03-10T23:50:00+01:00");
  // The sample couple's first date is 30 days earlier, 2027-02-08.
  await page.goto("/?sample=0");
  await openTab(page, "couple");
});

test("the D-Day counter advances at midnight", async ({ page }) => {
  await expect(page.getByTestId("d-day")).toHaveText("D+31");
  await page.clock.fastForward("10:00");
  await expect(page.getByTestId("d-day")).toHaveText("D+32");
});

test("an edited profile shows on the Couple tab and the wheel", async ({
  page,
}) => {
  await pressButton(page, "Edit profile");
  await getControl(page, "textbox", "Your name").fill("<b>%{count}$&");
  await getControl(page, "radio", "🐼").first().click();
  await pressRow(page, "First date:");
  await selectCalendarDay(page, "2026-03-10");
  await pressButton(page, "Save");

  await expect(page.getByTestId("d-day")).toHaveText("D+366");
  await expect(page.getByText("<b>%{count}$&", { exact: true })).toBeVisible();
  await openTab(page, "roulette");
  await expect(getWheel(page)).toContainText("🐼🐻");
});

test("anniversaries are sorted by next occurrence, past ones last", async ({
  page,
}) => {
  await addAnniversary(page, {
    title: "Concert",
    date: "2027-03-01",
    repeatsYearly: false,
  });
  await addAnniversary(page, { title: "Leap day", date: "2020-02-29" });
  await addAnniversary(page, { title: "Moving in", date: "2024-03-11" });

  await expect(page.getByTestId("anniversary-row")).toHaveText([
    /Moving in.*Mar 11, 2027.*Tomorrow.*3 years/,
    /Leap day.*Feb 29, 2028.*In 356 days.*8 years/,
    /Concert.*Mar 1, 2027.*Past/,
  ]);
});

test("the 100th day is counted down and celebrated", async ({ page }) => {
  const celebration = page.getByText("Congratulations, you two!");
  await expect(page.getByText(/^\d+ days together$/)).toHaveText([
    "100 days together",
    "200 days together",
    "300 days together",
  ]);
  await expect(page.getByText(/^May 18, 2027.*In 69 days$/)).toBeVisible();
  await expect(celebration).toBeHidden();

  await returnToForeground(page, "2027-05-18T08:00:00+02:00");
  await expect(page.getByTestId("d-day")).toHaveText("D+100");
  await expect(celebration).toBeVisible();
});
