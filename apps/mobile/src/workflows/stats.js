import {
  countDoneByCategory,
  countDoneByMonth,
  countDoneByPlace,
  listDoneWeekIndexes,
} from "@/db/stats";
import { getMonth, shiftMonth } from "@/utils/days";
import { calculateStreaks } from "@/utils/streaks";

const RANKING_SIZE = 5;
const CHART_MONTH_COUNT = 12;

export async function loadStats(database, today) {
  const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    shiftMonth(getMonth(today), index + 1 - CHART_MONTH_COUNT),
  );
  const [weekIndexes, monthCounts, categoryCounts, topPlaces] =
    await Promise.all([
      listDoneWeekIndexes(database),
      countDoneByMonth(database, months[0]),
      countDoneByCategory(database),
      countDoneByPlace(database, RANKING_SIZE),
    ]);

  return {
    totalCount: categoryCounts.reduce((sum, row) => sum + row.count, 0),
    streaks: calculateStreaks(weekIndexes, today),
    months: months.map((month) => ({
      month,
      count: monthCounts.find((row) => row.month === month)?.count ?? 0,
    })),
    topCategories: categoryCounts.slice(0, RANKING_SIZE),
    topPlaces,
    triedCategoryIds: categoryCounts.map((row) => row.categoryId),
  };
}
