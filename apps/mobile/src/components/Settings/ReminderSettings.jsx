import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { OptionSheet } from "@/components/common/OptionSheet";
import { PermissionNotice } from "@/components/common/PermissionNotice";
import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { ToggleRow } from "@/components/common/Toggle";
import { useOpenSystemSettings } from "@/hooks/useExternalApps";
import {
  useNotificationPermission,
  useReminderSwitch,
} from "@/hooks/useNotificationPermission";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import { useText } from "@/hooks/useText";
import { WEEKDAYS } from "@/utils/model";
import { TimeRow } from "./TimeRow";

export function ReminderSettings() {
  const { t, formatWeekday } = useText();
  const weekday = useSetting("weeklyWeekday");
  const time = useSetting("weeklyTime");
  const updateSettings = useUpdateSettings();
  const weeklySwitch = useReminderSwitch("weeklyReminderOn");
  const isDenied = useNotificationPermission() === "denied";
  const openSystemSettings = useOpenSystemSettings();

  return (
    <>
      <RowGroup title={t("reminders.title")}>
        <ToggleRow
          icon={Bell}
          label={t("reminders.weekly")}
          detail={t("reminders.weeklyDetail")}
          {...weeklySwitch}
        />
        {weeklySwitch.isOn && (
          <OptionSheet
            title={t("reminders.weekday")}
            options={WEEKDAYS.map((value) => ({
              value,
              label: formatWeekday(value),
            }))}
            value={weekday}
            onChange={(weeklyWeekday) => updateSettings({ weeklyWeekday })}
          >
            {(openSheet, option) => (
              <Row
                icon={CalendarDays}
                label={t("reminders.weekday")}
                detail={option.label}
                onPress={openSheet}
              />
            )}
          </OptionSheet>
        )}
        {weeklySwitch.isOn && (
          <TimeRow
            time={time}
            onChange={(weeklyTime) => updateSettings({ weeklyTime })}
          />
        )}
      </RowGroup>
      {isDenied && (
        <PermissionNotice isDenied onOpenSettings={openSystemSettings} />
      )}
    </>
  );
}
