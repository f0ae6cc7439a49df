import * as fc from "fast-check";
import { loadStats } from "@/workflows/stats";
import { createRecordDatabase } from "../support/recordDatabase";

async function loadStatsFor(records) {
  return loadStats(await createRecordDatabase(records), "2027-01-07");
}

/** `name` is both the category id and the place name. */
function buildVisits(name, count, overrides) {
  return Array(count).fill({ categoryId: name, placeName: name, ...overrides });
}

function expectRankings({ topCategories, topPlaces }, expectedRows) {
  expect(topCategories.map((row) => [row.categoryId, row.count])).toEqual(
    expectedRows,
  );
  expect(topPlaces.map((row) => [row.name, row.count])).toEqual(expectedRows);
}

test("planned and skipped records count nowhere", async () => {
  const stats = await loadStatsFor([
    { status: "planned", placeName: "Luna", date: "2027-01-07" },
    { status: "skipped", placeName: "Luna", date: "2027-01-06" },
  ]);
  expect(stats).toMatchObject({
    totalCount: 0,
    streaks: { current: 0, best: 0, needsDateThisWeek: false },
    months: Array(12).fill({ count: 0 }),
    topCategories: [],
    topPlaces: [],
    triedCategoryIds: [],
  });
});

describe("with six categories and places", () => {
  const records = [..."abcdef"].flatMap((name, index) =>
    buildVisits(name, index + 1),
  );

  test("the rankings hold the top five by count", async () => {
    expectRankings(await loadStatsFor(records), [
      ["f", 6],
      ["e", 5],
      ["d", 4],
      ["c", 3],
      ["b", 2],
    ]);
  });

  test("the total and the tried categories include the sixth", async () => {
    const { totalCount, triedCategoryIds } = await loadStatsFor(records);
    expect(totalCount).toBe(21);
    expect(triedCategoryIds.sort()).toEqual([..."abcdef"]);
  });
});

test("a done record in a future week counts in the total and the rankings", async () => {
  const stats = await loadStatsFor(buildVisits("a", 1, { date: "2027-03-01" }));
  expect(stats.totalCount).toBe(1);
  expectRankings(stats, [["a", 1]]);
});

test("ties have the same order for any insertion order", async () => {
  const records = [
    ...[..."abcdef"].flatMap((name) => buildVisits(name, 2)),
    ...buildVisits("latest", 2, { date: "2027-01-01" }),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(records, { minLength: records.length }),
      async (shuffledRecords) => {
        expectRankings(
          await loadStatsFor(shuffledRecords),
          ["latest", "a", "b", "c", "d"].map((name) => [name, 2]),
        );
      },
    ),
    { numRuns: 10 },
  );
});

test.each([
  [[" Café Luna", "CAFÉ LUNA", "Cafe\u0301 Luna"]],
  [["Парк Горького", "ПАРК ГОРЬКОГО ", "парк горького"]],
  [["한강", "한강".normalize("NFD"), " 한강 "]],
])("the spellings %j are one place, shown as typed", async (spellings) => {
  const { topPlaces } = await loadStatsFor(
    spellings.map((placeName) => ({ placeName })),
  );
  expect(topPlaces).toMatchObject([{ count: 3 }]);
  expect(spellings.map((text) => text.trim())).toContain(topPlaces[0].name);
});

test("a blank place name is not a place", async () => {
  const { topPlaces } = await loadStatsFor(
    [null, "", "  "].map((placeName) => ({ placeName })),
  );
  expect(topPlaces).toEqual([]);
});

test("a deleted category is ranked under its latest snapshot", async () => {
  const { topCategories } = await loadStatsFor([
    { categoryId: "deleted", categoryNameSnapshot: "New", date: "2026-05-01" },
    { categoryId: "deleted", categoryNameSnapshot: "Old", date: "2025-05-01" },
  ]);
  expect(topCategories).toEqual([
    { categoryId: "deleted", categoryNameSnapshot: "New", count: 2 },
  ]);
});
