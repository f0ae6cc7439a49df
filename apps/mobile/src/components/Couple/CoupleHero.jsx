import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { Gradient } from "@/components/common/Gradient";
import { Touchable } from "@/components/common/Touchable";
import { useDaysTogether } from "@/hooks/useProfile";
import { useText } from "@/hooks/useText";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { centeredContent, radii, spacing } from "@/theme/tokens";

const AVATAR_SIZE = 72;
const MAX_HEADING_NAME_LENGTH = 10;

function Partner({ name, emoji }) {
  const styles = useStyles();
  return (
    <View style={styles.partner}>
      <EmojiDisc emoji={emoji} size={AVATAR_SIZE} style={styles.avatar} />
      <AppText
        variant={name.length > MAX_HEADING_NAME_LENGTH ? "label" : "heading"}
        maxFontSizeMultiplier={1.3}
        tone="onAccent"
        isCentered
      >
        {name}
      </AppText>
    </View>
  );
}

export function CoupleHero({ profile }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, formatDay } = useText();
  const navigation = useNavigation();
  const daysTogether = useDaysTogether();

  return (
    <View style={styles.shadow}>
      <Gradient style={styles.hero}>
        <View style={styles.partners}>
          <Partner name={profile.nameA} emoji={profile.emojiA} />
          <View style={styles.heart}>
            <Heart size={26} color={colors.onAccent} fill={colors.onAccent} />
          </View>
          <Partner name={profile.nameB} emoji={profile.emojiB} />
        </View>
        <View>
          <AppText
            testID="d-day"
            variant="counter"
            tone="onAccent"
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {`D+${daysTogether}`}
          </AppText>
          <AppText variant="smallLabel" tone="onAccent" isCentered>
            {t("couple.since", { date: formatDay(profile.firstDate) })}
          </AppText>
        </View>
        <Touchable
          style={styles.editButton}
          onPress={() => navigation.navigate("profileEditor")}
        >
          <AppText variant="smallLabel" tone="onAccent">
            {t("couple.editProfile")}
          </AppText>
        </Touchable>
      </Gradient>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  shadow: { borderRadius: radii.sheet, boxShadow: shadows.raised },
  hero: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 20,
    borderRadius: radii.sheet,
  },
  partners: { flexDirection: "row" },
  partner: { flex: 1, gap: spacing.xs },
  avatar: { alignSelf: "center", backgroundColor: colors.onAccent },
  heart: { ...centeredContent, width: spacing.sm, height: AVATAR_SIZE },
  editButton: {
    ...centeredContent,
    alignSelf: "center",
    marginTop: spacing.xs,
    paddingHorizontal: 20,
    backgroundColor: colors.onAccentShade,
    borderRadius: radii.pill,
  },
}));
