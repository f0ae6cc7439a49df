import { View } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles } from "@/hooks/useTheme";
import { centeredContent, radii } from "@/theme/tokens";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

const THUMB_TRANSITION = {
  transitionProperty: "transform",
  transitionDuration: 140,
};

// Drawn here because the core Switch is smaller than a 44-point target.
function ToggleTrack({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          THUMB_TRANSITION,
          { transform: [{ translateX: isOn ? 18 : 0 }] },
        ]}
      />
    </View>
  );
}

function getSwitchProps({ isOn, onChange }) {
  return {
    role: "switch",
    "aria-checked": isOn,
    onPress: () => onChange(!isOn),
  };
}

export function Toggle({ label, isOn, onChange }) {
  return (
    <Touchable
      aria-label={label}
      style={centeredContent}
      {...getSwitchProps({ isOn, onChange })}
    >
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

export function ToggleRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row
      trailing={<ToggleTrack isOn={isOn} />}
      {...getSwitchProps({ isOn, onChange })}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 46,
    padding: 3,
    backgroundColor: colors.outline,
    borderRadius: radii.pill,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: 22,
    height: 22,
    backgroundColor: colors.onAccent,
    borderRadius: radii.pill,
  },
}));
