import { useCallback, useMemo, useRef, useState } from "react";
import { drawCategory } from "@/utils/draw";
import { createSegments } from "@/utils/wheel";
import { useServices } from "./useServices";
import { useUpdateSettings } from "./useSettings";

/** `spin` is null, or { segments, winningSegment, randomValue, hasStopped }. */
export function useSpin(candidates) {
  const { haptics, settingsStore } = useServices();
  const updateSettings = useUpdateSettings();
  const [spin, setSpin] = useState(null);
  // A ref, because a second tap can arrive before the next render.
  const isSpinningRef = useRef(false);
  const segments = useMemo(() => createSegments(candidates), [candidates]);

  function startSpin() {
    if (isSpinningRef.current) return;
    if (candidates.length === 0) {
      setSpin(null);
      return;
    }
    isSpinningRef.current = true;
    const { previousCategoryId } = settingsStore.getState();
    const winner = drawCategory(candidates, previousCategoryId, Math.random());
    setSpin({
      segments,
      // A copy: the wheel animates when the object changes, and a winner may repeat.
      winningSegment: { ...segments[candidates.indexOf(winner)] },
      randomValue: Math.random(),
      hasStopped: false,
    });
    updateSettings({ previousCategoryId: winner.id });
  }

  const finishSpin = useCallback(() => {
    isSpinningRef.current = false;
    haptics.playSuccess();
    setSpin((currentSpin) => ({ ...currentSpin, hasStopped: true }));
  }, [haptics]);

  function clearSpin() {
    if (!isSpinningRef.current) setSpin(null);
  }

  return {
    spin,
    // The segments are frozen from the tap until the result is closed.
    segments: spin?.segments ?? segments,
    startSpin,
    finishSpin,
    clearSpin,
  };
}
