import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { PurchaseState, PurchaseStore } from "@/lib/license/purchase-store";

export const PurchaseContext = createContext<PurchaseStore | null>(null);

export function usePurchase(): PurchaseState {
  const store = useContext(PurchaseContext);
  if (!store) throw new Error("usePurchase must be called inside PurchaseProvider");
  return useStore(store);
}
