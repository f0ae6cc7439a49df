import { getWeekIndex } from "./days";

/** `weekIndexes` holds getWeekIndex() of every done record, in any order. */
export function calculateStreaks(weekIndexes, today) {
  const currentWeek = getWeekIndex(today);
  const weeks = new Set(weekIndexes.filter((week) => week <= currentWeek));

  function countWeeksEndingAt(lastWeek) {
    let weekCount = 0;
    while (weeks.has(lastWeek - weekCount)) weekCount += 1;
    return weekCount;
  }

  let best = 0;
  for (const week of weeks) {
    if (!weeks.has(week + 1)) best = Math.max(best, countWeeksEndingAt(week));
  }

  const hasDateThisWeek = weeks.has(currentWeek);
  const current = countWeeksEndingAt(
    hasDateThisWeek ? currentWeek : currentWeek - 1,
  );
  return { current, best, needsDateThisWeek: current > 0 && !hasDateThisWeek };
}
