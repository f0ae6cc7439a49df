import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { PermissionNotice } from "@/components/common/PermissionNotice";
import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { useToday } from "@/hooks/useClock";
import { useOpenSystemSettings } from "@/hooks/useExternalApps";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/useNotificationPermission";
import { useText } from "@/hooks/useText";
import { sortAnniversaries } from "@/utils/anniversaries";
import {
  getLeadText,
  getNextReminderDay,
  previewReminder,
} from "@/utils/reminders";
import { OccurrenceRow } from "./OccurrenceRow";

function getReminderText(entry, permission, { t, formatDay }) {
  const { reminderDay, isLeadTooLong } = previewReminder(entry, new Date());
  if (permission !== "granted" || reminderDay === null)
    return t("reminders.off");
  // The lead would suggest a reminder before this occurrence, and there is none.
  if (isLeadTooLong) return `🔔 ${formatDay(reminderDay, "medium")}`;
  return `🔔 ${getLeadText(entry.reminderDaysBefore, t)}`;
}

function listDetails(entry, permission, text) {
  return [
    entry.yearCount > 0 && text.t("units.years", { count: entry.yearCount }),
    entry.daysLeft >= 0 && getReminderText(entry, permission, text),
  ].filter(Boolean);
}

export function AnniversaryList({ anniversaries }) {
  const text = useText();
  const { t } = text;
  const navigation = useNavigation();
  const today = useToday();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const openSystemSettings = useOpenSystemSettings();
  const lacksPermission =
    permission === "denied" ||
    (permission === "undetermined" &&
      anniversaries.some((entry) => getNextReminderDay(entry, new Date())));

  return (
    <>
      {anniversaries.length > 0 && lacksPermission && (
        <PermissionNotice
          isDenied={permission === "denied"}
          onRequest={requestPermission}
          onOpenSettings={openSystemSettings}
        />
      )}
      <RowGroup title={t("couple.anniversaries")}>
        {sortAnniversaries(anniversaries, today).map((entry) => (
          <OccurrenceRow
            key={entry.id}
            testID="anniversary-row"
            emoji={entry.daysLeft === 0 ? "🎉" : "💝"}
            label={entry.title}
            entry={entry}
            details={listDetails(entry, permission, text)}
            onPress={() =>
              navigation.navigate("anniversaryEditor", {
                anniversaryId: entry.id,
              })
            }
          />
        ))}
        <Row
          icon={Plus}
          label={t("anniversary.add")}
          detail={anniversaries.length === 0 && t("couple.noAnniversaries")}
          onPress={() =>
            navigation.navigate("anniversaryEditor", { anniversaryId: null })
          }
        />
      </RowGroup>
    </>
  );
}
