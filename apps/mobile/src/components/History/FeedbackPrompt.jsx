import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "@/components/common/Chip";
import { Notice } from "@/components/common/Notice";
import { RatingInput } from "@/components/common/Rating";
import { useCategories } from "@/hooks/useCategories";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import {
  useChangeRecord,
  useDismissFeedback,
  useRecordNeedingFeedback,
} from "@/hooks/useRecords";
import { useText } from "@/hooks/useText";
import { getRecordCategory } from "@/utils/categories";

/** Asks about a record that became done automatically. */
export function FeedbackPrompt() {
  const { t, formatDay } = useText();
  const navigation = useNavigation();
  const categories = useCategories();
  const record = useRecordNeedingFeedback();
  const changeRecord = useChangeRecord();
  const dismissFeedback = useDismissFeedback();
  const runOnce = useDoubleTapGuard();
  if (!record) return null;

  const { id } = record;
  const { emoji, label } = getRecordCategory(record, categories);
  return (
    <Notice
      emoji={emoji}
      title={t("feedback.title")}
      message={`${label} · ${formatDay(record.date, "short")}`}
      onDismiss={() => runOnce(() => dismissFeedback(id))}
    >
      <View style={styles.rating}>
        <RatingInput
          rating={null}
          onChange={(rating) => runOnce(() => changeRecord({ id, rating }))}
        />
      </View>
      <ChipRow>
        <Chip
          label={t("feedback.addPhotos")}
          onPress={() => navigation.navigate("recordEditor", { recordId: id })}
        />
        <Chip
          label={t("feedback.didNotGo")}
          onPress={() => runOnce(() => changeRecord({ id, status: "skipped" }))}
        />
      </ChipRow>
    </Notice>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: "center" },
});
