import { getControl, openTab, pressButton } from "./actions.mjs";

const FULL_LIST_VIEWPORT = { width: 390, height: 3000 };

/** Opens the tab in a viewport so tall that its virtualized list renders every row. */
export async function openFullCategoryList(page) {
  await openTab(page, "categories");
  await page.setViewportSize(FULL_LIST_VIEWPORT);
}

/** `group` is "favorites", "active", "disabled" or "blacklisted". */
export function getCategoryRow(page, group, name) {
  return page
    .getByTestId(`category-${group}`)
    .filter({ has: page.getByText(name, { exact: true }) });
}

export function toggleFavorite(page, name) {
  return getControl(page, "checkbox", `Favorite: ${name}`).click();
}

export function toggleEnabled(page, name) {
  return getControl(page, "switch", `On the wheel: ${name}`).click();
}

export async function openCategoryEditor(page, name) {
  await openTab(page, "categories");
  await getCategoryRow(page, "active", name).getByRole("button").click();
}

export async function renameCategory(page, name, newName) {
  await openCategoryEditor(page, name);
  await getControl(page, "textbox", "Name").fill(newName);
  await pressButton(page, "Save");
}

/** `budget`, `setting` and `time` are the labels of the editor's options. */
export async function createCategory(
  page,
  { name, budget = "Free", setting = "Either", time = "Evening" },
) {
  await openTab(page, "categories");
  await pressButton(page, "New category");
  await getControl(page, "textbox", "Name").fill(name);
  await getControl(page, "radio", budget).click();
  await getControl(page, "radio", setting).click();
  await getControl(page, "checkbox", time).click();
  await pressButton(page, "Save");
}
