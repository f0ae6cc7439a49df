import * as fc from "fast-check";
import { createBuiltInCategories } from "@/utils/builtInCategories";
import { getIdeaText, isIdeaKey, orderIdeaKeys } from "@/utils/ideas";
import { buildCategory } from "../support/factories";
import { randomValueArbitrary } from "../support/randomValues";
import { loadTranslator } from "../support/translators";

const CAFE = buildCategory({ builtInKey: "cafe", name: "" });
const CAFE_IDEA_KEYS = ["cafe.idea1", "cafe.idea2", "cafe.idea3"];

test("the built-in categories have 96 distinct ideas", async () => {
  const t = await loadTranslator("en");
  const texts = createBuiltInCategories(CAFE.createdAt)
    .flatMap((category) => orderIdeaKeys(category, [], 0))
    .map((ideaKey) => getIdeaText(ideaKey, t))
    .filter((text) => !text.startsWith("[missing"));
  expect(new Set(texts).size).toBe(96);
});

test("ideas not yet done precede the done ones", () => {
  fc.assert(
    fc.property(
      fc.subarray(CAFE_IDEA_KEYS),
      randomValueArbitrary,
      (doneKeys, randomValue) => {
        const keys = orderIdeaKeys(CAFE, doneKeys, randomValue);
        expect([...keys].sort()).toEqual(CAFE_IDEA_KEYS);
        expect(keys.slice(3 - doneKeys.length).sort()).toEqual(doneKeys);
      },
    ),
  );
});

test("each idea can come first", () => {
  const firstKeys = [0.1, 0.5, 0.9].map(
    (randomValue) => orderIdeaKeys(CAFE, [], randomValue)[0],
  );
  expect(firstKeys.sort()).toEqual(CAFE_IDEA_KEYS);
});

test.each([
  ["custom", buildCategory()],
  ["renamed", { ...CAFE, name: "Tea house" }],
])("a %s category has no ideas", (_, category) => {
  expect(orderIdeaKeys(category, [], 0)).toEqual([]);
});

test.each([
  ["cafe.idea3", true],
  ["cafe.idea4", false],
  ["cafe.name", false],
  ["pottery.idea1", false],
  ["", false],
])("isIdeaKey(%j) is %s", (text, expected) => {
  expect(isIdeaKey(text)).toBe(expected);
});
