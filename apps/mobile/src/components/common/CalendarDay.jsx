import { View } from "react-native";
import { useText } from "@/hooks/useText";
import { createThemedStyles } from "@/hooks/useTheme";
import { centeredContent, radii } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** The `dayComponent` of react-native-calendars. */
export function CalendarDay({ date, state, marking = {}, onPress }) {
  const styles = useStyles();
  const { t, formatDay } = useText();
  const { selected: isSelected = false, recordCount } = marking;
  const labelParts = [formatDay(date.dateString, "full")];
  if (recordCount) labelParts.push(t("units.dates", { count: recordCount }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.join(", ")}
      disabled={state === "disabled"}
      style={[
        styles.day,
        state === "today" && styles.today,
        recordCount && styles.marked,
        isSelected && styles.selected,
      ]}
      onPress={() => onPress(date)}
    >
      <AppText
        variant="label"
        tone={isSelected ? "onAccent" : "text"}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </AppText>
      {recordCount && !isSelected ? <View style={styles.dot} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { ...centeredContent, borderRadius: radii.card },
  today: { borderColor: colors.accent, borderWidth: 1.5 },
  marked: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accentFill },
  dot: {
    position: "absolute",
    bottom: 5,
    width: 5,
    height: 5,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
}));
