import {
  anniversarySchema,
  categorySchema,
  profileSchema,
  recordFormSchema,
} from "@/utils/schemas";
import {
  buildAnniversary,
  buildCategory,
  buildProfile,
  buildRecord,
} from "../support/factories";
import { METACHARACTER_TEXTS } from "../support/metacharacterTexts";

const OPTIONS = { context: { today: "2027-01-07" } };
const FORMS = {
  profile: [profileSchema, buildProfile],
  category: [categorySchema, buildCategory],
  record: [recordFormSchema, buildRecord],
  anniversary: [anniversarySchema, buildAnniversary],
};

function validateField(formName, field, value) {
  const [schema, buildValues] = FORMS[formName];
  return schema.validate(buildValues({ [field]: value }), OPTIONS);
}

describe.each([
  ["profile", "nameA", 20],
  ["profile", "nameB", 20],
  ["category", "name", 30],
  ["record", "placeName", 60],
  ["record", "note", 2000],
  ["anniversary", "title", 60],
])("%s.%s, limited to %i characters", (formName, field, maxLength) => {
  test.each(["a", "😀", "👩‍❤️‍👨", "e\u0301"])(
    "accepts the limit, ending in %s",
    async (lastCharacter) => {
      const text = "a".repeat(maxLength - 1) + lastCharacter;
      const values = await validateField(formName, field, text);
      expect(values[field]).toBe(text);
    },
  );

  test("trims before it counts", async () => {
    const text = "a".repeat(maxLength);
    const values = await validateField(formName, field, ` ${text}\n`);
    expect(values[field]).toBe(text);
  });

  test("rejects one more character", async () => {
    const text = "a".repeat(maxLength + 1);
    await expect(validateField(formName, field, text)).rejects.toMatchObject({
      path: field,
      message: { key: "validation.tooLong", params: { count: maxLength } },
    });
  });

  test("keeps metacharacters unchanged", async () => {
    for (const text of METACHARACTER_TEXTS) {
      const values = await validateField(formName, field, text);
      expect(values[field]).toBe(text);
    }
  });
});

test.each([
  ["profile", "emojiA", "👩‍❤️‍👨"],
  ["profile", "emojiB", "🇰🇷"],
  ["profile", "firstDate", "2027-01-07"],
  ["profile", "firstDate", "1965-05-01"],
  ["category", "emoji", "👍🏽"],
  ["record", "date", "2030-01-01"],
  ["record", "placeName", ""],
  ["record", "placeName", null],
  ["record", "rating", null],
  ["record", "rating", 1],
  ["record", "rating", 5],
  ["record", "photos", Array(10).fill({})],
  ["anniversary", "reminderDaysBefore", 0],
  ["anniversary", "reminderDaysBefore", 1],
  ["anniversary", "reminderDaysBefore", 7],
  ["anniversary", "repeatsYearly", false],
])("%s.%s accepts %j", async (formName, field, value) => {
  const values = await validateField(formName, field, value);
  expect(values[field]).toEqual(value);
});

test.each([
  ["profile", "nameA", "", "validation.name"],
  ["profile", "nameB", " \u3000", "validation.name"],
  ["profile", "emojiA", "", "validation.emoji"],
  ["profile", "emojiA", "a", "validation.emoji"],
  ["profile", "emojiB", "😀😀", "validation.emoji"],
  ["profile", "firstDate", "", "validation.date"],
  ["profile", "firstDate", "2026-02-29", "validation.date"],
  ["profile", "firstDate", "2027-01-08", "validation.futureDate"],
  ["category", "name", " ", "validation.name"],
  ["category", "times", [], "validation.times"],
  ["record", "categoryId", "", "validation.category"],
  ["record", "photos", Array(11).fill({}), "photos.limitReached"],
  ["anniversary", "title", " ", "validation.title"],
  ["anniversary", "date", null, "validation.date"],
])("%s.%s rejects %j with %s", async (formName, field, value, key) => {
  await expect(validateField(formName, field, value)).rejects.toMatchObject({
    path: field,
    message: { key },
  });
});

test.each([
  ["category", "budget", "luxury"],
  ["category", "setting", "underground"],
  ["category", "times", ["noon"]],
  ["record", "status", "canceled"],
  ["record", "rating", 0],
  ["record", "rating", 2.5],
  ["record", "rating", 6],
  ["anniversary", "reminderDaysBefore", 2],
])("%s.%s rejects the unknown option %j", async (formName, field, value) => {
  await expect(validateField(formName, field, value)).rejects.toMatchObject({
    type: "oneOf",
  });
});
