import * as fc from "fast-check";
import { createTranslator } from "@/i18n/translator";
import { METACHARACTER_TEXTS } from "../support/metacharacterTexts";
import { loadTranslator } from "../support/translators";

describe.each(["countdown.inDays", "milestones.days", "reminders.daysBefore"])(
  "Russian %s",
  (key) => {
    test.each([
      ["день", [1, 21, 101]],
      ["дня", [2, 4, 22]],
      ["дней", [0, 5, 11, 12, 100, 111]],
    ])("uses %s for %j", async (expectedWord, counts) => {
      const t = await loadTranslator("ru");
      for (const count of counts) {
        expect(t(key, { count }).split(/\s/)).toContain(expectedWord);
      }
    });
  },
);

test.each([
  ["en", 0, "other"],
  ["en", 1, "one"],
  ["de", 21, "other"],
  ["fr", 0, "one"],
  ["ko", 1, "other"],
  // CLDR selects "many" here, a form that the catalogs omit.
  ["fr", 1_000_000, "other"],
])("%s with count %i selects the form %j", (language, count, expectedForm) => {
  const catalog = { message: { one: "one", other: "other" } };
  const t = createTranslator(language, catalog, String);
  expect(t("message", { count })).toBe(expectedForm);
});

test("count is rendered by formatNumber", async () => {
  const t = await loadTranslator("en", (count) => count.toLocaleString("en"));
  expect(t("milestones.days", { count: 1000 })).toBe("1,000 days together");
});

test("a placeholder or replacement pattern inside a value stays plain text", async () => {
  const t = await loadTranslator("en");
  const textArbitrary = fc.string({
    unit: fc.constantFrom(
      "%{nameA}",
      "%{nameB}",
      "$1",
      "$$",
      ...METACHARACTER_TEXTS,
    ),
  });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (nameA, nameB) => {
      expect(t("import.couple", { nameA, nameB })).toBe(`${nameA} & ${nameB}`);
    }),
  );
});

test("a translator is unaffected by one that is created later", async () => {
  const t = await loadTranslator("en");
  await loadTranslator("ru");
  expect(t("units.dates", { count: 21 })).toBe("21 dates");
});
