import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "@/hooks/useText";
import { useTheme } from "@/hooks/useTheme";
import { centeredContent, spacing } from "@/theme/tokens";
import { getMonth, getYear, shiftMonth } from "@/utils/days";
import { listPaddedNumbers } from "@/utils/numbers";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Select } from "./Select";
import { Touchable } from "./Touchable";

const PAST_YEAR_COUNT = 80;
const FUTURE_YEAR_COUNT = 10;

function MonthSelects({ month, maxDay, onMonthChange }) {
  const { t, formatMonth } = useText();
  const [year, monthNumber] = month.split("-");
  const currentYear = new Date().getFullYear();
  const lastYear = maxDay ? getYear(maxDay) : currentYear + FUTURE_YEAR_COUNT;
  const years = listPaddedNumbers(
    Math.min(getYear(month), currentYear - PAST_YEAR_COUNT),
    Math.max(getYear(month), lastYear),
  );

  return (
    <View style={styles.selects}>
      <Select
        label={t("calendar.month")}
        options={listPaddedNumbers(1, 12).map((value) => ({
          value,
          label: formatMonth(`${year}-${value}`, "month"),
        }))}
        value={monthNumber}
        onChange={(value) => onMonthChange(`${year}-${value}`)}
      />
      <Select
        label={t("calendar.year")}
        options={years.map((value) => ({ value, label: value }))}
        value={year}
        onChange={(value) => onMonthChange(`${value}-${monthNumber}`)}
      />
    </View>
  );
}

export function CalendarHeader({
  month,
  onMonthChange,
  maxDay,
  startsExpanded = false,
}) {
  const { t, formatMonth } = useText();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);

  return (
    <>
      <View style={styles.navigation}>
        <IconButton
          icon={ChevronLeft}
          label={t("calendar.previousMonth")}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Touchable
          aria-expanded={isExpanded}
          style={styles.title}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <AppText
            variant="label"
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
          >
            {formatMonth(month)}
          </AppText>
          <ChevronDown size={18} color={colors.accent} />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t("calendar.nextMonth")}
          disabled={Boolean(maxDay) && month >= getMonth(maxDay)}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      {isExpanded && (
        <MonthSelects
          month={month}
          maxDay={maxDay}
          onMonthChange={onMonthChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: "row", paddingHorizontal: spacing.sm },
  title: { ...centeredContent, flex: 1, flexDirection: "row", gap: spacing.xs },
  selects: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
