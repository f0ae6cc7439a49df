import { View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";

/** Dims the screen behind a modal. Not focusable: each modal has a close button. */
export function Scrim({ onPress }) {
  const styles = useStyles();
  return (
    <View
      style={styles.scrim}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
}));
