import { useWindowDimensions, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { Gradient } from "@/components/common/Gradient";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { centeredContent } from "@/theme/tokens";
import { getPolarPoint } from "@/utils/wheel";

const SHORT_WINDOW_HEIGHT = 620;
const GOLDEN_ANGLE = 137.5;

// A stretched golden-angle spiral looks scattered without overlaps.
const CONFETTI_TRANSFORMS = Array.from({ length: 36 }, (_, index) => {
  const { x, y } = getPolarPoint(index * GOLDEN_ANGLE, 30 + index * 1.6);
  return [
    { translateX: x * 2.1 },
    { translateY: y },
    { rotate: `${index * 47}deg` },
  ];
});

export function ResultBanner({ emoji }) {
  const styles = useStyles();
  const { wheelSegments: palette } = useTheme().colors;
  const height = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 92 : 132;

  return (
    <Gradient style={[styles.banner, { height }]}>
      <Animated.View
        entering={ZoomIn.duration(600)}
        style={styles.confettiLayer}
      >
        {CONFETTI_TRANSFORMS.map((transform, index) => (
          <View
            key={index}
            style={[
              styles.confetti,
              { transform, backgroundColor: palette[index % palette.length] },
            ]}
          />
        ))}
      </Animated.View>
      <Animated.View entering={ZoomIn.duration(320)}>
        <EmojiDisc emoji={emoji} size={height * 0.73} style={styles.disc} />
      </Animated.View>
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    ...centeredContent,
    marginTop: -20,
    marginHorizontal: -20,
    overflow: "hidden",
  },
  confettiLayer: { ...centeredContent, position: "absolute", inset: 0 },
  confetti: { position: "absolute", width: 10, height: 5, borderRadius: 2 },
  disc: { backgroundColor: colors.onAccent },
}));
