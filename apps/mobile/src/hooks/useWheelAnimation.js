import { useEffect, useMemo } from "react";
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getPointerIndex, getTargetRotation } from "@/utils/wheel";
import { useServices } from "./useServices";

const SPIN_DURATION_MS = 3000;
const FADE_DURATION_MS = 1050;
const MIN_TICK_INTERVAL_MS = 70;
const POINTER_DEFLECTION_DEGREES = -20;

/** Animates to each new `winningSegment`, then calls the stable `onStop`. */
export function useWheelAnimation(segments, winningSegment, onStop) {
  const { playTick } = useServices().haptics;
  const prefersReducedMotion = useReducedMotion();
  const rotation = useSharedValue(0);
  const opacity = useSharedValue(1);
  const pointerAngle = useSharedValue(0);
  const lastTickTime = useSharedValue(0);
  const endAngles = useMemo(
    () => segments.map((segment) => segment.endAngle),
    [segments],
  );

  useEffect(() => {
    if (!winningSegment) return;
    const target = getTargetRotation(
      rotation.get(),
      winningSegment,
      Math.random(),
    );
    const notifyStop = () => {
      "worklet";
      scheduleOnRN(onStop);
    };

    if (prefersReducedMotion) {
      // The wheel fades out, moves while it is invisible, and fades in.
      const fade = {
        duration: FADE_DURATION_MS,
        reduceMotion: ReduceMotion.Never,
      };
      opacity.set(
        withSequence(
          ReduceMotion.Never,
          withTiming(0, fade, () => rotation.set(target)),
          withTiming(1, fade, notifyStop),
        ),
      );
    } else {
      const easing = Easing.out(Easing.cubic);
      rotation.set(
        withTiming(target, { duration: SPIN_DURATION_MS, easing }, notifyStop),
      );
    }
  }, [onStop, opacity, prefersReducedMotion, rotation, winningSegment]);

  const isTicking = Boolean(winningSegment) && !prefersReducedMotion;
  useAnimatedReaction(
    () => getPointerIndex(endAngles, rotation.get()),
    (index, previousIndex) => {
      if (!isTicking || index === previousIndex) return;
      const now = performance.now();
      if (now - lastTickTime.get() < MIN_TICK_INTERVAL_MS) return;
      lastTickTime.set(now);
      pointerAngle.set(
        withSequence(
          withTiming(POINTER_DEFLECTION_DEGREES, { duration: 25 }),
          withTiming(0, { duration: 110, easing: Easing.out(Easing.quad) }),
        ),
      );
      scheduleOnRN(playTick);
    },
  );

  return {
    faceStyle: useAnimatedStyle(() => ({
      opacity: opacity.get(),
      transform: [{ rotate: `${rotation.get()}deg` }],
    })),
    pointerStyle: useAnimatedStyle(() => ({
      transform: [{ rotate: `${pointerAngle.get()}deg` }],
    })),
  };
}
