import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { createLazyComponent } from "@/components/common/createLazyComponent";
import { useIsIdle } from "@/hooks/useIsIdle";
import { centeredContent, sizes, spacing } from "@/theme/tokens";
import { Wheel } from "./Wheel";

// The first frame shows the same wheel at rest, without waiting for Reanimated.
const AnimatedWheel = createLazyComponent(() => import("./AnimatedWheel"), {
  exportName: "AnimatedWheel",
  Fallback: Wheel,
});

const MIN_SIZE = 190;
const SIDE_MARGIN = 10;
const ESTIMATED_CONTROLS_HEIGHT = 320;

/** The size for the first frame. It is exact wherever the width is the limit. */
function estimateSize({ width, height }) {
  const columnWidth = Math.min(width, sizes.contentWidth) - 2 * SIDE_MARGIN;
  return Math.floor(
    Math.max(
      MIN_SIZE,
      Math.min(columnWidth, height - ESTIMATED_CONTROLS_HEIGHT),
    ),
  );
}

/** Sizes the wheel to the space that the rest of the screen leaves. */
export function WheelArea(wheelProps) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(() => estimateSize(windowSize));

  const isIdle = useIsIdle();
  const CurrentWheel =
    isIdle || wheelProps.winningSegment ? AnimatedWheel : Wheel;

  function updateSize({ width, height }) {
    // A hidden tab reports a size of 0.
    if (width > 0) setSize(Math.floor(Math.min(width, height)));
  }

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}
    >
      <View style={styles.wheel}>
        <CurrentWheel size={size} {...wheelProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...centeredContent,
    flex: 1,
    minHeight: MIN_SIZE,
    marginTop: 12,
    marginHorizontal: SIDE_MARGIN - spacing.lg,
  },
  wheel: { position: "absolute" },
});
