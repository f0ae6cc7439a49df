import { Text } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { typography } from "@/theme/tokens";
import { getPolarPoint } from "@/utils/wheel";
import { getLabelLayout } from "@/utils/wheelLabels";

// Native text, because react-native-svg splits multi-code-point emojis on Android.
export function WheelLabel({ segment, index, radius, hubRadius }) {
  const styles = useStyles();
  const { emojiSize, emojiBoxSize, emojiStart, ringCount, nameEnd, name } =
    getLabelLayout(segment, index, { radius, hubRadius });
  const angle = (segment.startAngle + segment.endAngle) / 2;

  /** Returns a box centered on the segment's middle radius, at `distance`. */
  function getBoxStyle(distance, width, lineHeight, lineCount = 1) {
    const { x, y } = getPolarPoint(angle, distance);
    return {
      left: radius + x - width / 2,
      top: radius + y - (lineHeight * lineCount) / 2,
      width,
      lineHeight,
    };
  }

  return (
    <>
      <Text
        allowFontScaling={false}
        style={[
          styles.emoji,
          getBoxStyle(
            emojiStart + emojiBoxSize / 2,
            emojiSize * 2,
            emojiBoxSize,
          ),
          { fontSize: emojiSize },
          // Hundreds of nested transforms would slow down every frame of a spin.
          ringCount === 1 && { transform: [{ rotate: `${angle}deg` }] },
        ]}
      >
        {segment.category.emoji}
      </Text>
      {name && (
        <Text
          allowFontScaling={false}
          numberOfLines={name.lines.length}
          style={[
            styles.name,
            getBoxStyle(
              nameEnd / 2,
              nameEnd,
              name.fontSize * (name.lines.length === 1 ? 1.5 : 1.25),
              name.lines.length,
            ),
            {
              fontSize: name.fontSize,
              transform: [{ rotate: `${angle - 90}deg` }],
            },
          ]}
        >
          {name.lines.join("\n")}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emoji: { position: "absolute", color: colors.wheelInk, textAlign: "center" },
  name: {
    ...typography.smallLabel,
    position: "absolute",
    color: colors.wheelInk,
    textAlign: "right",
  },
}));
