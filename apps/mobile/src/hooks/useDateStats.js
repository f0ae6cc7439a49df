import { loadStats } from "@/workflows/stats";
import { useToday } from "./useClock";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useDateStats() {
  const today = useToday();
  return useDatabaseQuery(["records", "stats", today], (database) =>
    loadStats(database, today),
  );
}
