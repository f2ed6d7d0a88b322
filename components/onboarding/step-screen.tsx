import type { ReactNode } from "react";
import { View } from "react-native";

import { ProgressBar, Screen, StackHeader, Text } from "@/components/ui";
import { LAST_STEP_INDEX } from "@/hooks/use-onboarding-step";

export interface StepProps {
  stepIndex: number;
  onBack: () => void;
}

interface StepScreenProps extends StepProps {
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ stepIndex, onBack, footer, children }: StepScreenProps) {
  const progressText = `${stepIndex} of ${LAST_STEP_INDEX}`;

  return (
    <Screen
      header={
        <View>
          <StackHeader
            bordered={false}
            onBack={onBack}
            actions={
              <View aria-live="polite" className="pr-1">
                <Text variant="secondary">{progressText}</Text>
              </View>
            }
          />
          <ProgressBar
            segmented
            label="Setup progress"
            value={stepIndex}
            max={LAST_STEP_INDEX}
            className="mx-5"
          />
        </View>
      }
      footerVariant="plain"
      footer={footer}
    >
      {/* A top margin that collapses on a small phone. */}
      <View className="max-h-10 grow" />
      {children}
    </Screen>
  );
}
