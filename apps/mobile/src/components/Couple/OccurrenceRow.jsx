import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Row";
import { Tag } from "@/components/common/Tag";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { getCountdownText } from "@/utils/days";

/** An anniversary or milestone with its countdown, next date and extra `details`. */
export function OccurrenceRow({ entry, details = [], ...rowProps }) {
  const { t, formatDay } = useText();
  return (
    <Row style={styles.row} {...rowProps}>
      <View style={styles.dateLine}>
        <AppText variant="small" tone="muted">
          {formatDay(entry.occurrence, "medium")}
        </AppText>
        <Tag
          label={getCountdownText(entry.daysLeft, t)}
          tone={entry.daysLeft < 0 ? "muted" : "accent"}
        />
      </View>
      {details.length > 0 && (
        <AppText variant="small" tone="muted">
          {details.join(" · ")}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  dateLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
    paddingVertical: 2,
  },
});
