import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { MonthCalendar } from "@/components/common/MonthCalendar";
import { Notice } from "@/components/common/Notice";
import { useToday } from "@/hooks/useClock";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useRecordCountsByDay } from "@/hooks/useHistory";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { getMonth } from "@/utils/days";
import { RecordList } from "./RecordList";

// Seven 44-point days need more than a small phone's content width.
const MIN_CALENDAR_WIDTH = 320;

export function CalendarView() {
  const { t, formatDay, formatMonth } = useText();
  const navigation = useNavigation();
  const today = useToday();
  const [filters, setFilters] = useState({ month: getMonth(today), day: null });
  const { month, day } = filters;
  const recordCounts = useRecordCountsByDay(month);
  const isFullBleed = useContentWidth() < MIN_CALENDAR_WIDTH;

  function addRecordOnDay() {
    navigation.navigate("recordEditor", {
      recordId: null,
      initialValues: { date: day, status: day > today ? "planned" : "done" },
    });
  }

  return (
    <RecordList
      filters={filters}
      header={
        <Card isFlush style={[styles.card, isFullBleed && styles.fullBleed]}>
          <MonthCalendar
            month={month}
            onMonthChange={(newMonth) =>
              setFilters({ month: newMonth, day: null })
            }
            selectedDay={day}
            onDayPress={(newDay) =>
              setFilters({ month, day: newDay === day ? null : newDay })
            }
            recordCounts={recordCounts}
          />
        </Card>
      }
      emptyState={
        <Notice
          emoji="🗓️"
          title={day ? formatDay(day) : formatMonth(month)}
          message={t("history.emptyPeriod")}
        >
          {day && (
            <Button
              variant="secondary"
              label={t("history.addDate")}
              onPress={addRecordOnDay}
            />
          )}
        </Notice>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  fullBleed: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
