import { ActivityIndicator, StyleSheet, View } from "react-native";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { centeredContent, radii, sizes, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Gradient } from "./Gradient";
import { Touchable } from "./Touchable";

const TONES_BY_VARIANT = {
  primary: "onAccent",
  secondary: "accent",
  danger: "danger",
  plain: "accent",
};

export function Button({
  label,
  variant = "primary",

  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES_BY_VARIANT[variant];
  const isPrimary = variant === "primary";

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isPrimary && <Gradient style={[StyleSheet.absoluteFill, styles.fill]} />}
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}

        <AppText
          variant={isPrimary ? "action" : "label"}
          tone={tone}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    justifyContent: "center",
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  primary: {
    minHeight: sizes.control,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.raised,
  },
  secondary: { minHeight: 48, backgroundColor: colors.accentTint },
  danger: { minHeight: 48, backgroundColor: colors.dangerFill },
  fill: { borderRadius: radii.control },
  content: { ...centeredContent, flexDirection: "row", gap: spacing.sm },
  label: { flexShrink: 1 },
}));
