import { View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { radii } from "@/theme/tokens";
import { Gradient } from "./Gradient";

/** Without `label` the bar is decorative. */
export function FractionBar({ fraction, label, style }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Gradient style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.track, borderRadius: radii.pill },
  fill: { height: 8, borderRadius: 4 },
}));
