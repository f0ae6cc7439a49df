import { createBuiltInCategories } from "@/utils/builtInCategories";
import {
  getCategoryLabel,
  getCategoryTags,
  getRecordCategory,
  groupCategories,
} from "@/utils/categories";
import { LANGUAGES } from "@/utils/languages";
import { categorySchema } from "@/utils/schemas";
import { buildCategory, buildRecord } from "../support/factories";
import { loadTranslator } from "../support/translators";

const builtIns = createBuiltInCategories("2027-01-07T12:00:00.000Z");
const cafe = builtIns.find(({ builtInKey }) => builtInKey === "cafe");

describe("built-in categories", () => {
  test.each(["id", "builtInKey", "emoji"])("have 32 distinct %ss", (field) => {
    expect(builtIns).toHaveLength(32);
    expect(new Set(builtIns.map((category) => category[field])).size).toBe(32);
  });

  test.each(["morning", "afternoon", "evening", "night"])(
    "include three free non-outdoor entries for the %s",
    (time) => {
      const matches = builtIns.filter(
        ({ budget, setting, times }) =>
          budget === "free" && setting !== "outdoor" && times.includes(time),
      );
      expect(matches.length).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(LANGUAGES)(
    "pass the editor's validation in %s",
    async (language) => {
      const t = await loadTranslator(language);
      const invalidCategories = builtIns
        .map((category) => ({
          ...category,
          name: getCategoryLabel(category, t),
        }))
        .filter((category) => !categorySchema.isValidSync(category));
      expect(invalidCategories).toEqual([]);
    },
  );

  test.each(LANGUAGES)("have distinct names in %s", async (language) => {
    const t = await loadTranslator(language);
    const labels = builtIns.map((category) => getCategoryLabel(category, t));
    expect(new Set(labels).size).toBe(32);
  });
});

describe("getCategoryLabel", () => {
  test("translates a built-in whose other fields were edited", async () => {
    const t = await loadTranslator("ko");
    const label = getCategoryLabel({ ...cafe, emoji: "🍵", budget: "high" }, t);
    expect(label).toContain("카페");
  });

  test("prefers an edited name to the translation", async () => {
    const t = await loadTranslator("ko");
    expect(getCategoryLabel({ ...cafe, name: "Tea" }, t)).toBe("Tea");
  });
});

test.each([
  [
    { budget: "low", setting: "indoor", times: ["morning", "night"] },
    ["Low budget", "Indoor", "Morning", "Night"],
  ],
  [
    {
      budget: "free",
      setting: "either",
      times: ["morning", "afternoon", "evening", "night"],
    },
    ["Free", "Indoor or outdoor", "Any time"],
  ],
])("getCategoryTags describes %j", async (category, expectedTags) => {
  const t = await loadTranslator("en");
  expect(getCategoryTags(category, t)).toEqual(expectedTags);
});

describe("groupCategories", () => {
  test("returns the four groups in display order", () => {
    expect(groupCategories([]).map(({ group }) => group)).toEqual([
      "favorites",
      "active",
      "disabled",
      "blacklisted",
    ]);
  });

  test.each([
    [{}, "active"],
    [{ favorite: true }, "favorites"],
    [{ enabled: false }, "disabled"],
    [{ enabled: false, favorite: true }, "disabled"],
    [{ blacklisted: true }, "blacklisted"],
    [{ blacklisted: true, favorite: true }, "blacklisted"],
    [{ blacklisted: true, enabled: false }, "blacklisted"],
    [{ blacklisted: true, enabled: false, favorite: true }, "blacklisted"],
  ])("puts %j in %s only", (flags, expectedGroup) => {
    const category = buildCategory(flags);
    const nonEmptyGroups = groupCategories([category]).filter(
      ({ categories }) => categories.length > 0,
    );
    expect(nonEmptyGroups).toEqual([
      { group: expectedGroup, categories: [category] },
    ]);
  });
});

describe("getRecordCategory", () => {
  const record = buildRecord({ categoryId: "c1", categoryNameSnapshot: "Old" });

  test("returns the live name while the category exists", () => {
    const categories = [{ id: "c1", label: "Renamed" }];
    expect(getRecordCategory(record, categories).label).toBe("Renamed");
  });

  test("returns the snapshot after the category is deleted", () => {
    const categories = [{ id: "c2", label: "Other" }];
    expect(getRecordCategory(record, categories)).toEqual({
      id: "c1",
      label: "Old",
      emoji: expect.any(String),
    });
  });
});
