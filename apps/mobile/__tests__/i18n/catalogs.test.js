import { loadCatalog } from "@/i18n/catalogs";
import { PLURAL_RULES } from "@/i18n/translator";
import { LANGUAGES } from "@/utils/languages";
import { flattenCatalog } from "../support/catalog";

async function loadMessages(language) {
  return flattenCatalog(await loadCatalog(language));
}

function listForms(message) {
  return typeof message === "string" ? [message] : Object.values(message);
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort();
}

function listPluralCategories(language) {
  const counts = Array.from({ length: 201 }, (_, count) => count);
  const categories = counts.map((count) => PLURAL_RULES[language](count));
  return [...new Set([...categories, "other"])].sort();
}

describe.each(LANGUAGES)("the %s catalog", (language) => {
  let messages;
  let englishMessages;

  beforeAll(async () => {
    messages = await loadMessages(language);
    englishMessages = await loadMessages("en");
  });

  test("has exactly the English keys", () => {
    expect(Object.keys(messages).sort()).toEqual(
      Object.keys(englishMessages).sort(),
    );
  });

  test("has no blank text", () => {
    const blankKeys = Object.keys(messages).filter((key) =>
      listForms(messages[key]).some((text) => text.trim() === ""),
    );
    expect(blankKeys).toEqual([]);
  });

  test("has the English placeholders in every form", () => {
    for (const [key, englishMessage] of Object.entries(englishMessages)) {
      const expected = listPlaceholders(listForms(englishMessage)[0]);
      for (const text of listForms(messages[key])) {
        expect([key, listPlaceholders(text)]).toEqual([key, expected]);
      }
    }
  });

  test("has every plural form of its language", () => {
    for (const [key, englishMessage] of Object.entries(englishMessages)) {
      if (typeof englishMessage === "string") continue;
      expect([key, Object.keys(messages[key]).sort()]).toEqual([
        key,
        listPluralCategories(language),
      ]);
    }
  });
});

test.each(LANGUAGES.filter((language) => language !== "en"))(
  "the %s catalog repeats no English sentence",
  async (language) => {
    const messages = await loadMessages(language);
    const englishMessages = await loadMessages("en");
    const untranslatedKeys = Object.keys(messages).filter(
      (key) =>
        messages[key] === englishMessages[key] &&
        /\w+ \w+ \w+/.test(messages[key]),
    );
    expect(untranslatedKeys).toEqual([]);
  },
);
