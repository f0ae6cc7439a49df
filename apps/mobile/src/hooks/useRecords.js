import { listDrafts } from "@/db/drafts";
import {
  countRecords,
  dismissFeedback,
  getNextPlannedRecord,
  getRecordNeedingFeedback,
  updateRecord,
} from "@/db/records";
import { deleteRecord, loadRecord } from "@/workflows/records";
import { useAction, useDatabaseAction } from "./useAction";
import { useToday } from "./useClock";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useRecord(recordId) {
  return useDatabaseQuery(["records", "detail", recordId], (database) =>
    loadRecord(database, recordId),
  );
}

/** Reads the record once per visit: the open form owns the values after that. */
export function useEditableRecord(recordId) {
  return useDatabaseQuery(
    ["recordEditor", recordId],
    (database) => loadRecord(database, recordId),
    { gcTime: 0 },
  );
}

export function useRecordCount() {
  return useDatabaseQuery(["records", "count"], countRecords);
}

export function useDrafts() {
  return useDatabaseQuery(["records", "drafts"], listDrafts).data ?? [];
}

export function useNextPlannedRecord() {
  const today = useToday();
  return useDatabaseQuery(["records", "nextPlanned", today], (database) =>
    getNextPlannedRecord(database, today),
  ).data;
}

export function useRecordNeedingFeedback() {
  return useDatabaseQuery(["records", "feedback"], getRecordNeedingFeedback)
    .data;
}

/** Returns changeRecord({ id, ...changes }). */
export function useChangeRecord() {
  return useDatabaseAction({
    write: (transaction, { id, ...changes }) =>
      updateRecord(transaction, id, changes),
    invalidates: ["records"],
    allowsOverlap: true,
  }).run;
}

export function useDismissFeedback() {
  return useDatabaseAction({ write: dismissFeedback, invalidates: ["records"] })
    .run;
}

export function useDeleteRecord(onSuccess) {
  return useAction({
    perform: deleteRecord,
    invalidates: ["records"],
    errorKey: "errors.deleteFailed",
    onSuccess,
  }).run;
}
