import { useEffect, useState } from "react";

import { FeatureList } from "@/components/feature-list";
import { HeroHeading } from "@/components/hero-heading";
import { Button, ListRow, Screen, StackHeader } from "@/components/ui";
import { usePurchase } from "@/hooks/use-purchase";

import { PurchaseBanner } from "./purchase-banner";
import { RestoreSheet } from "./restore-sheet";

const BUY_LABELS = {
  idle: "Buy",
  cancelled: "Buy",
  buying: "Waiting for the store…",
  slow: "Try again",
  failed: "Try again",
};

export function OfferScreen() {
  const { status, buyUnlock, clearFailure } = usePurchase();
  const [isRestoring, setIsRestoring] = useState(false);

  useEffect(() => () => clearFailure(), [clearFailure]);

  return (
    <Screen
      header={<StackHeader navigationIcon="close" />}
      contentClassName="pt-8"
      footerVariant="plain"
      footer={
        <>
          <PurchaseBanner />
          <Button label={BUY_LABELS[status]} loading={status === "buying"} onPress={buyUnlock} />
          <Button variant="text" label="Restore with code" onPress={() => setIsRestoring(true)} />
        </>
      }
    >
      <HeroHeading
        icon="lock-open"
        title="Pay once. Keep it."
        message="No subscription, no account, no ads."
      />
      <FeatureList>
        <ListRow
          icon="inventory-2"
          tone="success"
          title="All rule packs"
          subtitle="Ready-made and free to edit"
        />
      </FeatureList>
      <RestoreSheet visible={isRestoring} onClose={() => setIsRestoring(false)} />
    </Screen>
  );
}
