// Field rules shared by the forms and the backup import.
// An error message is { key, params }, the arguments of t().
import * as yup from "yup";
import { isValidDay } from "./days";
import {
  BUDGETS,
  CATEGORY_SETTINGS,
  MAX_LENGTHS,
  MAX_PHOTO_COUNT,
  RATINGS,
  RECORD_STATUSES,
  REMINDER_LEADS,
  TIMES_OF_DAY,
} from "./model";
import { countCharacters, isSingleEmoji } from "./text";

function createTextSchema(maxLength) {
  return yup
    .string()
    .trim()
    .test({
      name: "maxLength",
      message: { key: "validation.tooLong", params: { count: maxLength } },
      skipAbsent: true,
      // text.length is an upper bound of the grapheme count, and is cheaper.
      test: (text) =>
        text.length <= maxLength || countCharacters(text) <= maxLength,
    });
}

function createNameSchema(maxLength) {
  return createTextSchema(maxLength).required({ key: "validation.name" });
}

const emojiSchema = yup
  .string()
  .required({ key: "validation.emoji" })
  .test({
    name: "emoji",
    message: { key: "validation.emoji" },
    skipAbsent: true,
    test: isSingleEmoji,
  });

const daySchema = yup
  .string()
  .required({ key: "validation.date" })
  .test({
    name: "day",
    message: { key: "validation.date" },
    skipAbsent: true,
    test: isValidDay,
  });

/** Needs { today } as the validation context. */
export const profileSchema = yup.object({
  nameA: createNameSchema(MAX_LENGTHS.partnerName),
  nameB: createNameSchema(MAX_LENGTHS.partnerName),
  emojiA: emojiSchema,
  emojiB: emojiSchema,
  firstDate: daySchema.test({
    name: "notFuture",
    message: { key: "validation.futureDate" },
    skipAbsent: true,
    test: (day, { options }) => day <= options.context.today,
  }),
});

export const categorySchema = yup.object({
  name: createNameSchema(MAX_LENGTHS.categoryName),
  emoji: emojiSchema,
  budget: yup.string().required().oneOf(BUDGETS),
  setting: yup.string().required().oneOf(CATEGORY_SETTINGS),
  times: yup
    .array(yup.string().required().oneOf(TIMES_OF_DAY))
    .required()
    .min(1, { key: "validation.times" }),
});

export const recordSchema = yup.object({
  date: daySchema,
  categoryId: yup.string().required({ key: "validation.category" }),
  status: yup.string().required().oneOf(RECORD_STATUSES),
  placeName: createTextSchema(MAX_LENGTHS.placeName).nullable(),
  note: createTextSchema(MAX_LENGTHS.note),
  rating: yup.number().oneOf(RATINGS).nullable(),
});

export const recordFormSchema = recordSchema.shape({
  photos: yup.array().max(MAX_PHOTO_COUNT, { key: "photos.limitReached" }),
});

export const anniversarySchema = yup.object({
  title: createTextSchema(MAX_LENGTHS.anniversaryTitle).required({
    key: "validation.title",
  }),
  date: daySchema,
  repeatsYearly: yup.boolean().required(),
  reminderDaysBefore: yup.number().required().oneOf(REMINDER_LEADS),
});
