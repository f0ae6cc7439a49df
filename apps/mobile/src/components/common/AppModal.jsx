import { createContext, useContext } from "react";
import { Modal } from "react-native";
import { useText } from "@/hooks/useText";

/** True while the lock screen shows. A native modal would draw above it. */
export const IsCoveredContext = createContext(false);

export function AppModal({ isOpen, label, onClose, children }) {
  const { language } = useText();
  const isCovered = useContext(IsCoveredContext);
  if (!isOpen || isCovered) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      lang={language}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
