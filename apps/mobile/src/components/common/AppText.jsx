import { StyleSheet, Text } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { typography } from "@/theme/tokens";

export function AppText({
  variant = "body",
  tone = "text",
  isCentered = false,
  style,
  ...textProps
}) {
  const toneStyles = useToneStyles();
  return (
    <Text
      // Unlike View, Text does not map aria-live.
      accessibilityLiveRegion={textProps["aria-live"]}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[variant],
        toneStyles[tone],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: "center" },
});

const useToneStyles = createThemedStyles(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  success: { color: colors.success },
  onAccent: { color: colors.onAccent },
}));
