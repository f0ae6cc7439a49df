import { useNavigation } from "@react-navigation/native";
import { useLaunchRecovery } from "@/hooks/useLaunchRecovery";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";
import { useRecordCompletion } from "@/hooks/useRecordCompletion";
import { useReminderSync } from "@/hooks/useReminderSync";
import { ToastHost } from "./ToastHost";

/** The app-wide work that the first screen does not wait for. */
export function BackgroundTasks() {
  const navigation = useNavigation();
  useRecordCompletion();
  useReminderSync();
  useNotificationTaps(navigation);
  useLaunchRecovery(navigation);
  return <ToastHost />;
}
