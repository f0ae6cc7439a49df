import { getControl, openSettings, pressButton } from "./actions.mjs";
import { loadMessages } from "./screenScenarios.mjs";

const LANGUAGE_NAMES = { de: "Deutsch", ko: "한국어" };

/** Selects `language`, a key of LANGUAGE_NAMES, and returns to the Couple tab. */
export async function switchLanguage(page, language) {
  const messages = await loadMessages(language);
  await openSettings(page);
  await page.getByTestId("open-language").click();
  await getControl(page, "radio", LANGUAGE_NAMES[language]).click();
  await pressButton(page, messages.common.back);
}
