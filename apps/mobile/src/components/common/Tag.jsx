import { View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { radii, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";

export function Tag({ label, tone = "accent" }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <AppText variant="caption" tone={tone} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tag: {
    borderRadius: radii.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  accent: { backgroundColor: colors.accentTint },
  success: { backgroundColor: colors.successTint },
  muted: { backgroundColor: colors.track },
}));
