import { readFile } from "node:fs/promises";
import {
  downloadFile,
  getDialog,
  importBackup,
  openTab,
  pressButton,
} from "./actions.mjs";
import { installClock } from "./clock.mjs";
import { buildProfile } from "./records.mjs";

const TOAST_DURATION_MS = 5000;

export function buildBackup(overrides) {
  return {
    format: "twospin-backup",
    version: 1,
    exportedAt: "2027-01-07T12:00:00.000Z",
    profile: buildProfile(),
    categories: [],
    anniversaries: [],
    records: [],
    photos: [],
    ...overrides,
  };
}

/** Opens the import preview from the welcome screen or from Settings. */
export function previewBackup(page, contents) {
  return importBackup(page, JSON.stringify(buildBackup(contents)));
}

/** Commits the previewed backup. `mode` is "merge" or "replace". */
export async function commitImport(page, mode) {
  await page.getByTestId(`import-${mode}`).click();
  const toast = page.getByText("Backup imported");
  await toast.waitFor();
  // Until it expires, the toast covers controls at the top of the screen.
  await page.clock.fastForward(TOAST_DURATION_MS);
  await toast.waitFor({ state: "hidden" });
}

/** Restores `contents` from the welcome screen and opens History. */
export async function restoreBackup(page, contents) {
  await previewBackup(page, contents);
  await commitImport(page, "replace");
  await openTab(page, "history");
}

/** Launches a fresh install at `instant` and restores `contents` into it. */
export async function launchWithData(page, contents, { instant, url } = {}) {
  await installClock(page, instant);
  await page.goto(url ?? "/");
  await restoreBackup(page, contents);
}

/** Exports from Settings. Returns the parsed file. */
export async function exportBackup(page) {
  const path = await downloadFile(page, page.getByTestId("export-backup"));
  return JSON.parse(await readFile(path, "utf8"));
}

/** Erases from Settings and waits for the welcome screen. */
export async function eraseAllData(page) {
  await pressButton(page, "Erase all data");
  await page.getByText("Start over?").waitFor();
  await pressButton(page, "Erase all data");
  await pressButton(getDialog(page), "Erase everything");
  await page.getByText("Get started").waitFor();
}
