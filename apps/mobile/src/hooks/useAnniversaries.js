import { listAnniversaries } from "@/db/anniversaries";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useAnniversaries() {
  return useDatabaseQuery(["anniversaries"], listAnniversaries);
}
