import { ToggleRow } from "./Toggle";
import { useField } from "./useField";

export function ToggleField({ control, name, ...rowProps }) {
  const { value, onChange } = useField(control, name);
  return <ToggleRow isOn={value} onChange={onChange} {...rowProps} />;
}
