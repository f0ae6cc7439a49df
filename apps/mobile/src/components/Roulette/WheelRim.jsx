import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Gradient } from "@/components/common/Gradient";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

export const RIM_WIDTH = 11;
const BULB_COUNT = 24;

export const WheelRim = memo(function WheelRim({ size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const circle = { borderRadius: size / 2 };
  const bulbRingRadius = (size - RIM_WIDTH) / 2;
  const bulbSpacing = (2 * Math.PI * bulbRingRadius) / BULB_COUNT;

  return (
    <View style={[styles.shadow, circle]}>
      <Gradient style={circle}>
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={bulbRingRadius}
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeDasharray={[0.1, bulbSpacing - 0.1]}
          />
        </Svg>
      </Gradient>
    </View>
  );
});

const useStyles = createThemedStyles(({ shadows }) => ({
  // On iOS a rounded gradient clips its own shadow.
  shadow: { position: "absolute", boxShadow: shadows.raised },
}));
