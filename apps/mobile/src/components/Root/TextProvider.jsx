import { hide as hideSplashScreen } from "expo-splash-screen";
import { StyleSheet, View } from "react-native";
import { useLocalization } from "@/hooks/useLocalization";
import { TextContext } from "@/hooks/useText";

/** `language` null follows the device. The splash screen stays until text can show. */
export function TextProvider({ language, children }) {
  const text = useLocalization(language);
  if (!text) return null;
  return (
    <TextContext value={text}>
      <View
        lang={text.language}
        style={styles.screen}
        onLayout={() => hideSplashScreen()}
      >
        {children}
      </View>
    </TextContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
