import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Row";
import { Select } from "@/components/common/Select";
import { Sheet } from "@/components/common/Sheet";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { listPaddedNumbers } from "@/utils/numbers";

function TimeForm({ time, onSave }) {
  const { t, formatTime } = useText();
  const [hour, setHour] = useState(time.slice(0, 2));
  const [minute, setMinute] = useState(time.slice(3));

  return (
    <View style={styles.form}>
      <View style={styles.selects}>
        <Select
          label={t("reminders.hour")}
          options={listPaddedNumbers(0, 23).map((value) => ({
            value,
            label: formatTime(`${value}:00`, "hour"),
          }))}
          value={hour}
          onChange={setHour}
        />
        <Select
          label={t("reminders.minute")}
          options={listPaddedNumbers(0, 59).map((value) => ({
            value,
            label: value,
          }))}
          value={minute}
          onChange={setMinute}
        />
      </View>
      <Button
        label={t("common.save")}
        onPress={() => onSave(`${hour}:${minute}`)}
      />
    </View>
  );
}

/** `time` is "HH:mm". */
export function TimeRow({ time, onChange }) {
  const { t, formatTime } = useText();
  const [isOpen, setIsOpen] = useState(false);

  function saveTime(newTime) {
    setIsOpen(false);
    onChange(newTime);
  }

  return (
    <>
      <Row
        testID="open-reminder-time"
        icon={Clock}
        label={t("reminders.time")}
        detail={formatTime(time)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("reminders.time")}
        onClose={() => setIsOpen(false)}
      >
        <TimeForm time={time} onSave={saveTime} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  selects: { flexDirection: "row", gap: spacing.sm },
});
