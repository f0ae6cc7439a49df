import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { centeredContent, radii, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function Chip({
  label,
  icon: Icon,
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = isSelected ? "accent" : "text";
  return (
    <Touchable
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={16} color={colors[tone]} />}
      <AppText variant="smallLabel" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipRow({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.row, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    ...centeredContent,
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
