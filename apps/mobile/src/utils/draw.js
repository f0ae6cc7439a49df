import { BUDGETS } from "./model";

const FAVORITE_WEIGHT = 3;

// Applied in order. `cause` identifies the rule that removed the last category.
const ELIGIBILITY_RULES = [
  {
    cause: "categories",
    accepts: (category) => category.enabled && !category.blacklisted,
  },
  {
    cause: "time",
    accepts: (category, { timeOfDay }) => category.times.includes(timeOfDay),
  },
  {
    cause: "budget",
    accepts: (category, { budgetMax }) =>
      budgetMax === null ||
      BUDGETS.indexOf(category.budget) <= BUDGETS.indexOf(budgetMax),
  },
  {
    cause: "weather",
    accepts: (category, { excludesOutdoor }) =>
      !excludesOutdoor || category.setting !== "outdoor",
  },
];

export function getTimeOfDay(hour) {
  if (hour >= 5 && hour <= 11) return "morning";
  if (hour >= 12 && hour <= 16) return "afternoon";
  if (hour >= 17 && hour <= 20) return "evening";
  return "night";
}

/**
 * `criteria` is { timeOfDay, budgetMax, excludesOutdoor }.
 * `emptyCause` is null unless `candidates` is empty.
 */
export function findCandidates(categories, criteria) {
  let candidates = categories;
  for (const { cause, accepts } of ELIGIBILITY_RULES) {
    candidates = candidates.filter((category) => accepts(category, criteria));
    if (candidates.length === 0) return { candidates, emptyCause: cause };
  }
  return { candidates, emptyCause: null };
}

export function getWeight(category) {
  return category.favorite ? FAVORITE_WEIGHT : 1;
}

/** `randomValue` is uniform in [0, 1). */
export function drawCategory(candidates, previousCategoryId, randomValue) {
  const pool =
    candidates.length > 1
      ? candidates.filter((category) => category.id !== previousCategoryId)
      : candidates;
  const weightedPool = pool.flatMap((category) =>
    Array(getWeight(category)).fill(category),
  );
  return weightedPool[Math.floor(randomValue * weightedPool.length)];
}
