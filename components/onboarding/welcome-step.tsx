import { FeatureList } from "@/components/feature-list";
import { HeroHeading } from "@/components/hero-heading";
import { Button, ListRow, Screen, Text } from "@/components/ui";
import { TRIAL_DAYS } from "@/constants/limits";

export function WelcomeStep({ onNext }: { onNext: () => void }) {
  return (
    <Screen
      contentClassName="justify-center pt-6"
      footerVariant="plain"
      footer={
        <>
          <Button label="Get started" onPress={onNext} />
          <Text variant="secondary" className="py-1 text-center">
            Free for {TRIAL_DAYS} days, then one purchase. No subscription.
          </Text>
        </>
      }
    >
      <HeroHeading
        icon="rule"
        title="Your calls, your rules."
        message="Ringrule applies your own If–Then rules to every call you make or get."
      />
      <FeatureList>
        <ListRow
          icon="lock"
          tone="success"
          title="Private by design"
          subtitle="No account. Call data stays on this phone"
        />
      </FeatureList>
    </Screen>
  );
}
