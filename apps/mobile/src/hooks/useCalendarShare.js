import { runWithSystemUi } from "@/store/systemUiStore";
import { useAction } from "./useAction";

/** Returns shareEvent(event); see shareCalendarEvent for the fields. */
export function useCalendarShare() {
  return useAction({
    async perform(services, event) {
      const { shareCalendarEvent } = await import("@/workflows/calendarEvents");
      await runWithSystemUi(() => shareCalendarEvent(services, event));
    },
    errorKey: "errors.shareFailed",
  }).run;
}
