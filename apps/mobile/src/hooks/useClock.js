import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { toDay } from "@/utils/days";

const MINUTE_MS = 60_000;

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

function subscribeToClock(listener) {
  let timer;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Re-evaluates selectValue(now), a primitive, each minute and on foreground. */
export function useClock(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
}

export function useToday() {
  return useClock(toDay);
}

export function useOnForeground(listener) {
  const handleForeground = useEffectEvent(listener);
  useEffect(() => subscribeToForeground(() => handleForeground()), []);
}
