import { View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { radii, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";

export function Card({
  title,
  isFlush = false,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
      {...viewProps}
    >
      {title ? (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: "hidden" },
}));
