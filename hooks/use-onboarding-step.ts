import { useCallback, useEffect, useState } from "react";

import { useAppStores } from "@/hooks/use-stores";
import { ignoreError } from "@/lib/ignore-error";
import { useServices } from "@/lib/services/context";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

/** Step 0 is the welcome, each permission has one step, and the last is the home country. */
export const LAST_STEP_INDEX = PERMISSION_NAMES.length + 1;

/** The current step, which is stored so that onboarding resumes after the process is killed. */
export function useOnboardingStep() {
  const { lifecycle } = useServices();
  const settingsStore = useAppStores().settings;
  const [stepIndex, setStepIndex] = useState(settingsStore.getState().settings.onboardingStepIndex);

  const goToStep = useCallback(
    (onboardingStepIndex: number) => {
      setStepIndex(onboardingStepIndex);
      // After a failed write, a restart resumes at an earlier step.
      settingsStore.getState().updateSettings({ onboardingStepIndex }).catch(ignoreError);
    },
    [settingsStore],
  );

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    return lifecycle.interceptBackPress(() => goToStep(stepIndex - 1));
  }, [lifecycle, stepIndex, goToStep]);

  return { stepIndex, goToStep };
}
