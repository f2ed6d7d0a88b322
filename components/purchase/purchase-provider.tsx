import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useLicenseStore } from "@/hooks/use-stores";
import {
  createPurchaseStore,
  type PurchaseState,
  type PurchaseStore,
} from "@/lib/license/purchase-store";
import { useServices } from "@/lib/services/context";

const PurchaseContext = createContext<PurchaseStore | null>(null);

export function PurchaseProvider({ children }: { children: ReactNode }) {
  const { billing, lifecycle } = useServices();
  const unlockLicense = useLicenseStore((state) => state.unlockLicense);
  const [store] = useState(() => createPurchaseStore(billing, unlockLicense));
  // The user frees storage in another app, so each return to this one retries a failed save.
  useEffect(() => lifecycle.subscribeToFocus(store.getState().retrySave), [lifecycle, store]);
  return <PurchaseContext value={store}>{children}</PurchaseContext>;
}

export function usePurchase(): PurchaseState {
  const store = useContext(PurchaseContext);
  if (!store) throw new Error("usePurchase must be called inside PurchaseProvider");
  return useStore(store);
}
