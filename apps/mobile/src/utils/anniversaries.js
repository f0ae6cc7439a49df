import { countDaysBetween, getYear, shiftDay, shiftDayByYears } from "./days";

const MILESTONE_DAY_INTERVAL = 100;

/** Returns the first occurrence on or after `fromDay`, or null if none is left. */
export function getNextOccurrence({ date, repeatsYearly }, fromDay) {
  if (date >= fromDay) return date;
  if (!repeatsYearly) return null;
  const yearCount = getYear(fromDay) - getYear(date);
  const occurrence = shiftDayByYears(date, yearCount);
  return occurrence >= fromDay
    ? occurrence
    : shiftDayByYears(date, yearCount + 1);
}

function compareOccurrences(first, second) {
  return Date.parse(first.occurrence) - Date.parse(second.occurrence);
}

/** Sorts by next occurrence. Past anniversaries come last, most recent first. */
export function sortAnniversaries(anniversaries, today) {
  const entries = anniversaries.map((anniversary) => {
    const occurrence =
      getNextOccurrence(anniversary, today) ?? anniversary.date;
    return {
      ...anniversary,
      occurrence,
      daysLeft: countDaysBetween(today, occurrence),
      yearCount: getYear(occurrence) - getYear(anniversary.date),
    };
  });
  entries.sort(compareOccurrences);
  return [
    ...entries.filter((entry) => entry.daysLeft >= 0),
    ...entries.filter((entry) => entry.daysLeft < 0).reverse(),
  ];
}

/** Returns the next `limit` milestones: every 100th day and every year. */
export function listMilestones(firstDate, today, limit) {
  const todayNumber = countDaysBetween(firstDate, today) + 1;
  const firstInterval = Math.max(
    1,
    Math.ceil(todayNumber / MILESTONE_DAY_INTERVAL),
  );
  const firstYearCount = Math.max(1, getYear(today) - getYear(firstDate));

  const milestones = [];
  for (let index = 0; index <= limit; index += 1) {
    const dayCount = (firstInterval + index) * MILESTONE_DAY_INTERVAL;
    const yearCount = firstYearCount + index;
    milestones.push(
      {
        unit: "days",
        count: dayCount,
        occurrence: shiftDay(firstDate, dayCount - 1),
      },
      {
        unit: "years",
        count: yearCount,
        occurrence: shiftDayByYears(firstDate, yearCount),
      },
    );
  }
  return milestones
    .filter((milestone) => milestone.occurrence >= today)
    .sort(compareOccurrences)
    .slice(0, limit)
    .map((milestone) => ({
      ...milestone,
      daysLeft: countDaysBetween(today, milestone.occurrence),
    }));
}
