import axe from "axe-core";
import { getDialog, pressRow } from "./support/actions.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { loadMessages, SCREEN_SCENARIOS } from "./support/screenScenarios.mjs";

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = `input, textarea, select, button,
  [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]`;

/** Colors and sizes are final only after the finite animations have ended. */
function waitForAnimations(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== "running" || effect.getTiming().iterations === Infinity,
      ),
  );
}

function listSeriousViolations(page) {
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({
      resultTypes: ["violations"],
    });
    return violations
      .filter(({ impact }) => ["serious", "critical"].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  });
}

function listSmallTargets(page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter(
          (element) =>
            Math.min(element.offsetWidth, element.offsetHeight) < minSize,
        )
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });

    for (const [scenarioName, runScenario] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      test(`the ${scenarioName} screens are accessible`, async ({ page }) => {
        await page.addInitScript(axe.source);
        const findings = [];

        async function inspectScreen(screenName) {
          await waitForAnimations(page);
          const smallTargets = await listSmallTargets(page);
          const violations = await listSeriousViolations(page);
          if (smallTargets.length + violations.length > 0) {
            findings.push({ screenName, smallTargets, violations });
          }
        }
        await runScenario({
          page,
          text: await loadMessages("en"),
          inspectScreen,
        });

        expect(findings).toEqual([]);
      });
    }
  });
}

test("a dialog keeps the keyboard focus inside it", async ({ page }) => {
  await page.goto("/?sample=0");
  await pressRow(page, "Time of day");
  const focusedElement = getDialog(page).locator(":focus");
  await expect(focusedElement).toHaveCount(1);

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await page.keyboard.press("Tab");
    await expect(focusedElement).toHaveCount(1);
  }
});

test("a closed dialog returns the focus to its control", async ({ page }) => {
  await page.goto("/?sample=0");
  await pressRow(page, "Time of day");
  await getDialog(page).waitFor();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("button", { name: "Time of day" })).toBeFocused();
});
