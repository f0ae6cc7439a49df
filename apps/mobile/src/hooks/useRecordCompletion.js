import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { completePastRecords } from "@/db/records";
import { toDay } from "@/utils/days";
import { useDatabaseAction } from "./useAction";
import { useOnForeground, useToday } from "./useClock";

/** Marks past planned records as done at launch, on foreground and at midnight. */
export function useRecordCompletion() {
  const queryClient = useQueryClient();
  const today = useToday();
  const { run: completeRecords } = useDatabaseAction({
    write: (transaction) => completePastRecords(transaction, toDay(new Date())),
    allowsOverlap: true,
    onSuccess(changedCount) {
      if (changedCount > 0) {
        queryClient.invalidateQueries({ queryKey: ["records"] });
      }
    },
  });

  useEffect(() => {
    completeRecords();
  }, [completeRecords, today]);
  useOnForeground(completeRecords);
}
