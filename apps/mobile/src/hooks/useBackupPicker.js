import { useNavigation } from "@react-navigation/native";
import { runWithSystemUi } from "@/store/systemUiStore";
import { useAction } from "./useAction";

/** Returns pickBackup(), which opens the import screen with the chosen file. */
export function useBackupPicker() {
  const navigation = useNavigation();
  const { run } = useAction({
    perform: ({ documentPicker }) =>
      runWithSystemUi(() => documentPicker.pickDocument()),
    errorKey: "errors.pickerFailed",
    onSuccess(uri) {
      if (uri) navigation.navigate("import", { uri });
    },
  });
  return () => run();
}
