import { Text, View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { centeredContent, radii } from "@/theme/tokens";

/** Decorative: the text beside it carries the meaning. */
export function EmojiDisc({ emoji, size = 40, style }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size }, style]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.emoji, { fontSize: size / 2 }]}
      >
        {emoji}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    ...centeredContent,
    backgroundColor: colors.accentTint,
    borderRadius: radii.pill,
  },
  // Android applies the alpha of its default text color to emojis.
  emoji: { color: colors.text },
}));
