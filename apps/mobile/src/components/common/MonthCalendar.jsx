import { useCalendars } from "expo-localization";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { WEEKDAYS } from "@/utils/model";
import { AppText } from "./AppText";
import { CalendarDay } from "./CalendarDay";
import { CalendarHeader } from "./CalendarHeader";

const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 1,
};

// expo-localization numbers Sunday 1; the app numbers Monday 1.
function useFirstWeekday() {
  const [{ firstWeekday }] = useCalendars();
  if (!firstWeekday) return 1;
  return firstWeekday === 1 ? 7 : firstWeekday - 1;
}

function WeekdayNames() {
  const { formatWeekday } = useText();
  const firstWeekday = useFirstWeekday();
  const weekdays = [
    ...WEEKDAYS.slice(firstWeekday - 1),
    ...WEEKDAYS.slice(0, firstWeekday - 1),
  ];
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdays.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          tone="muted"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {formatWeekday(weekday, "shortWeekday")}
        </AppText>
      ))}
    </View>
  );
}

/** `recordCounts` holds { date, count } for the days to mark. */
export function MonthCalendar({
  selectedDay,
  onDayPress,
  recordCounts = [],
  ...headerProps
}) {
  const firstWeekday = useFirstWeekday();
  const { month, maxDay } = headerProps;
  const markings = Object.fromEntries(
    recordCounts.map(({ date, count }) => [date, { recordCount: count }]),
  );
  if (selectedDay) {
    markings[selectedDay] = { ...markings[selectedDay], selected: true };
  }

  return (
    <View>
      <CalendarHeader {...headerProps} />
      <Calendar
        // Remounting avoids the library's English announcement of a new month.
        key={month}
        current={`${month}-15`}
        firstDay={firstWeekday % 7}
        maxDate={maxDay}
        hideExtraDays
        markedDates={markings}
        onDayPress={({ dateString }) => onDayPress(dateString)}
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", paddingVertical: spacing.xs },
  weekday: { flex: 1 },
});
