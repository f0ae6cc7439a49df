import builtInTexts from "@/i18n/builtIns/en.json";
import { createBuiltInCategories } from "@/utils/builtInCategories";
import { shiftDay, toDay } from "@/utils/days";
import { TIMES_OF_DAY } from "@/utils/model";

const DAYS_BETWEEN_RECORDS = 6;
const MAX_HISTORY_DAYS = 3650;

const PLACES = [
  "Café Luna",
  "Riverside Park",
  "Home",
  "The Old Harbor",
  "Trattoria Sole",
  "Night Market",
  "Museum Quarter",
  null,
];

const NOTES = [
  "Talked until they turned the lights off.\nWe should do this every month.",
  "Got completely lost and found the best dumplings.",
  "It rained the whole way home and neither of us cared.",
  "",
  "Laughed so hard the next table joined in.",
  "Made plans for 東京 on a napkin.",
  "A rematch has been demanded.",
];

/** Returns a fixed, evenly spread value in [0, 1) for `index`. */
function getFraction(index, irrationalStep) {
  return (index * irrationalStep) % 1;
}

/** Squaring favors the first items, which gives the rankings a shape. */
function pickSkewed(items, fraction) {
  return items[Math.floor(fraction ** 2 * items.length)];
}

function createRecord(index, date, categories) {
  const category = pickSkewed(categories, getFraction(index + 1, Math.SQRT2));
  const createdAt = `${date}T00:00:00.000Z`;
  return {
    id: `sample-record-${index}`,
    categoryId: category.id,
    categoryNameSnapshot: builtInTexts[category.builtInKey].name,
    date,
    status: "done",
    placeName: pickSkewed(PLACES, getFraction(index + 1, Math.E)),
    note: NOTES[index % NOTES.length],
    rating: 5 - (index % 3),
    source: "spin",
    ideaKey: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns `segmentCount` categories that are eligible at any hour. */
function createWheelCategories(builtIns, segmentCount) {
  if (segmentCount === 0) return builtIns;
  const length = Math.max(segmentCount, builtIns.length);
  return Array.from({ length }, (_, index) => ({
    ...builtIns[index % builtIns.length],
    ...(index >= builtIns.length && {
      id: `sample-category-${index}`,
      builtInKey: null,
      name: `Idea ${index + 1}`,
    }),
    times: TIMES_OF_DAY,
    enabled: index < segmentCount,
  }));
}

export function createSampleData({ recordCount, segmentCount }) {
  const now = new Date();
  const today = toDay(now);
  const builtIns = createBuiltInCategories(now.toISOString());
  const historyDays = Math.min(
    MAX_HISTORY_DAYS,
    recordCount * DAYS_BETWEEN_RECORDS,
  );

  return {
    profile: {
      nameA: "Mia",
      nameB: "Jun",
      emojiA: "🦊",
      emojiB: "🐻",
      firstDate: shiftDay(today, -historyDays - 30),
    },
    city: { name: "Lisbon", lat: 38.72, lon: -9.13 },
    categories: createWheelCategories(builtIns, segmentCount),
    records: Array.from({ length: recordCount }, (_, index) => {
      const position = (index + getFraction(index, Math.PI * 2)) / recordCount;
      const date = shiftDay(today, -1 - Math.floor(position * historyDays));
      return createRecord(index, date, builtIns);
    }),
  };
}
