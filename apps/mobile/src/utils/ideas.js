import { findBuiltInCategory } from "./builtInCategories";

// An idea key is "<builtInKey>.idea<number>", the path of its translation.
const IDEA_NAMES = ["idea1", "idea2", "idea3"];

function listIdeaKeys(builtInKey) {
  return IDEA_NAMES.map((ideaName) => `${builtInKey}.${ideaName}`);
}

export function isIdeaKey(text) {
  const [builtInKey] = text.split(".");
  return (
    findBuiltInCategory(builtInKey) !== undefined &&
    listIdeaKeys(builtInKey).includes(text)
  );
}

/**
 * Returns the category's idea keys from a random start, with `doneIdeaKeys` last.
 * A custom or renamed category has none. `randomValue` is uniform in [0, 1).
 */
export function orderIdeaKeys(category, doneIdeaKeys, randomValue) {
  if (category.builtInKey === null || category.name !== "") return [];
  const keys = listIdeaKeys(category.builtInKey);
  const startIndex = Math.floor(randomValue * keys.length);
  const rotatedKeys = [...keys.slice(startIndex), ...keys.slice(0, startIndex)];
  return [
    ...rotatedKeys.filter((key) => !doneIdeaKeys.includes(key)),
    ...rotatedKeys.filter((key) => doneIdeaKeys.includes(key)),
  ];
}

export function getIdeaText(ideaKey, t) {
  return t(`builtIns.${ideaKey}`);
}
