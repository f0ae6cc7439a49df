import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { countCharacters } from "@/utils/text";
import { Field } from "./Field";
import { Input } from "./Input";
import { useField } from "./useField";

const COUNTER_THRESHOLD = 0.8;

/** `maxCharacters` drives the counter only: pasted text is never cut off. */
export function TextField({
  control,
  name,
  label,
  maxCharacters,
  children,
  ...inputProps
}) {
  const { value, onChange, hasError, fieldProps, focusProps } = useField(
    control,
    name,
  );
  const characterCount = countCharacters(value);
  const isNearLimit = characterCount >= maxCharacters * COUNTER_THRESHOLD;

  return (
    <Field
      label={label}
      counter={isNearLimit && `${characterCount}/${maxCharacters}`}
      {...fieldProps}
    >
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        hasError={hasError}
        style={inputProps.multiline && styles.multiline}
        {...focusProps}
        {...inputProps}
      />
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 120,
    maxHeight: 180,
    paddingTop: spacing.md,
    textAlignVertical: "top",
  },
});
