import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { centeredContent, radii } from "@/theme/tokens";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: "muted",
  card: "accent",
  filled: "onAccent",
  overPhoto: "onAccent",
  overGradient: "onAccent",
};

export function IconButton({
  icon: Icon,
  label,
  variant = "plain",
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon size={22} color={colors[ICON_COLORS[variant]]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { ...centeredContent, borderRadius: radii.pill },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.accentFill },
  overPhoto: { backgroundColor: colors.viewerControl },
  overGradient: { backgroundColor: colors.onAccentShade },
}));
