import { Text, View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { typography } from "@/theme/tokens";
import { getLabelLayout } from "@/utils/wheelLabels";

// Native text, because react-native-svg splits multi-code-point emojis on Android.
export function WheelLabel({ segment, index, radius, hubRadius }) {
  const styles = useStyles();
  const { emojiSize, emojiBoxSize, emojiStart, nameEnd, nameFontSize } =
    getLabelLayout(segment, index, { radius, hubRadius });
  const middleAngle = (segment.startAngle + segment.endAngle) / 2;

  return (
    <View
      style={[
        styles.spoke,
        {
          width: radius * 2,
          height: emojiBoxSize,
          transform: [{ rotate: `${middleAngle - 90}deg` }],
        },
      ]}
    >
      {nameFontSize !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.name,
            { right: radius - nameEnd, fontSize: nameFontSize },
          ]}
        >
          {segment.category.label}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={[
          styles.emoji,
          {
            left: radius + emojiStart,
            minWidth: emojiBoxSize,
            fontSize: emojiSize,
          },
        ]}
      >
        {segment.category.emoji}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spoke: { position: "absolute", justifyContent: "center" },
  name: {
    ...typography.smallLabel,
    position: "absolute",
    color: colors.wheelInk,
  },
  emoji: {
    position: "absolute",
    color: colors.wheelInk,
    textAlign: "center",
    transform: [{ rotate: "90deg" }],
  },
}));
