import * as fc from "fast-check";
import {
  BUDGETS,
  CATEGORY_SETTINGS,
  MAX_LENGTHS,
  RATINGS,
  RECORD_SOURCES,
  RECORD_STATUSES,
  REMINDER_LEADS,
  TIMES_OF_DAY,
  WEEKDAYS,
} from "@/utils/model";
import { LANGUAGES } from "@/utils/languages";
import { buildJpeg } from "./backupData";

const createObject = (fields) => fc.record(fields, { noNullPrototype: true });
const createUniqueList = (arbitrary) =>
  fc.uniqueArray(arbitrary, { selector: ({ id }) => id, maxLength: 5 });

function createText(maxLength) {
  return fc.oneof(
    fc.string({ maxLength }),
    fc.string({ maxLength, unit: "grapheme" }),
  );
}

function createName(maxLength) {
  return createText(maxLength).filter((text) => text.trim() !== "");
}

// Few distinct ids, so that two data sets overlap.
const id = fc.constantFrom("a", "b", "c", "d", "e", "f");
const emoji = fc.constantFrom("🦊", "👩‍❤️‍👨", "🇰🇷", "👍🏽");
const instant = fc
  .date({
    min: new Date("1990-01-01"),
    max: new Date("2025-01-01"),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString());
const day = instant.map((text) => text.slice(0, 10));

const profile = createObject({
  nameA: createName(MAX_LENGTHS.partnerName),
  nameB: createName(MAX_LENGTHS.partnerName),
  emojiA: emoji,
  emojiB: emoji,
  firstDate: day,
});

const coordinate = fc
  .integer({ min: -9000, max: 9000 })
  .map((hundredths) => hundredths / 100);
const settings = createObject({
  language: fc.constantFrom(...LANGUAGES),
  city: fc.option(
    createObject({ name: createName(30), lat: coordinate, lon: coordinate }),
  ),
  weeklyReminderOn: fc.boolean(),
  weeklyWeekday: fc.constantFrom(...WEEKDAYS),
  weeklyTime: fc.constantFrom("00:00", "09:05", "23:59"),
  milestoneRemindersOn: fc.boolean(),
});

const categoryFields = {
  emoji,
  budget: fc.constantFrom(...BUDGETS),
  setting: fc.constantFrom(...CATEGORY_SETTINGS),
  times: fc.subarray(TIMES_OF_DAY, { minLength: 1 }),
  enabled: fc.boolean(),
  favorite: fc.boolean(),
  blacklisted: fc.boolean(),
  createdAt: instant,
};
const categoryName = createName(MAX_LENGTHS.categoryName);
const category = fc.oneof(
  createObject({
    ...categoryFields,
    id,
    builtInKey: fc.constant(null),
    name: categoryName,
  }),
  createObject({
    ...categoryFields,
    id: fc.constant("builtin-cafe"),
    builtInKey: fc.constant("cafe"),
    name: fc.option(categoryName, { nil: "" }),
  }),
);

const anniversary = createObject({
  id,
  title: createName(MAX_LENGTHS.anniversaryTitle),
  date: day,
  repeatsYearly: fc.boolean(),
  reminderDaysBefore: fc.constantFrom(...REMINDER_LEADS),
});

const record = createObject({
  id,
  categoryId: fc.oneof(id, fc.constant("builtin-cafe")),
  categoryNameSnapshot: categoryName,
  date: day,
  status: fc.constantFrom(...RECORD_STATUSES),
  placeName: fc.option(createName(MAX_LENGTHS.placeName)),
  note: createText(MAX_LENGTHS.note),
  rating: fc.constantFrom(null, ...RATINGS),
  source: fc.constantFrom(...RECORD_SOURCES),
  ideaKey: fc.constantFrom(null, "cafe.idea1", "hike.idea3"),
  createdAt: instant,
  updatedAt: instant,
});

const photo = createObject({
  id,
  recordId: id,
  width: fc.integer({ min: 1, max: 2048 }),
  height: fc.integer({ min: 1, max: 2048 }),
  data: fc.uint8Array().map((bytes) => buildJpeg(bytes).toString("base64")),
});

/** Generates the argument of createServicesWithData. */
export const userDataArbitrary = createObject({
  profile,
  settings,
  categories: createUniqueList(category),
  anniversaries: createUniqueList(anniversary),
  records: createUniqueList(record),
  photos: createUniqueList(photo),
}).map((data) => ({
  ...data,
  photos: data.records.flatMap((owner) =>
    data.photos
      .filter(({ recordId }) => recordId === owner.id)
      .map((fields, order) => ({ ...fields, order })),
  ),
}));
