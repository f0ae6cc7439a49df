import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { Gradient } from "./Gradient";

export const Backdrop = memo(function Backdrop() {
  const styles = useStyles();
  return (
    <Gradient colorToken="backdropGradient" style={styles.backdrop}>
      <View style={styles.pinkCircle} />
      <View style={styles.violetCircle} />
      <View style={styles.blueCircle} />
    </Gradient>
  );
});

function createCircleStyle(size, backgroundColor, offsets) {
  return {
    position: "absolute",
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
    ...offsets,
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  pinkCircle: createCircleStyle(220, colors.backdropPink, {
    top: -80,
    left: -90,
  }),
  violetCircle: createCircleStyle(260, colors.backdropViolet, {
    top: 120,
    right: -110,
  }),
  blueCircle: createCircleStyle(300, colors.backdropBlue, {
    bottom: -120,
    left: -120,
  }),
}));
