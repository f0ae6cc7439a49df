import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { centeredContent } from "@/theme/tokens";
import { Wheel } from "./Wheel";

/** Sizes the wheel to the space that the rest of the screen leaves. */
export function WheelArea(wheelProps) {
  const areaRef = useRef(null);
  const [size, setSize] = useState(0);

  function updateSize({ width, height }) {
    // A hidden tab reports a size of 0.
    if (width > 0) setSize(Math.floor(Math.min(width, height)));
  }

  // Measuring before the first paint avoids one frame without the wheel.
  useLayoutEffect(
    () => updateSize(areaRef.current.getBoundingClientRect()),
    [],
  );

  return (
    <View
      ref={areaRef}
      style={styles.area}
      onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}
    >
      <View style={styles.wheel}>
        {size > 0 && <Wheel size={size} {...wheelProps} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...centeredContent,
    flex: 1,
    minHeight: 190,
    marginTop: 12,
    marginHorizontal: -6,
  },
  wheel: { position: "absolute" },
});
