import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { RatingStars } from "@/components/common/Rating";
import { Tag } from "@/components/common/Tag";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useText } from "@/hooks/useText";
import { centeredContent, spacing, typography } from "@/theme/tokens";
import { getCategoryTags } from "@/utils/categories";
import { estimateTextWidth } from "@/utils/textWidth";

// The dialog's padding, plus a margin for the heavier weight of a title.
const NAME_INSET = 72;

/** `lastRecord` is null for a category never done, undefined while unknown. */
export function ResultSummary({ category, lastRecord }) {
  const { t, formatDay } = useText();
  const nameWidth = estimateTextWidth(category.label, typography.hero.fontSize);
  const maxNameWidth = useContentWidth() - NAME_INSET;

  return (
    <View style={styles.summary}>
      <AppText
        testID="result-name"
        role="heading"
        variant={nameWidth > maxNameWidth ? "title" : "hero"}
        isCentered
      >
        {category.label}
      </AppText>
      <View style={styles.row}>
        {getCategoryTags(category, t).map((tag, index) => (
          <Tag key={index} label={tag} />
        ))}
      </View>
      {lastRecord !== undefined && (
        <View style={styles.row}>
          <AppText variant="small" tone="muted" isCentered>
            {lastRecord
              ? t("result.lastTime", {
                  date: formatDay(lastRecord.date, "medium"),
                })
              : t("result.firstTime")}
          </AppText>
          {lastRecord?.rating ? (
            <RatingStars rating={lastRecord.rating} size={14} />
          ) : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { ...centeredContent, flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
