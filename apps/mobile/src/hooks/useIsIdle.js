import { useEffect, useState } from "react";

const IDLE_TIMEOUT_MS = 500;

/** Becomes true once the JavaScript thread is idle after the first render. */
export function useIsIdle() {
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    const handle = requestIdleCallback(() => setIsIdle(true), {
      timeout: IDLE_TIMEOUT_MS,
    });
    return () => cancelIdleCallback(handle);
  }, []);
  return isIdle;
}
