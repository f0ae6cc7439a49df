import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { EmojiDisc } from "./EmojiDisc";
import { Touchable } from "./Touchable";

/** A pressable row ends in a chevron unless `trailing` is given (null for none). */
export function Row({
  icon: Icon,
  emoji,
  label,
  detail,
  trailing,
  isDestructive = false,
  style,
  children,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {Icon && (
        <Icon size={22} color={isDestructive ? colors.danger : colors.accent} />
      )}
      {emoji ? <EmojiDisc emoji={emoji} /> : null}
      <View style={styles.texts}>
        <AppText variant="label" tone={isDestructive ? "danger" : "text"}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {isPressable && trailing === undefined && (
        <ChevronRight size={18} color={colors.muted} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
