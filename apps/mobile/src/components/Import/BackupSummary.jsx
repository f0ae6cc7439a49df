import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { Tag } from "@/components/common/Tag";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { toDay } from "@/utils/days";

export function BackupSummary({ preview }) {
  const { t, formatDay } = useText();
  const { nameA, nameB, emojiA, emojiB } = preview.profile;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <EmojiDisc emoji={emojiA} size={56} />
        <EmojiDisc emoji={emojiB} size={56} />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {t("import.couple", { nameA, nameB })}
      </AppText>
      <AppText variant="small" tone="muted" isCentered>
        {t("import.exportedOn", {
          date: formatDay(toDay(new Date(preview.exportedAt))),
        })}
      </AppText>
      <View style={styles.row}>
        <Tag label={t("units.dates", { count: preview.recordCount })} />
        <Tag label={t("units.photos", { count: preview.photoCount })} />
        <Tag
          label={t("units.anniversaries", { count: preview.anniversaryCount })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
  },
});
