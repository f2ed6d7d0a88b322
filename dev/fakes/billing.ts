import { type Billing, PurchaseError } from "@/lib/services/billing";

import { waitForDelay } from "./delay";
import type { Device } from "./device-state";

export const DEV_UNLOCK_CODE = "RINGRULE-DEV";

export function createFakeBilling(device: Device): Billing {
  return {
    async purchase() {
      await waitForDelay(device.getState().purchaseDelayMs);
      const { purchaseResult } = device.getState();
      if (purchaseResult !== "success") throw new PurchaseError(purchaseResult);
      return { token: "dev-purchase-token" };
    },
    async restore(code) {
      await waitForDelay(device.getState().purchaseDelayMs);
      return code.trim() === DEV_UNLOCK_CODE ? "valid" : "invalid";
    },
  };
}
