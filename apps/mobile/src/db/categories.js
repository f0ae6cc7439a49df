import { upsertRows } from "./rows";

function toCategoryRow(category) {
  return {
    id: category.id,
    builtInKey: category.builtInKey,
    name: category.name,
    emoji: category.emoji,
    budget: category.budget,
    setting: category.setting,
    times: category.times.join(","),
    enabled: Number(category.enabled),
    favorite: Number(category.favorite),
    blacklisted: Number(category.blacklisted),
    createdAt: category.createdAt,
  };
}

function fromCategoryRow(row) {
  return {
    ...row,
    times: row.times.split(","),
    enabled: row.enabled === 1,
    favorite: row.favorite === 1,
    blacklisted: row.blacklisted === 1,
  };
}

export async function listCategories(database) {
  const rows = await database.getAll("SELECT * FROM categories ORDER BY rowid");
  return rows.map(fromCategoryRow);
}

export function upsertCategories(transaction, categories) {
  return upsertRows(transaction, "categories", categories.map(toCategoryRow));
}

export async function updateCategory(transaction, categoryId, changes) {
  const row = await transaction.getFirst(
    "SELECT * FROM categories WHERE id = ?",
    [categoryId],
  );
  await upsertCategories(transaction, [
    { ...fromCategoryRow(row), ...changes },
  ]);
}

export function deleteCustomCategory(transaction, categoryId) {
  return transaction.run(
    "DELETE FROM categories WHERE id = ? AND builtInKey IS NULL",
    [categoryId],
  );
}
