import { LinearGradient } from "expo-linear-gradient";
import { useTheme } from "@/hooks/useTheme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({ colorToken = "actionGradient", ...viewProps }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors[colorToken]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
