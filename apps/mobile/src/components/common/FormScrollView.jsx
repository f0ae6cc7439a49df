import { createContext, useMemo, useRef } from "react";
import { ScrollView } from "react-native";
import { spacing } from "@/theme/tokens";

export const FormScrollContext = createContext(null);

/** Keeps the focused field visible when the keyboard shrinks the viewport. */
export function FormScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);

  const formScroll = useMemo(
    () => ({
      setFocusedField(view) {
        focusedFieldRef.current = view;
      },
      scrollToField(view) {
        view?.measureLayout(
          scrollViewRef.current.getInnerViewRef(),
          (_left, top) =>
            scrollViewRef.current?.scrollTo({
              y: Math.max(0, top - spacing.sm),
            }),
        );
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={() => formScroll.scrollToField(focusedFieldRef.current)}
      {...scrollViewProps}
    >
      <FormScrollContext value={formScroll}>{children}</FormScrollContext>
    </ScrollView>
  );
}
