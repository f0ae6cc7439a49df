import { StyleSheet } from "react-native";
import { Chip, ChipRow } from "./Chip";

const MAX_CHIPS_PER_ROW = 3;

/** An array `value` makes the chips checkboxes; any other makes them radios. */
export function ChoiceChips({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}) {
  const isMultiple = Array.isArray(value);

  function isSelected(option) {
    return isMultiple ? value.includes(option) : value === option;
  }

  function toggleOption(toggledOption) {
    return options.filter((option) =>
      option === toggledOption ? !isSelected(option) : isSelected(option),
    );
  }

  return (
    <ChipRow
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      style={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role={isMultiple ? "checkbox" : "radio"}
          aria-checked={isSelected(option)}
          label={getOptionLabel(option)}
          isSelected={isSelected(option)}
          style={options.length > MAX_CHIPS_PER_ROW && styles.halfWidth}
          onPress={() => onChange(isMultiple ? toggleOption(option) : option)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between" },
  halfWidth: { flexGrow: 0, minWidth: "48.5%" },
});
