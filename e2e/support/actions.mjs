export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function pressButton(scope, name) {
  return getControl(scope, "button", name).click();
}

/** A row's accessible name also contains its detail text. */
export function pressRow(scope, label) {
  return scope.getByRole("button", { name: label }).first().click();
}

export function getDialog(page) {
  return page.getByRole("dialog");
}

export function openTab(page, name) {
  return page.getByTestId(`tab-${name}`).click();
}

export async function openSettings(page) {
  await openTab(page, "couple");
  await page.getByTestId("open-settings").click();
}

/** Selects `day`, "YYYY-MM-DD", in the open calendar sheet. */
export async function selectCalendarDay(page, day) {
  const [year, month, dayOfMonth] = day.split("-");
  const sheet = getDialog(page);
  await sheet.getByRole("combobox").last().selectOption(year);
  await sheet.getByRole("combobox").first().selectOption(month);
  await sheet
    .getByRole("radio")
    .nth(Number(dayOfMonth) - 1)
    .click();
}

/** Clicks `control` and answers its file chooser with `files`. */
export async function chooseFiles(page, control, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    control.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Clicks `control` and returns the path of the file that it shares. */
export async function downloadFile(page, control) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    control.click(),
  ]);
  return download.path();
}

export function importBackup(page, content) {
  return chooseFiles(page, page.getByTestId("import-backup"), {
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(content),
  });
}

/** `state` is "hidden" for the background or "visible" for the foreground. */
export function setAppVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
