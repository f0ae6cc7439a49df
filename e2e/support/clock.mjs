import { setAppVisibility } from "./actions.mjs";
import { expect } from "./fixtures.mjs";

/** A Wednesday at 18:00 in Berlin, the time zone of the tests. */
const DEFAULT_INSTANT = "2027-03-10T18:00:00+01:00";

/** Starts a running clock at `isoInstant`. Call it before the first navigation. */
export function installClock(page, isoInstant = DEFAULT_INSTANT) {
  return page.clock.install({ time: new Date(isoInstant) });
}

/** Sends the app to the background and brings it back at `isoInstant`. */
export async function returnToForeground(page, isoInstant) {
  await setAppVisibility(page, "hidden");
  await page.clock.setSystemTime(new Date(isoInstant));
  await setAppVisibility(page, "visible");
}

export function fastForwardUntilVisible(locator, stepMs) {
  return expect
    .poll(
      async () => {
        await locator.page().clock.fastForward(stepMs);
        return locator.isVisible();
      },
      { intervals: [20] },
    )
    .toBe(true);
}
