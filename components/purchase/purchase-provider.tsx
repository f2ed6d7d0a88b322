import { type ReactNode, useEffect, useState } from "react";

import { PurchaseContext } from "@/hooks/use-purchase";
import { useLicenseStore } from "@/hooks/use-stores";
import { createPurchaseStore } from "@/lib/license/purchase-store";
import { useServices } from "@/lib/services/context";

export function PurchaseProvider({ children }: { children: ReactNode }) {
  const { billing, lifecycle } = useServices();
  const unlockLicense = useLicenseStore((state) => state.unlockLicense);
  const [store] = useState(() => createPurchaseStore(billing, unlockLicense));
  // The user frees storage in another app, so each return to this one retries a failed save.
  useEffect(() => lifecycle.subscribeToFocus(store.getState().retrySave), [lifecycle, store]);
  return <PurchaseContext value={store}>{children}</PurchaseContext>;
}
