import Lightbulb from "lucide-react-native/icons/lightbulb";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ChoiceChips } from "@/components/common/ChoiceChips";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { RatingStars } from "@/components/common/Rating";
import { useChangeRecord } from "@/hooks/useRecords";
import { useText } from "@/hooks/useText";
import { useTheme } from "@/hooks/useTheme";
import { spacing } from "@/theme/tokens";
import { getIdeaText } from "@/utils/ideas";
import { RECORD_STATUSES } from "@/utils/model";

function IconLine({ icon: Icon, text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon size={20} color={colors.accent} />
      <AppText style={styles.lineText}>{text}</AppText>
    </View>
  );
}

export function RecordSummary({ record, category }) {
  const { t, formatDay } = useText();
  const changeRecord = useChangeRecord();

  return (
    <Card>
      <View style={styles.line}>
        <EmojiDisc emoji={category.emoji} size={56} />
        <View style={styles.lineText}>
          <AppText variant="label">{formatDay(record.date, "full")}</AppText>
          {record.rating !== null && (
            <RatingStars rating={record.rating} size={20} />
          )}
        </View>
      </View>
      {record.placeName ? (
        <IconLine icon={MapPin} text={record.placeName} />
      ) : null}
      {record.ideaKey ? (
        <IconLine icon={Lightbulb} text={getIdeaText(record.ideaKey, t)} />
      ) : null}
      <ChoiceChips
        label={t("record.status")}
        options={RECORD_STATUSES}
        getOptionLabel={(status) => t(`status.${status}`)}
        value={record.status}
        onChange={(status) => changeRecord({ id: record.id, status })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lineText: { flex: 1, gap: spacing.xs },
});
