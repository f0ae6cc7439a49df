import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { listDrafts } from "@/db/drafts";
import { deleteTemporaryData } from "@/workflows/cleanup";
import { useAction } from "./useAction";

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
