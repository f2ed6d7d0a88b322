import { useEffect, useState } from "react";

import { FeatureList } from "@/components/feature-list";
import { HeroHeading } from "@/components/hero-heading";
import { Button, ListRow, Screen, StackHeader } from "@/components/ui";
import { useStackedLayout } from "@/hooks/use-stacked-layout";

import { PurchaseBanner } from "./purchase-banner";
import { usePurchase } from "./purchase-provider";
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
  const isStacked = useStackedLayout();
  const [isRestoring, setIsRestoring] = useState(false);

  useEffect(() => () => clearFailure(), [clearFailure]);

  const actions = (
    <>
      <PurchaseBanner />
      <Button label={BUY_LABELS[status]} loading={status === "buying"} onPress={buyUnlock} />
      <Button variant="text" label="Restore with code" onPress={() => setIsRestoring(true)} />
    </>
  );

  // With large text, a fixed footer would cover most of the screen.
  return (
    <Screen
      header={<StackHeader navigationIcon="close" />}
      contentClassName="pt-8"
      footerVariant="plain"
      footer={!isStacked && actions}
    >
      <HeroHeading
        icon="lock-open"
        title="Pay once. Keep it."
        message="No subscription, no account, no ads."
      />
      {isStacked && actions}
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
