import { useRouter } from "expo-router";

import { HeroHeading } from "@/components/hero-heading";
import { Button, Screen, StackHeader } from "@/components/ui";

import { UnlockCodeCard } from "./unlock-code-card";

export function UnlockedScreen({ code }: { code: string }) {
  const router = useRouter();

  return (
    <Screen
      header={<StackHeader navigationIcon="close" />}
      contentClassName="pt-8"
      footerVariant="plain"
      footer={<Button label="Go to your rules" onPress={() => router.dismissTo("/")} />}
    >
      <HeroHeading
        icon="verified"
        title="Unlocked"
        message="Thank you. Ringrule is yours to keep."
      />
      <UnlockCodeCard code={code} />
    </Screen>
  );
}
