import { createStore } from "zustand/vanilla";

import { type Billing, PurchaseError, type PurchaseFailureReason } from "@/lib/services/billing";

export const SLOW_PURCHASE_MS = 10_000;

export interface PurchaseState {
  status: "idle" | "buying" | "slow" | PurchaseFailureReason;
  /** A token that was paid for or verified, and that could not be written. */
  unsavedToken: string | null;
  buyUnlock(): Promise<void>;
  /** Rejects when the store cannot verify `code`. */
  restoreUnlock(code: string): Promise<"valid" | "invalid">;
  /** Saves `unsavedToken`, if there is one. */
  retrySave(): Promise<void>;
  /** Forgets a cancelled or failed attempt. A pending one continues. */
  clearFailure(): void;
}

export type PurchaseStore = ReturnType<typeof createPurchaseStore>;

/** Outlives the Purchase screen, so that a payment that completes after it closed still unlocks. */
export function createPurchaseStore(
  billing: Billing,
  unlockLicense: (token: string) => Promise<void>,
) {
  let attemptCount = 0;

  function saveToken(token: string): Promise<void> {
    return unlockLicense(token).then(
      () => store.setState({ unsavedToken: null }),
      () => store.setState({ unsavedToken: token }),
    );
  }

  const store = createStore<PurchaseState>((set, get) => ({
    status: "idle",
    unsavedToken: null,

    async buyUnlock() {
      attemptCount += 1;
      const attemptNumber = attemptCount;
      // A slow attempt that the user has retried can still unlock, but no longer sets the status.
      const setStatus = (status: PurchaseState["status"]) => {
        if (attemptNumber === attemptCount) set({ status });
      };

      setStatus("buying");
      const timer = setTimeout(() => setStatus("slow"), SLOW_PURCHASE_MS);
      try {
        const { token } = await billing.purchase();
        await saveToken(token);
        setStatus("idle");
      } catch (error) {
        setStatus(error instanceof PurchaseError ? error.reason : "failed");
      } finally {
        clearTimeout(timer);
      }
    },

    async restoreUnlock(code) {
      const token = code.replace(/\s/g, "");
      const result = await billing.restore(token);
      if (result === "valid") await saveToken(token);
      return result;
    },

    async retrySave() {
      const { unsavedToken } = get();
      if (unsavedToken !== null) await saveToken(unsavedToken);
    },

    clearFailure() {
      const { status } = get();
      if (status === "cancelled" || status === "failed") set({ status: "idle" });
    },
  }));

  return store;
}
