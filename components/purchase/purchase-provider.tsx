import { createContext, type ReactNode, useContext, useState } from "react";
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
  const { billing } = useServices();
  const unlockLicense = useLicenseStore((state) => state.unlockLicense);
  const [store] = useState(() => createPurchaseStore(billing, unlockLicense));
  return <PurchaseContext value={store}>{children}</PurchaseContext>;
}

export function usePurchase(): PurchaseState {
  const store = useContext(PurchaseContext);
  if (!store) throw new Error("usePurchase must be called inside PurchaseProvider");
  return useStore(store);
}
