import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useText } from "@/hooks/useText";
import { getMonth, toDay } from "@/utils/days";
import { Field } from "./Field";
import { InputButton } from "./Input";
import { MonthCalendar } from "./MonthCalendar";
import { Sheet } from "./Sheet";
import { useField } from "./useField";

export function DateField({ control, name, label, maxDay }) {
  const { t, formatDay } = useText();
  const { value, onChange, hasError, fieldProps } = useField(control, name);
  // null while the calendar is closed.
  const [visibleMonth, setVisibleMonth] = useState(null);

  function openCalendar() {
    Keyboard.dismiss();
    setVisibleMonth(getMonth(value || toDay(new Date())));
  }

  function selectDay(day) {
    setVisibleMonth(null);
    onChange(day);
  }

  return (
    <Field label={label} {...fieldProps}>
      <InputButton
        label={label}
        text={value && formatDay(value)}
        placeholder={t("fields.datePlaceholder")}
        icon={CalendarDays}
        hasError={hasError}
        onPress={openCalendar}
      />
      <Sheet
        isOpen={visibleMonth !== null}
        title={label}
        onClose={() => setVisibleMonth(null)}
      >
        {visibleMonth && (
          <MonthCalendar
            month={visibleMonth}
            onMonthChange={setVisibleMonth}
            startsExpanded
            selectedDay={value}
            maxDay={maxDay}
            onDayPress={selectDay}
          />
        )}
      </Sheet>
    </Field>
  );
}
