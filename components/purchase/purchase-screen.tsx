import { usePurchase } from "@/hooks/use-purchase";
import { useLicenseStore } from "@/hooks/use-stores";

import { OfferScreen } from "./offer-screen";
import { UnlockedScreen } from "./unlocked-screen";
import { UnsavedUnlockScreen } from "./unsaved-unlock-screen";

export function PurchaseScreen() {
  const unlockToken = useLicenseStore((state) => state.license.unlockToken);
  const { unsavedToken } = usePurchase();

  if (unlockToken !== null) return <UnlockedScreen code={unlockToken} />;
  if (unsavedToken !== null) return <UnsavedUnlockScreen code={unsavedToken} />;
  return <OfferScreen />;
}
