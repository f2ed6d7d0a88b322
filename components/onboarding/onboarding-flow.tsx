import { useOnboardingStep } from "@/hooks/use-onboarding-step";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

import { CountryStep } from "./country-step";
import { PermissionStep } from "./permission-step";
import { WelcomeStep } from "./welcome-step";

export function OnboardingFlow() {
  const { stepIndex, goToStep } = useOnboardingStep();
  const goBack = () => goToStep(stepIndex - 1);
  const goForward = () => goToStep(stepIndex + 1);

  if (stepIndex === 0) return <WelcomeStep onNext={goForward} />;

  const name = PERMISSION_NAMES[stepIndex - 1];
  if (!name) return <CountryStep stepIndex={stepIndex} onBack={goBack} />;

  return (
    <PermissionStep
      key={name}
      name={name}
      stepIndex={stepIndex}
      onBack={goBack}
      onNext={goForward}
    />
  );
}
