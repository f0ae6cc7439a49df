import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { PhotoImage } from "@/components/common/PhotoImage";
import { Tag } from "@/components/common/Tag";
import { Touchable } from "@/components/common/Touchable";
import { useThumbnailUri } from "@/hooks/usePhotoUri";
import { useText } from "@/hooks/useText";
import { radii, spacing } from "@/theme/tokens";
import { getIdeaText } from "@/utils/ideas";
import { getFirstLine } from "@/utils/text";

const PICTURE_SIZE = 76;
const TONES_BY_STATUS = {
  planned: "accent",
  done: "success",
  skipped: "muted",
};

function CoverThumbnail({ filePath }) {
  return (
    <PhotoImage uriQuery={useThumbnailUri(filePath)} style={styles.picture} />
  );
}

function getPreviewText({ notePreview, placeName, ideaKey }, t) {
  return (
    getFirstLine(notePreview) ||
    placeName ||
    (ideaKey && getIdeaText(ideaKey, t))
  );
}

export const RecordCard = memo(function RecordCard({
  card,
  category,
  testID = "record-card",
}) {
  const { t, formatDay } = useText();
  const navigation = useNavigation();
  const previewText = getPreviewText(card, t);

  return (
    <Card isFlush>
      <Touchable
        testID={testID}
        style={styles.content}
        onPress={() =>
          navigation.navigate("recordDetail", { recordId: card.id })
        }
      >
        {card.coverPath ? (
          <CoverThumbnail filePath={card.coverPath} />
        ) : (
          <EmojiDisc
            emoji={category.emoji}
            size={PICTURE_SIZE}
            style={styles.picture}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.topLine}>
            <AppText variant="caption" tone="muted">
              {formatDay(card.date, "short")}
            </AppText>
            <Tag
              label={t(`status.${card.status}`)}
              tone={TONES_BY_STATUS[card.status]}
            />
          </View>
          <AppText variant="label" numberOfLines={2}>
            {category.label}
          </AppText>
          {previewText ? (
            <AppText variant="small" tone="muted" numberOfLines={1}>
              {previewText}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
  topLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
