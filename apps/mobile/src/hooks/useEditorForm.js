import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { validateForm } from "@/utils/formValidation";
import { useAction } from "./useAction";
import { useToday } from "./useClock";

export function useValidatedForm(schema, defaultValues) {
  const today = useToday();
  return useForm({
    resolver: (values, context) => validateForm(schema, values, context),
    context: { today },
    mode: "onChange",
    defaultValues,
  });
}

/** Intercepts every way back, Android's button included, while `hasChanges`. */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    closeScreen() {
      isClosingRef.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
    discardDialog: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm() {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      },
    },
  };
}

/** A form that runs save(services, values) and then closes its screen. */
export function useEditorForm({
  schema,
  defaultValues,
  save,
  invalidates,
  hasOtherChanges = false,
  onDiscard,
}) {
  const form = useValidatedForm(schema, defaultValues);
  const { closeScreen, discardDialog } = useDiscardGuard(
    form.formState.isDirty || hasOtherChanges,
    onDiscard,
  );
  const saveAction = useAction({
    perform: save,
    invalidates,
    onSuccess: closeScreen,
  });

  function submitForm() {
    return form.handleSubmit((values) => {
      Keyboard.dismiss();
      // A retry must include what was typed after the failure.
      saveAction.run(values, { onRetry: submitForm });
    })();
  }

  return {
    form,
    submitForm,
    closeScreen,
    discardDialog,
    isSaving: saveAction.isPending || saveAction.isSuccess,
  };
}
