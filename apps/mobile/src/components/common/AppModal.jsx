import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext } from "react";
import { Modal, StyleSheet } from "react-native";
import { useText } from "@/hooks/useText";

/** True while the lock screen shows. A native modal would draw above it. */
export const IsCoveredContext = createContext(false);

/** True in the app switcher with the lock on. The iOS blur lies below a modal. */
export const IsInactiveContext = createContext(false);

export function AppModal({ isOpen, label, onClose, children }) {
  const { language } = useText();
  const isCovered = useContext(IsCoveredContext);
  const isInactive = useContext(IsInactiveContext);
  // A screen stays mounted when a notification opens another one.
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused || isCovered) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      lang={language}
      onRequestClose={onClose}
      style={isInactive && styles.hidden}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
