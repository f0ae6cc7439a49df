// Each parser validates one value of the file and returns its known fields.
import { parseISO } from "date-fns/parseISO";
import { shiftDay, toDay } from "@/utils/days";
import { isIdeaKey } from "@/utils/ideas";
import { BackupError } from "./backupError";
import {
  ANNIVERSARY_FIELDS,
  CATEGORY_FIELDS,
  CITY_FIELDS,
  instantSchema,
  PHOTO_FIELDS,
  PROFILE_FIELDS,
  RECORD_FIELDS,
  SETTINGS_FIELDS,
  UNNAMED_BUILT_IN_FIELDS,
} from "./fieldSchemas";

const DATE_LOCATION = /\b(date|firstDate|createdAt|updatedAt|exportedAt)$/;

function parseField(schema, input, location, context) {
  const value = input ?? schema.getDefault();
  // isType() prevents yup's coercion. SQLite bindings truncate text at NUL.
  const hasNul = typeof value === "string" && value.includes("\0");
  if (!schema.isType(value) || hasNul) {
    throw new BackupError("invalidField", { location });
  }
  if (!schema.isValidSync(value, { context })) {
    const isDate = DATE_LOCATION.test(location);
    throw new BackupError(isDate ? "invalidDate" : "invalidField", {
      location,
    });
  }
  // Instants are stored in UTC, so that they compare as strings.
  return schema === instantSchema ? parseISO(value).toISOString() : value;
}

function parseFields(fields, input, location, context) {
  if (typeof input !== "object" || input === null || Array.isArray(input)) {
    throw new BackupError("invalidField", { location });
  }
  const entity = {};
  for (const [name, schema] of Object.entries(fields)) {
    entity[name] = parseField(
      schema,
      input[name],
      `${location}.${name}`,
      context,
    );
  }
  return entity;
}

export function parseInstant(input, location) {
  return parseField(instantSchema, input, location);
}

export function parseProfile(input, location) {
  // The exporting phone's time zone may be one day ahead.
  const today = shiftDay(toDay(new Date()), 1);
  return parseFields(PROFILE_FIELDS, input, location, { today });
}

export function parseSettings(input, location) {
  const settings = parseFields(SETTINGS_FIELDS, input, location);
  const { city = null } = input;
  return {
    ...settings,
    city:
      city === null ? null : parseFields(CITY_FIELDS, city, `${location}.city`),
  };
}

export function parseCategory(input, location) {
  const isUnnamedBuiltIn = input?.builtInKey && !input.name;
  const fields = isUnnamedBuiltIn ? UNNAMED_BUILT_IN_FIELDS : CATEGORY_FIELDS;
  const category = parseFields(fields, input, location);
  return { ...category, times: [...new Set(category.times)] };
}

export function parseAnniversary(input, location) {
  return parseFields(ANNIVERSARY_FIELDS, input, location);
}

export function parseRecord(input, location) {
  const record = parseFields(RECORD_FIELDS, input, location);
  const { ideaKey, placeName } = record;
  return {
    ...record,
    placeName: placeName?.trim() ? placeName : null,
    ideaKey: ideaKey && isIdeaKey(ideaKey) ? ideaKey : null,
  };
}

/** Omits `data`, which decodePhotoData validates. */
export function parsePhoto(input, location) {
  return parseFields(PHOTO_FIELDS, input, location);
}
