import { createRequire } from "node:module";
import {
  getControl,
  getDialog,
  openTab,
  pressButton,
  pressRow,
  selectCalendarDay,
} from "./actions.mjs";

// The app's package is not an ES module, so Playwright compiles it to CommonJS.
const require = createRequire(import.meta.url);
export const {
  buildAnniversary,
  buildCategory,
  buildProfile,
  buildRecord,
} = require("../../apps/mobile/__tests__/support/factories.js");

export function getRecordCards(page) {
  return page.getByTestId("record-card");
}

export function getNoteField(page) {
  return getControl(page, "textbox", "Note");
}

export function getPlaceField(page) {
  return getControl(page, "textbox", "Place");
}

/** Ignores the screens lower in the stack, which stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openFirstRecord(page) {
  await getRecordCards(page).first().click();
  await page.getByTestId("record-edit").waitFor();
}

export async function editFirstRecord(page) {
  await openFirstRecord(page);
  await page.getByTestId("record-edit").click();
}

export async function selectCategory(page, name) {
  await pressRow(page, "Category:");
  await getDialog(page).getByRole("radio", { name }).click();
}

export async function selectDate(page, day) {
  await pressRow(page, "Date:");
  await selectCalendarDay(page, day);
}

/**
 * Needs an earlier place that does not contain `placeName`. The suggestions query
 * queues behind the draft's write, so its result proves that the draft is stored.
 */
export async function fillPlaceAndAwaitDraft(page, placeName) {
  const suggestions = getControl(page, "group", "Places you've been");
  await getPlaceField(page).clear();
  await suggestions.waitFor();
  await getPlaceField(page).fill(placeName);
  await suggestions.waitFor({ state: "detached" });
}

export async function saveRecord(page) {
  const saveButton = page.getByTestId("record-save");
  await saveButton.click();
  await saveButton.waitFor({ state: "detached" });
}

export async function discardChanges(page) {
  await pressButton(page, "Back");
  await pressButton(getDialog(page), "Discard");
}

export async function relaunchToHistory(page) {
  await page.reload();
  await openTab(page, "history");
}

/** Makes SQLite's writes fail as on a full disk. Returns a function that ends it. */
export async function failDatabaseWrites(page) {
  const [sqliteWorker] = page.workers();
  const restoreWrite = await sqliteWorker.evaluateHandle(() => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    const { write } = prototype;
    prototype.write = () => {
      throw new DOMException("Disk full", "QuotaExceededError");
    };
    return () => {
      prototype.write = write;
    };
  });
  return () => restoreWrite.evaluate((restore) => restore());
}
