// Ordered from the cheapest level to the most expensive.
export const BUDGETS = ["free", "low", "medium", "high"];
export const CATEGORY_SETTINGS = ["indoor", "outdoor", "either"];
export const TIMES_OF_DAY = ["morning", "afternoon", "evening", "night"];
export const RECORD_STATUSES = ["planned", "done", "skipped"];
export const RECORD_SOURCES = ["spin", "manual"];
export const RATINGS = [1, 2, 3, 4, 5];
export const REMINDER_LEADS = [0, 1, 3, 7];
// 1 is Monday.
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// Lengths count grapheme clusters after trimming.
export const MAX_LENGTHS = {
  partnerName: 20,
  categoryName: 30,
  anniversaryTitle: 60,
  placeName: 60,
  note: 2000,
};
export const MAX_PHOTO_COUNT = 10;
