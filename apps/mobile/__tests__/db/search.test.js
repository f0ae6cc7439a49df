import { listCategories } from "@/db/categories";
import { listPlaceSuggestions, listRecordCards } from "@/db/history";
import { updateRecord } from "@/db/records";
import { getCategoryLabel } from "@/utils/categories";
import { createSearchTerms } from "@/utils/history";
import { buildCategory } from "../support/factories";
import { METACHARACTER_TEXTS } from "../support/metacharacterTexts";
import { createRecordDatabase, listIds } from "../support/recordDatabase";
import { loadTranslator } from "../support/translators";

async function searchIds(database, query, { language = "en", status } = {}) {
  const t = await loadTranslator(language);
  const categories = (await listCategories(database)).map((category) => ({
    ...category,
    label: getCategoryLabel(category, t),
  }));
  const searchTerms = createSearchTerms(query, categories);
  const cards = await listRecordCards(database, { searchTerms, status }, null);
  return listIds(cards).sort();
}

describe("search in notes and places", () => {
  test.each([
    ["CREME BRULEE", "Crème brûlée"],
    ["crème", "CREME"],
    ["cre\u0300me", "Crème"],
    ["東京", "昨日は東京タワーに行った"],
    ["ﾀﾜｰ", "昨日は東京タワーに行った"],
    ["한강", "오늘은한강에서 놀았다"],
    ["москв", "Вечер в МОСКВЕ"],
    ["da lat", "Đà Lạt"],
    ["STRASSE", "Hauptstraße"],
    ["joe's", "Joe’s Diner"],
    ["🍣", "So much 🍣!"],
    ...METACHARACTER_TEXTS.map((text) => [text, `before ${text} after`]),
  ])("%j finds %j only", async (query, text) => {
    const database = await createRecordDatabase([
      { id: "note", note: text },
      { id: "place", placeName: text },
      { id: "other", note: "1000 abc count 京都", placeName: "Harbor" },
    ]);
    expect(await searchIds(database, query)).toEqual(["note", "place"]);
  });

  test("finds the end of a 2,000-character note", async () => {
    const note = "fireworks".padStart(2000, "la\n");
    const database = await createRecordDatabase([{ id: "r1", note }]);
    expect(await searchIds(database, "fireworks")).toEqual(["r1"]);
  });

  test("every term must match, in any field and order", async () => {
    const database = await createRecordDatabase([
      { id: "both", note: "Rainy day", placeName: "Luna" },
      { id: "note", note: "Rainy day" },
      { id: "place", placeName: "Luna" },
    ]);
    expect(await searchIds(database, " luna\u3000cafe  rainy")).toEqual([
      "both",
    ]);
  });

  test.each([
    ["a blank query", " \n"],
    ["a query of 2,000 terms", "rain ".repeat(2000)],
  ])("accepts %s", async (_, query) => {
    const database = await createRecordDatabase([{ id: "r1", note: "Rain" }]);
    expect(await searchIds(database, query)).toEqual(["r1"]);
  });

  test("combines with the status filter", async () => {
    const database = await createRecordDatabase([
      { id: "done", placeName: "Luna" },
      { id: "skipped", placeName: "Luna", status: "skipped" },
    ]);
    expect(await searchIds(database, "luna", { status: "done" })).toEqual([
      "done",
    ]);
  });

  test("follows an edit of the note", async () => {
    const database = await createRecordDatabase([{ id: "r1", note: "Tulips" }]);
    await database.runTransaction((transaction) =>
      updateRecord(transaction, "r1", { note: "Roses" }),
    );
    expect(await searchIds(database, "tulips")).toEqual([]);
    expect(await searchIds(database, "roses")).toEqual(["r1"]);
  });
});

describe("search in category names", () => {
  test.each([
    ["a built-in's name", "en", "CAFE", ["builtIn"]],
    ["a built-in's translated name", "ko", "카페", ["builtIn"]],
    ["a renamed category's live name", "en", "ceramique", ["renamed"]],
    ["a renamed category's snapshot", "en", "pottery", []],
    ["a deleted category's snapshot", "en", "escalade", ["deleted"]],
  ])("%s (%s, %j) finds %j", async (_, language, query, expectedIds) => {
    const database = await createRecordDatabase(
      [
        { id: "builtIn", categoryId: "builtin-cafe" },
        { id: "renamed", categoryId: "c1", categoryNameSnapshot: "Pottery" },
        { id: "deleted", categoryId: "c2", categoryNameSnapshot: "Éscalade" },
      ],
      { categories: [buildCategory({ id: "c1", name: "Céramique" })] },
    );
    expect(await searchIds(database, query, { language })).toEqual(expectedIds);
  });
});

describe("listPlaceSuggestions", () => {
  test.each([
    ["", ["Café Luna", "Luna Park", "100% Vegan"]],
    [" LUNA ", ["Café Luna", "Luna Park"]],
    ["cafe", ["Café Luna"]],
    ["%", ["100% Vegan"]],
    ["harbor", []],
  ])("%j suggests %j, most visited first", async (query, expectedNames) => {
    const database = await createRecordDatabase([
      { placeName: "CAFÉ LUNA", date: "2026-01-01" },
      { placeName: " Café Luna", date: "2026-02-01" },
      { placeName: "100% Vegan", date: "2026-03-01" },
      { placeName: "Luna Park", date: "2026-04-01" },
      { placeName: " " },
      { placeName: null },
    ]);
    expect(await listPlaceSuggestions(database, query)).toEqual(expectedNames);
  });
});
