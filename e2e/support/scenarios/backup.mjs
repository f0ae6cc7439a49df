import { readFile } from "node:fs/promises";
import {
  downloadFile,
  importBackup,
  openSettings,
  pressButton,
} from "../actions.mjs";
import { LONG_TITLE } from "./shared.mjs";

export async function visitBackupScreens({ page, text, inspectScreen }) {
  await page.goto("/?sample=3");
  await openSettings(page);
  const path = await downloadFile(page, page.getByTestId("export-backup"));
  await inspectScreen("settings-data");
  const backup = JSON.parse(await readFile(path, "utf8"));
  backup.records = [{ ...backup.records[0], note: LONG_TITLE }];
  await importBackup(page, JSON.stringify(backup));
  await page.getByTestId("import-merge").waitFor();
  await inspectScreen("import-preview");
  await page.getByRole("radio").last().click();
  await inspectScreen("import-conflict");
  await pressButton(page, text.common.back);
  backup.records[0].date = "2026-02-30";
  await importBackup(page, JSON.stringify(backup));
  await page.getByText(text.import.invalidTitle).waitFor();
  await inspectScreen("import-invalid");
}
