import { useWatch } from "react-hook-form";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useText } from "@/hooks/useText";
import { getLeadText, previewReminder, REMINDER_TIME } from "@/utils/reminders";

export function ReminderPreview({ form }) {
  const { t, formatDay, formatTime } = useText();
  const permission = useNotificationPermission();
  const anniversary = useWatch({ control: form.control });

  if (permission === "denied") {
    return (
      <AppText variant="small" tone="muted">
        {t("reminders.blockedMessage")}
      </AppText>
    );
  }
  if (!anniversary.date) return null;

  const { reminderDay, isLeadTooLong, fittingLead } = previewReminder(
    anniversary,
    new Date(),
  );
  return (
    <>
      {isLeadTooLong && (
        <AppText variant="smallLabel" tone="danger" role="alert">
          {t("anniversary.leadTooLong")}
        </AppText>
      )}
      <AppText variant="small" tone="muted" aria-live="polite">
        {reminderDay
          ? t("anniversary.nextReminder", {
              date: formatDay(reminderDay),
              time: formatTime(REMINDER_TIME),
            })
          : t("anniversary.noReminder")}
      </AppText>
      {fittingLead !== null && (
        <Button
          variant="secondary"
          label={t("anniversary.useLead", {
            lead: getLeadText(fittingLead, t),
          })}
          onPress={() =>
            form.setValue("reminderDaysBefore", fittingLead, {
              shouldDirty: true,
            })
          }
        />
      )}
    </>
  );
}
