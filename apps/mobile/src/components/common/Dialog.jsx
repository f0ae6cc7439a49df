import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/hooks/useTheme";
import { centeredContent, radii, spacing } from "@/theme/tokens";
import { AppModal } from "./AppModal";
import { Scrim } from "./Scrim";

export function Dialog({ isOpen, label, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top, marginBottom: insets.bottom };

  return (
    <AppModal isOpen={isOpen} label={label} onClose={onClose}>
      <View style={styles.screen}>
        <Scrim onPress={onClose} />
        <View style={[styles.dialog, margins]} onAccessibilityEscape={onClose}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { ...centeredContent, flex: 1, padding: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    overflow: "hidden",
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
  },

  content: { gap: spacing.md, padding: 20 },
}));
