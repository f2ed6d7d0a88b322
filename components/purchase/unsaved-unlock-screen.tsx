import { useMutation } from "@tanstack/react-query";

import { HeroHeading } from "@/components/hero-heading";
import { Banner, Button, Screen, StackHeader } from "@/components/ui";
import { usePurchase } from "@/hooks/use-purchase";

import { UnlockCodeCard } from "./unlock-code-card";

export function UnsavedUnlockScreen({ code }: { code: string }) {
  const retry = useMutation({ mutationFn: usePurchase().retrySave });

  return (
    <Screen
      header={<StackHeader navigationIcon="close" />}
      contentClassName="pt-8"
      footerVariant="plain"
      footer={
        <>
          {retry.isSuccess && (
            <Banner
              tone="warning"
              icon="error-outline"
              message="Still couldn’t save. Copy your code first."
            />
          )}
          <Button label="Save again" loading={retry.isPending} onPress={() => retry.mutate()} />
        </>
      }
    >
      <HeroHeading
        icon="sync-problem"
        title="Couldn’t save your unlock"
        message="Copy your code first: with it you never pay again. Then free up some space on your phone and come back."
      />
      <UnlockCodeCard code={code} />
    </Screen>
  );
}
