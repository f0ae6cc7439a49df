import Share from "lucide-react-native/icons/share";
import { useText } from "@/hooks/useText";
import { toDay } from "@/utils/days";
import { Row } from "./Row";
import { TaskProgress } from "./TaskProgress";

/** `backupExport` is the result of useBackupExport(). */
export function ExportRow({ backupExport, testID }) {
  const { t, formatDay } = useText();
  const { progress, lastExportAt, startExport, cancelExport } = backupExport;

  if (progress !== null) {
    return (
      <TaskProgress
        label={t("backup.exporting")}
        fraction={progress}
        onCancel={cancelExport}
      />
    );
  }
  return (
    <Row
      testID={testID}
      icon={Share}
      label={t("backup.export")}
      detail={
        lastExportAt
          ? t("backup.lastExport", {
              date: formatDay(toDay(new Date(lastExportAt)), "medium"),
            })
          : t("backup.neverExported")
      }
      onPress={startExport}
    />
  );
}
