import { ChoiceChips } from "./ChoiceChips";
import { Field } from "./Field";
import { useField } from "./useField";

export function ChoiceField({ control, name, label, ...chipsProps }) {
  const { value, onChange, fieldProps } = useField(control, name);
  return (
    <Field label={label} {...fieldProps}>
      <ChoiceChips
        label={label}
        value={value}
        onChange={onChange}
        {...chipsProps}
      />
    </Field>
  );
}
