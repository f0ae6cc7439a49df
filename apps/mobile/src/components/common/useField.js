import { useContext, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { FormScrollContext } from "./FormScrollView";

/** Binds a form value. Spread `fieldProps` on Field, `focusProps` on a TextInput. */
export function useField(control, name) {
  const { scrollToField, setFocusedField } = useContext(FormScrollContext);
  const containerRef = useRef(null);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus: () => scrollToField(containerRef.current),
  }));

  return {
    value,
    onChange,
    fieldProps: { ref: containerRef, error },
    focusProps: {
      onFocus: () => setFocusedField(containerRef.current),
      onBlur: () => setFocusedField(null),
    },
    hasError: Boolean(error),
  };
}
