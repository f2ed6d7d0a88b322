import { HeroHeading } from "@/components/hero-heading";
import { HomeCountryRow } from "@/components/settings/home-country-row";
import { Button, Card } from "@/components/ui";
import { useSaveSettings } from "@/hooks/use-save-settings";

import { type StepProps, StepScreen } from "./step-screen";

export function CountryStep(stepProps: StepProps) {
  const saveSettings = useSaveSettings();

  return (
    <StepScreen
      {...stepProps}
      footer={
        <Button
          haptic
          label="Start using Ringrule"
          onPress={() => saveSettings({ onboarded: true })}
        />
      }
    >
      <HeroHeading
        icon="public"
        title="Where’s home?"
        message="Ringrule reads numbers without a country code as numbers from this country, also when you travel."
      />
      <Card>
        <HomeCountryRow />
      </Card>
    </StepScreen>
  );
}
