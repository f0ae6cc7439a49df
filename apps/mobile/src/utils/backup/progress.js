const YIELD_INTERVAL_MS = 40;
const REPORT_INTERVAL_MS = 100;

export class CancellationError extends Error {}

/** Connects a long task to its `signal` and its `onProgress(fraction)`. */
export function createProgressTracker({ signal, onProgress }) {
  let fraction = 0;
  let lastYieldTime = Date.now();
  let lastReportTime = 0;

  function throwIfAborted() {
    if (signal?.aborted) throw new CancellationError("signal was aborted");
  }

  return {
    setFraction(nextFraction) {
      fraction = nextFraction;
    },

    /**
     * File calls resolve as microtasks on the phone, so only a timer lets
     * rendering and touch events run. Rejects with CancellationError.
     */
    async yieldIfDue() {
      if (Date.now() - lastReportTime >= REPORT_INTERVAL_MS) {
        lastReportTime = Date.now();
        onProgress?.(fraction);
      }
      if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTime = Date.now();
      }
      throwIfAborted();
    },

    reportCompletion() {
      throwIfAborted();
      onProgress?.(1);
    },
  };
}
