import {
  deleteCustomCategory,
  listCategories,
  updateCategory,
} from "@/db/categories";
import { getRecord } from "@/db/records";
import { buildCategory } from "../support/factories";
import { createRecordDatabase, listIds } from "../support/recordDatabase";

const POTTERY = buildCategory({ id: "pottery", times: ["morning", "night"] });

let database;

beforeEach(async () => {
  database = await createRecordDatabase(
    [{ id: "r1", categoryId: "pottery", categoryNameSnapshot: POTTERY.name }],
    { categories: [POTTERY] },
  );
});

function changeCategory(categoryId, changes) {
  return database.runTransaction((transaction) =>
    updateCategory(transaction, categoryId, changes),
  );
}

function deleteCategory(categoryId) {
  return database.runTransaction((transaction) =>
    deleteCustomCategory(transaction, categoryId),
  );
}

test("a custom category is read back unchanged", async () => {
  expect(await listCategories(database)).toContainEqual(POTTERY);
});

test("overlapping changes to one category are all stored", async () => {
  await Promise.all([
    changeCategory("pottery", { favorite: true }),
    changeCategory("pottery", { enabled: false }),
    changeCategory("pottery", { blacklisted: true }),
  ]);
  expect(await listCategories(database)).toContainEqual({
    ...POTTERY,
    favorite: true,
    enabled: false,
    blacklisted: true,
  });
});

test("a change keeps the order of the list", async () => {
  const initialIds = listIds(await listCategories(database));
  await changeCategory("builtin-cafe", { name: "Tea house" });
  expect(listIds(await listCategories(database))).toEqual(initialIds);
});

test("a built-in category cannot be deleted", async () => {
  await deleteCategory("builtin-cafe");
  expect(listIds(await listCategories(database))).toContain("builtin-cafe");
});

test("deleting a custom category keeps its records", async () => {
  await deleteCategory("pottery");
  expect(listIds(await listCategories(database))).not.toContain("pottery");
  expect(await getRecord(database, "r1")).toMatchObject({
    categoryId: "pottery",
    categoryNameSnapshot: "Pottery class",
  });
});
