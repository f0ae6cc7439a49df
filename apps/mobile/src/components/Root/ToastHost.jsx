import { Toaster } from "sonner-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { radii, sizes, spacing, typography } from "@/theme/tokens";

export function ToastHost() {
  const styles = useStyles();
  return (
    <Toaster
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionText,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: shadows.raised,
  },
  title: { ...typography.smallLabel, color: colors.text },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentTint,
    borderWidth: 0,
  },
  actionText: { ...typography.smallLabel, color: colors.accent },
}));
