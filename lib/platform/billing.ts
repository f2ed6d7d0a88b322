import { verifyUnlockCode } from "@/lib/license/unlock-code";
import { type Billing, PurchaseError } from "@/lib/services/billing";

/** Without `publicKey`, no code is valid. */
export function createBilling(publicKey: string | undefined): Billing {
  return {
    // The app has no store billing client, so no sale can succeed. A client plugs in here.
    purchase: () => Promise.reject(new PurchaseError("failed")),
    restore: async (code) => (publicKey && verifyUnlockCode(code, publicKey) ? "valid" : "invalid"),
  };
}
