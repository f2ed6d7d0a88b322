import { OnboardingFlow } from "@/components/onboarding/onboarding-flow";

export default function OnboardingRoute() {
  return <OnboardingFlow />;
}
