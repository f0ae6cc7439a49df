import { getControl, openTab, pressButton } from "../actions.mjs";
import { LONG_CATEGORY_NAME } from "./shared.mjs";

export async function visitCategoriesScreens({ page, text, inspectScreen }) {
  await page.goto("/?sample=0&segments=1");
  await openTab(page, "categories");
  await page.getByTestId("category-active").getByRole("checkbox").click();
  const favorite = page.getByTestId("category-favorites");
  await favorite.waitFor();
  await inspectScreen("categories");
  await favorite.getByRole("button").click();
  await getControl(page, "textbox", text.category.name).fill(
    LONG_CATEGORY_NAME,
  );
  await inspectScreen("category-editor");
  await getControl(page, "switch", text.category.enabled).click();
  await inspectScreen("category-actions");
  await pressButton(page, text.common.save);
  await page.getByTestId("tab-roulette").waitFor();
  await inspectScreen("categories-long-name");
  await openTab(page, "roulette");
  await inspectScreen("roulette-no-candidates");
}
