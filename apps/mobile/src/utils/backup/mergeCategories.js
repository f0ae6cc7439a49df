import { createBuiltInCategories } from "@/utils/builtInCategories";

/** Deterministic, so that a repeated merge finds the category that it added. */
function findUnusedId(id, usedIds) {
  return usedIds.has(id) ? findUnusedId(`${id}+`, usedIds) : id;
}

export function addMissingBuiltIns(categories, createdAt) {
  const ids = new Set(categories.map(({ id }) => id));
  const keys = new Set(categories.map(({ builtInKey }) => builtInKey));
  const missingBuiltIns = createBuiltInCategories(createdAt)
    .filter(({ builtInKey }) => !keys.has(builtInKey))
    .map((category) => ({ ...category, id: findUnusedId(category.id, ids) }));
  return [...categories, ...missingBuiltIns];
}

/**
 * Returns the categories to add, and toLocalRecord(record), which replaces the
 * file's categoryId with the id of the same category on this phone.
 */
export function planCategoryMerge(localCategories, incomingCategories) {
  const localIds = new Set(localCategories.map(({ id }) => id));
  const builtInIdsByKey = new Map(
    localCategories
      .filter(({ builtInKey }) => builtInKey !== null)
      .map(({ builtInKey, id }) => [builtInKey, id]),
  );
  const builtInIds = new Set(builtInIdsByKey.values());
  const localIdsByIncomingId = new Map();
  const newCategories = [];

  for (const category of incomingCategories) {
    const reservedIds = category.builtInKey === null ? builtInIds : localIds;
    const id =
      builtInIdsByKey.get(category.builtInKey) ??
      findUnusedId(category.id, reservedIds);
    localIdsByIncomingId.set(category.id, id);
    if (!localIds.has(id)) newCategories.push({ ...category, id });
  }

  function toLocalRecord(record) {
    const categoryId =
      localIdsByIncomingId.get(record.categoryId) ?? record.categoryId;
    return { ...record, categoryId };
  }

  return { newCategories, toLocalRecord };
}
