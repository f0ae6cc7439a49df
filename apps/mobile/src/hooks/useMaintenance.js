import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { listDrafts } from "@/db/drafts";
import { completePastRecords } from "@/db/records";
import { toDay } from "@/utils/days";
import { deleteTemporaryData } from "@/workflows/cleanup";
import { useAction, useDatabaseAction } from "./useAction";
import { useOnForeground, useToday } from "./useClock";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";

const TABS_BY_REMINDER_KIND = { dated: "couple", weekly: "roulette" };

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

/** Runs once per launch. An import awaits it, or it would delete staged photos. */
export function ensureLaunchCleanup(queryClient, services) {
  return queryClient.prefetchQuery({
    queryKey: ["launchCleanup"],
    async queryFn() {
      try {
        await deleteTemporaryData(services);
      } catch (error) {
        // A retry could overlap an import, so it is left to the next launch.
        console.warn("deleteTemporaryData failed", error);
      }
      return null;
    },
    gcTime: Infinity,
  });
}

/** Deletes leftover files, then reopens an editor that was killed during a pick. */
export function useLaunchRecovery(navigation) {
  const queryClient = useQueryClient();
  const { run: recoverState } = useAction({
    async perform(services) {
      await ensureLaunchCleanup(queryClient, services);
      const drafts = await listDrafts(services.database);
      return drafts.find((draft) => draft.isPickingPhotos);
    },
    errorKey: "errors.openFailed",
    onSuccess(draft) {
      if (draft)
        navigation.navigate("recordEditor", { recordId: draft.recordId });
    },
  });

  useEffect(() => {
    recoverState();
  }, [recoverState]);
}

export function useNotificationTaps(navigation) {
  const { scheduler } = useServices();
  const hasProfile = Boolean(useProfile());

  useEffect(() => {
    if (!hasProfile) return;
    return scheduler.subscribeToTaps((kind) =>
      navigation.navigate(
        "tabs",
        { screen: TABS_BY_REMINDER_KIND[kind] },
        { pop: true },
      ),
    );
  }, [hasProfile, navigation, scheduler]);
}
