export const BACKUP_FORMAT = "twospin-backup";
export const BACKUP_VERSION = 1;
export const EXPORT_DIRECTORY = "exports";

// A section is a top-level key. List sections are streamed item by item.
export const VALUE_SECTIONS = [
  "format",
  "version",
  "exportedAt",
  "profile",
  "settings",
];
export const LIST_SECTIONS = [
  "categories",
  "anniversaries",
  "records",
  "photos",
];

export const MAX_FILE_BYTES = 8_000_000_000;
export const MAX_VALUE_BYTES = 20_000_000;
export const MAX_RECORD_COUNT = 200_000;
export const MAX_DEPTH = 16;

export function getBackupFileName(day) {
  return `${BACKUP_FORMAT}-${day}.json`;
}

export function getPortableSettings(settings) {
  return {
    language: settings.language,
    city: settings.city,
    weeklyReminderOn: settings.weeklyReminderOn,
    weeklyWeekday: settings.weeklyWeekday,
    weeklyTime: settings.weeklyTime,
    milestoneRemindersOn: settings.milestoneRemindersOn,
  };
}

/** Omits the closing brace, so that a streamed property can follow. */
export function toUnclosedJson(object) {
  return JSON.stringify(object).slice(0, -1);
}
