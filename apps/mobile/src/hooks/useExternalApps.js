import { Linking } from "react-native";
import { useAction } from "./useAction";

export function useOpenSystemSettings() {
  const { run } = useAction({
    perform: ({ openSystemSettings }) => openSystemSettings(),
    errorKey: "errors.openFailed",
  });
  return () => run();
}

/** Returns openLink(url). */
export function useOpenLink() {
  return useAction({
    perform: (_services, url) => Linking.openURL(url),
    errorKey: "errors.openFailed",
  }).run;
}
