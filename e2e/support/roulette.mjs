import { getControl, pressRow } from "./actions.mjs";
import { fastForwardUntilVisible } from "./clock.mjs";
import { expect } from "./fixtures.mjs";

const MAX_SPIN_DURATION_MS = 4000;

export function getWheel(page) {
  return page.getByRole("img", { name: /^Wheel with/ });
}

export function getResultCard(page) {
  return page.getByLabel(/^The wheel picked/);
}

export function expectSegmentCount(page, count) {
  return expect(getWheel(page)).toHaveAccessibleName(
    new RegExp(`^Wheel with ${count} date idea`),
  );
}

/** `filterLabel` is "Budget" or "Time of day". */
export async function selectFilter(page, filterLabel, optionLabel) {
  await pressRow(page, `${filterLabel}:`);
  await getControl(page, "radio", optionLabel).click();
}

/** Fast-forwards the installed clock past the spin. Returns the result's name. */
export async function finishSpin(page) {
  const resultName = page.getByTestId("result-name");
  // The animation starts a frame after the tap, so one jump can come too early.
  await fastForwardUntilVisible(resultName, MAX_SPIN_DURATION_MS);
  return resultName.textContent();
}

export async function spinWheel(page) {
  await page.getByTestId("spin").click();
  return finishSpin(page);
}

export async function spinAgain(page) {
  await page.getByTestId("result-again").click();
  return finishSpin(page);
}

/** Spins `spinCount` times and awaits checkResult(name) on each result card. */
export async function spinRepeatedly(page, spinCount, checkResult) {
  await checkResult(await spinWheel(page));
  for (let index = 1; index < spinCount; index += 1) {
    await checkResult(await spinAgain(page));
  }
}
