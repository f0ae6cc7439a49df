export const DEFAULT_SPIN_FILTERS = {
  budgetMax: null,
  weatherAware: false,
  timeOfDay: "auto",
};

export const DEFAULT_SETTINGS = {
  // null follows the device language.
  language: null,
  city: null,
  weeklyReminderOn: false,
  weeklyWeekday: 5,
  weeklyTime: "18:00",
  milestoneRemindersOn: false,

  // The remaining keys belong to one device and are not part of a backup.
  weeklyNotificationId: null,
  isOnboarded: false,
  isLockEnabled: false,
  lastExportAt: null,
  // The record count at the last export, or when the prompt was last dismissed.
  exportPromptBaseline: 0,
  filters: DEFAULT_SPIN_FILTERS,
  previousCategoryId: null,
};
