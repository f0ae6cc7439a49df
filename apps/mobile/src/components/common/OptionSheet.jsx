import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

const VISIBLE_PRECEDING_ROWS = 4.5;

export function RadioRow({ isSelected, ...rowProps }) {
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      style={styles.row}
      trailing={
        <Icon size={22} color={isSelected ? colors.accent : colors.outline} />
      }
      {...rowProps}
    />
  );
}

/**
 * `options` holds { value, label, detail?, emoji? }.
 * children(openSheet, selectedOption) renders the control that opens the sheet.
 */
export function OptionSheet({ title, options, value, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const scrollViewRef = useRef(null);
  const selectedOption = options.find((option) => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function scrollToRow({ nativeEvent: { layout } }) {
    const y = Math.max(0, layout.y - VISIBLE_PRECEDING_ROWS * layout.height);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      {children(openSheet, selectedOption)}
      {isOpen && (
        <Sheet
          isOpen
          title={title}
          scrollViewRef={scrollViewRef}
          onClose={() => setIsOpen(false)}
        >
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <RadioRow
                key={String(option.value)}
                emoji={option.emoji}
                label={option.label}
                detail={option.detail}
                isSelected={option === selectedOption}
                onLayout={option === selectedOption ? scrollToRow : undefined}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 47 },
});
