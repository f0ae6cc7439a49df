import { CityPicker } from "@/components/City/CityPicker";
import { StepPage } from "@/components/Onboarding/StepPage";
import {
  EmojiFields,
  FirstDateField,
  NameFields,
} from "@/components/Profile/ProfileFields";
import { useOnboardingForm } from "@/hooks/useOnboardingForm";

export default function SetupScreen() {
  const onboarding = useOnboardingForm();
  const { step, city, setCity, submitStep } = onboarding;
  const { control } = onboarding.form;

  return (
    <StepPage onboarding={onboarding}>
      {step.name === "names" && (
        <NameFields control={control} onSubmit={submitStep} />
      )}
      {step.name === "emojis" && <EmojiFields control={control} />}
      {step.name === "firstDate" && <FirstDateField control={control} />}
      {step.name === "city" && <CityPicker city={city} onChange={setCity} />}
    </StepPage>
  );
}
