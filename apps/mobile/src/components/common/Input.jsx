import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { TextInput } from "react-native";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { radii, spacing, typography } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function Input({
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      {...inputProps}
    />
  );
}

/** Looks like an Input and opens a sheet. */
export function InputButton({
  label,
  text,
  placeholder,
  icon: Icon = ChevronDown,
  hasError,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      style={[styles.box, styles.button, hasError && styles.invalid]}
      onPress={onPress}
    >
      <AppText tone={text ? "text" : "muted"} style={styles.buttonText}>
        {text || placeholder}
      </AppText>
      <Icon size={20} color={colors.accent} />
    </Touchable>
  );
}

// lineHeight misaligns the text of a single-line input on iOS.
const { fontFamily, fontSize, fontWeight } = typography.body;

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    fontFamily,
    fontSize,
    fontWeight,
    color: colors.text,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    backgroundColor: colors.field,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: {
    outlineColor: colors.accent,
    outlineOffset: -1,
    outlineStyle: "solid",
    outlineWidth: 2,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  button: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  buttonText: { flex: 1 },
}));
