import * as fc from "fast-check";
import { drawCategory, findCandidates, getTimeOfDay } from "@/utils/draw";
import { DEFAULT_SPIN_FILTERS } from "@/utils/settings";
import { buildCategory } from "../support/factories";
import { randomValueArbitrary } from "../support/randomValues";

const BUDGET_RANKS = { free: 0, low: 1, medium: 2, high: 3 };
const TIMES = ["morning", "afternoon", "evening", "night"];

const budgetArbitrary = fc.constantFrom(...Object.keys(BUDGET_RANKS));
const criteriaArbitrary = fc.record({
  timeOfDay: fc.constantFrom(...TIMES),
  budgetMax: fc.option(budgetArbitrary),
  excludesOutdoor: fc.boolean(),
});
const categoryArbitrary = fc.record({
  id: fc.uuid(),
  budget: budgetArbitrary,
  setting: fc.constantFrom("indoor", "outdoor", "either"),
  times: fc.subarray(TIMES, { minLength: 1 }),
  enabled: fc.boolean(),
  favorite: fc.boolean(),
  blacklisted: fc.boolean(),
});

function createPoolArbitrary(minLength) {
  return fc.uniqueArray(categoryArbitrary, {
    selector: ({ id }) => id,
    minLength,
    maxLength: 40,
    size: "max",
  });
}

function isEligible(category, { timeOfDay, budgetMax, excludesOutdoor }) {
  if (!category.enabled || category.blacklisted) return false;
  if (excludesOutdoor && category.setting === "outdoor") return false;
  if (!category.times.includes(timeOfDay)) return false;
  return BUDGET_RANKS[category.budget] <= BUDGET_RANKS[budgetMax ?? "high"];
}

test("getTimeOfDay maps all 24 hours", () => {
  expect(Array.from({ length: 24 }, (_, hour) => getTimeOfDay(hour))).toEqual([
    ...Array(5).fill("night"),
    ...Array(7).fill("morning"),
    ...Array(5).fill("afternoon"),
    ...Array(4).fill("evening"),
    ...Array(3).fill("night"),
  ]);
});

test("the default filters are no budget cap, weather off and time auto", () => {
  expect(DEFAULT_SPIN_FILTERS).toEqual({
    budgetMax: null,
    weatherAware: false,
    timeOfDay: "auto",
  });
});

describe("findCandidates", () => {
  test("returns exactly the eligible categories", () => {
    fc.assert(
      fc.property(
        createPoolArbitrary(0),
        criteriaArbitrary,
        (pool, criteria) => {
          expect(findCandidates(pool, criteria).candidates).toEqual(
            pool.filter((category) => isEligible(category, criteria)),
          );
        },
      ),
    );
  });

  test.each([
    [{}, null],
    [{ enabled: false }, "categories"],
    [{ blacklisted: true }, "categories"],
    [{ enabled: false, budget: "high" }, "categories"],
    [{ times: ["evening"] }, "time"],
    [{ budget: "medium" }, "budget"],
    [{ setting: "outdoor" }, "weather"],
  ])("with one category %j, emptyCause is %s", (overrides, expectedCause) => {
    const { emptyCause } = findCandidates([buildCategory(overrides)], {
      timeOfDay: "afternoon",
      budgetMax: "low",
      excludesOutdoor: true,
    });
    expect(emptyCause).toBe(expectedCause);
  });
});

describe("drawCategory", () => {
  test("draws an eligible category for any pool and filters", () => {
    fc.assert(
      fc.property(
        createPoolArbitrary(10),
        criteriaArbitrary,
        randomValueArbitrary,
        (pool, criteria, randomValue) => {
          const { candidates } = findCandidates(pool, criteria);
          fc.pre(candidates.length > 0);
          const winner = drawCategory(candidates, pool[0].id, randomValue);
          expect(isEligible(winner, criteria)).toBe(true);
        },
      ),
    );
  });

  test("never repeats the previous category among several", () => {
    fc.assert(
      fc.property(
        createPoolArbitrary(2),
        randomValueArbitrary,
        (candidates, randomValue) => {
          const previous = drawCategory(candidates, null, randomValue);
          const winner = drawCategory(candidates, previous.id, randomValue);
          expect(winner.id).not.toBe(previous.id);
        },
      ),
    );
  });

  test.each([true, false])(
    "repeats the only candidate (favorite: %s)",
    (favorite) => {
      const category = buildCategory({ favorite });
      expect(drawCategory([category], category.id, 0.99)).toBe(category);
    },
  );

  test("gives favorites weight 3, others 1 and the previous category 0", () => {
    fc.assert(
      fc.property(createPoolArbitrary(2), fc.nat(), (candidates, index) => {
        const previous = candidates[index % candidates.length];
        const expectedIds = candidates
          .filter((category) => category !== previous)
          .flatMap(({ id, favorite }) => (favorite ? [id, id, id] : [id]));
        // Evenly spaced random values give the exact distribution.
        const drawnIds = expectedIds
          .map((_, sampleIndex) => (sampleIndex + 0.5) / expectedIds.length)
          .map((value) => drawCategory(candidates, previous.id, value).id);
        expect(drawnIds.sort()).toEqual(expectedIds.sort());
      }),
    );
  });
});
