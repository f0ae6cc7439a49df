import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { profileSchema } from "@/utils/schemas";
import { completeOnboarding } from "@/workflows/onboarding";
import { useAction } from "./useAction";
import { useDiscardGuard, useValidatedForm } from "./useEditorForm";

const STEPS = [
  { name: "names", fields: ["nameA", "nameB"] },
  { name: "emojis", fields: ["emojiA", "emojiB"] },
  { name: "firstDate", fields: ["firstDate"] },
  { name: "city", fields: [] },
];

const DEFAULT_VALUES = {
  nameA: "",
  nameB: "",
  emojiA: "🐰",
  emojiB: "🐻",
  firstDate: "",
};

export function useOnboardingForm() {
  const form = useValidatedForm(profileSchema, DEFAULT_VALUES);
  const [stepIndex, setStepIndex] = useState(0);
  const [city, setCity] = useState(null);
  const { discardDialog } = useDiscardGuard(
    form.formState.isDirty && stepIndex === 0,
  );
  // Every way back returns to the previous step.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));
  const save = useAction({
    perform: completeOnboarding,
    invalidates: ["categories", "profile"],
  });
  const isLastStep = stepIndex === STEPS.length - 1;

  async function submitStep() {
    if (isLastStep) {
      await form.handleSubmit((values) => save.run({ ...values, city }))();
    } else if (
      await form.trigger(STEPS[stepIndex].fields, { shouldFocus: true })
    ) {
      Keyboard.dismiss();
      setStepIndex(stepIndex + 1);
    }
  }

  return {
    form,
    city,
    setCity,
    step: {
      name: STEPS[stepIndex].name,
      number: stepIndex + 1,
      total: STEPS.length,
      isLast: isLastStep,
    },
    submitStep,
    discardDialog,
    isSaving: save.isPending,
  };
}
