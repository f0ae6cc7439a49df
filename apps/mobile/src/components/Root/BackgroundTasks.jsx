import { useNavigation } from "@react-navigation/native";
import {
  useLaunchRecovery,
  useNotificationTaps,
  useRecordCompletion,
} from "@/hooks/useMaintenance";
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
