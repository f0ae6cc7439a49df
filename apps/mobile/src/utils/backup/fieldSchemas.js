// The forms' field rules, plus those of the fields that no form edits.
// A field with a default is optional in the file.
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as yup from "yup";
import { BUILT_IN_CATEGORIES } from "@/utils/builtInCategories";
import { LANGUAGES } from "@/utils/languages";
import { RECORD_SOURCES, WEEKDAYS } from "@/utils/model";
import {
  anniversarySchema,
  categorySchema,
  profileSchema,
  recordSchema,
} from "@/utils/schemas";
import { DEFAULT_SETTINGS } from "@/utils/settings";

const MAX_GENERATED_TEXT_LENGTH = 500;
const INSTANT_PATTERN =
  /^[12]\d{3}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const BUILT_IN_KEYS = BUILT_IN_CATEGORIES.map(({ builtInKey }) => builtInKey);

const generatedTextSchema = yup.string().max(MAX_GENERATED_TEXT_LENGTH);
const idSchema = generatedTextSchema.required();
const flagSchema = yup.boolean().required();
const integerSchema = yup
  .number()
  .required()
  .integer()
  .min(0)
  .lessThan(2 ** 31);

export const instantSchema = yup
  .string()
  .required()
  .test((text) => INSTANT_PATTERN.test(text) && isValid(parseISO(text)));

export const PROFILE_FIELDS = {
  id: idSchema,
  ...profileSchema.fields,
  createdAt: instantSchema,
};

export const SETTINGS_FIELDS = {
  language: yup.string().oneOf(LANGUAGES).nullable().default(null),
  weeklyReminderOn: flagSchema.default(DEFAULT_SETTINGS.weeklyReminderOn),
  weeklyWeekday: yup
    .number()
    .oneOf(WEEKDAYS)
    .default(DEFAULT_SETTINGS.weeklyWeekday),
  weeklyTime: yup
    .string()
    .matches(TIME_PATTERN)
    .default(DEFAULT_SETTINGS.weeklyTime),
  milestoneRemindersOn: flagSchema.default(
    DEFAULT_SETTINGS.milestoneRemindersOn,
  ),
};

export const CITY_FIELDS = {
  name: generatedTextSchema.required(),
  lat: yup.number().required().min(-90).max(90),
  lon: yup.number().required().min(-180).max(180),
};

export const CATEGORY_FIELDS = {
  id: idSchema,
  builtInKey: yup.string().oneOf(BUILT_IN_KEYS).nullable().default(null),
  ...categorySchema.fields,
  times: categorySchema.fields.times.strict(),
  enabled: flagSchema,
  favorite: flagSchema,
  blacklisted: flagSchema,
  createdAt: instantSchema,
};

export const UNNAMED_BUILT_IN_FIELDS = {
  ...CATEGORY_FIELDS,
  name: yup.string().default(""),
};

export const ANNIVERSARY_FIELDS = { id: idSchema, ...anniversarySchema.fields };

export const RECORD_FIELDS = {
  id: idSchema,
  ...recordSchema.fields,
  categoryId: idSchema,
  categoryNameSnapshot: generatedTextSchema.defined(),
  placeName: recordSchema.fields.placeName.default(null),
  note: recordSchema.fields.note.default(""),
  rating: recordSchema.fields.rating.default(null),
  source: yup.string().required().oneOf(RECORD_SOURCES),
  ideaKey: yup.string().nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

export const PHOTO_FIELDS = {
  id: idSchema,
  recordId: idSchema,
  width: integerSchema.min(1),
  height: integerSchema.min(1),
  order: integerSchema,
};
