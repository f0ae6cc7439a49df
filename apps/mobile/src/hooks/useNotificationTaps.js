import { useEffect } from "react";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";

const TABS_BY_REMINDER_KIND = { dated: "couple", weekly: "roulette" };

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
