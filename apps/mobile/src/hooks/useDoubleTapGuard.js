import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns runOnce(action), for controls that show the next item after a tap. */
export function useDoubleTapGuard() {
  const lastRunTimeRef = useRef(-Infinity);
  return function runOnce(action) {
    const now = performance.now();
    if (now - lastRunTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunTimeRef.current = now;
    action();
  };
}
