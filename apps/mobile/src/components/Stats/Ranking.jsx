import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { FractionBar } from "@/components/common/FractionBar";
import { spacing } from "@/theme/tokens";

/** `rows` holds { key, emoji?, label, count }, highest count first. */
export function Ranking({ title, rows, emptyMessage, rowTestID }) {
  return (
    <Card title={title}>
      {rows.length === 0 && <AppText tone="muted">{emptyMessage}</AppText>}
      {rows.map(({ key, emoji, label, count }) => (
        <View key={key} testID={rowTestID} accessible style={styles.row}>
          {emoji ? <EmojiDisc emoji={emoji} /> : null}
          <View style={styles.fill}>
            <View style={styles.row}>
              <AppText variant="label" style={styles.fill}>
                {label}
              </AppText>
              <AppText variant="label" tone="accent">
                {count}
              </AppText>
            </View>
            <FractionBar fraction={count / rows[0].count} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1, gap: spacing.xs },
});
