// Each scenario opens a group of screens, sheets and states in any language, and
// awaits inspectScreen(name) on each. `text` is the language's message catalog.
import { readFile } from "node:fs/promises";
import { visitBackupScreens } from "./scenarios/backup.mjs";
import { visitCategoriesScreens } from "./scenarios/categories.mjs";
import { visitCoupleScreens } from "./scenarios/couple.mjs";
import { visitHistoryScreens } from "./scenarios/history.mjs";
import { visitOnboardingScreens } from "./scenarios/onboarding.mjs";
import { visitRecordScreens } from "./scenarios/record.mjs";
import { visitRouletteScreens } from "./scenarios/roulette.mjs";
import { visitSettingsScreens } from "./scenarios/settings.mjs";
import { visitStartupFailureScreen } from "./scenarios/startupFailure.mjs";

export async function loadMessages(language) {
  const url = new URL(
    `../../apps/mobile/src/i18n/messages/${language}.json`,
    import.meta.url,
  );
  return JSON.parse(await readFile(url, "utf8"));
}

export const SCREEN_SCENARIOS = {
  onboarding: visitOnboardingScreens,
  roulette: visitRouletteScreens,
  history: visitHistoryScreens,
  record: visitRecordScreens,
  categories: visitCategoriesScreens,
  couple: visitCoupleScreens,
  backup: visitBackupScreens,
  settings: visitSettingsScreens,
  startupFailure: visitStartupFailureScreen,
};
