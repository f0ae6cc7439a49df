import { getControl, openTab, pressButton } from "./support/actions.mjs";
import { createCategory, renameCategory } from "./support/categories.mjs";
import { installClock } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { getNoteField, saveRecord, selectDate } from "./support/records.mjs";
import {
  expectSegmentCount,
  getResultCard,
  spinRepeatedly,
  spinWheel,
} from "./support/roulette.mjs";

const DINNER_IDEAS = [
  "Finally try that little restaurant you always walk past",
  "Order for each other and keep it secret until it arrives",
  "Arrive separately and pretend it's your first dinner date",
];

function getIdea(page) {
  return page.getByTestId("result-idea").textContent();
}

async function showNextIdea(page) {
  const previousIdea = await getIdea(page);
  await pressButton(page, "Another idea");
  await expect(page.getByTestId("result-idea")).not.toHaveText(previousIdea);
  return getIdea(page);
}

/** Saves the shown result as a done date with four stars. */
async function completeDate(page) {
  await page.getByTestId("result-go").click();
  await getControl(page, "radio", "Done").click();
  await getControl(page, "radio", "4 stars").click();
  await saveRecord(page);
}

test.beforeEach(async ({ page }) => {
  await installClock(page, "2027-03-10T18:00:00+01:00");
  // "Dinner out" is the only category on the wheel.
  await page.goto("/?sample=0&segments=1");
});

test("Another idea cycles through the category's three ideas", async ({
  page,
}) => {
  await spinWheel(page);
  const ideas = [
    await getIdea(page),
    await showNextIdea(page),
    await showNextIdea(page),
  ];

  expect(new Set(ideas)).toEqual(new Set(DINNER_IDEAS));
  expect(await showNextIdea(page)).toBe(ideas[0]);
});

test("the upcoming line opens the planned date with its chosen idea", async ({
  page,
}) => {
  await spinWheel(page);
  const idea = await showNextIdea(page);
  await page.getByTestId("result-go").click();
  await expect(getNoteField(page)).toBeEmpty();
  await selectDate(page, "2027-03-13");
  await saveRecord(page);

  await pressButton(page, "Next date: Dinner out, In 3 days");
  await expect(page.getByText("Saturday, March 13, 2027")).toBeVisible();
  await expect(page.getByText(idea)).toBeVisible();
});

test("an idea that was done comes last", async ({ page }) => {
  await spinWheel(page);
  const doneIdea = await getIdea(page);
  await completeDate(page);

  await spinRepeatedly(page, 4, async () => {
    await page.getByText("Last time").waitFor();
    await showNextIdea(page);
    expect(await showNextIdea(page)).toBe(doneIdea);
  });
});

test("the card shows the category's last date and its rating", async ({
  page,
}) => {
  const card = getResultCard(page);
  await spinWheel(page);
  await expect(card).toContainText("This would be a first for you two");
  await completeDate(page);

  await spinWheel(page);
  await expect(card).toContainText("Last time: Mar 10, 2027");
  await expect(getControl(card, "img", "4 stars")).toBeVisible();
});

test("renamed and custom categories show no idea", async ({ page }) => {
  await renameCategory(page, "Dinner out", "Sushi night");
  await createCategory(page, { name: "Pottery class" });
  await openTab(page, "roulette");
  await expectSegmentCount(page, 2);

  const names = new Set();
  await spinRepeatedly(page, 2, async (name) => {
    names.add(name);
    await expect(page.getByTestId("result-idea")).toBeHidden();
  });
  expect(names).toEqual(new Set(["Sushi night", "Pottery class"]));
});
