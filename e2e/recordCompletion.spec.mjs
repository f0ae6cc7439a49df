import { getControl, openTab, pressButton } from "./support/actions.mjs";
import { launchWithData } from "./support/backups.mjs";
import { returnToForeground } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  buildRecord,
  editFirstRecord,
  getRecordCards,
  saveRecord,
} from "./support/records.mjs";

const PLANNED_TODAY = { status: "planned", date: "2027-03-10" };
const NEXT_MORNING = "2027-03-11T08:00:00+01:00";

test("saving an editor left open overnight keeps the date done", async ({
  page,
}) => {
  await launchWithData(page, { records: [buildRecord(PLANNED_TODAY)] });
  await editFirstRecord(page);
  await getControl(page, "radio", "5 stars").click();
  await returnToForeground(page, NEXT_MORNING);

  await saveRecord(page);

  await pressButton(page, "Back");
  await openTab(page, "stats");
  await expect(page.getByTestId("dates-total")).toHaveText("1");
});

test("a double tap on We didn't go skips one date", async ({ page }) => {
  const records = [
    buildRecord(PLANNED_TODAY),
    buildRecord({ ...PLANNED_TODAY, date: "2027-03-09" }),
  ];
  await launchWithData(page, { records });
  await returnToForeground(page, NEXT_MORNING);
  await page.evaluate(() => {
    const frozenTime = performance.now();
    performance.now = () => frozenTime;
  });

  await pressButton(page, "We didn't go");
  await page.getByText("· Tue, Mar 9").waitFor();
  await pressButton(page, "We didn't go");

  await expect(getRecordCards(page)).toContainText(["Skipped", "Done"]);
  await openTab(page, "stats");
  await expect(page.getByTestId("dates-total")).toHaveText("1");
});
