import { verifyUnlockCode } from "@/lib/license/unlock-code";
import { type Billing, PurchaseError } from "@/lib/services/billing";

import { DEV_UNLOCK_CODE, DEV_UNLOCK_PUBLIC_KEY } from "../keys/unlock";
import { waitForDelay } from "./delay";
import type { Device } from "./device-state";

export { DEV_UNLOCK_CODE } from "../keys/unlock";

export function createFakeBilling(device: Device): Billing {
  return {
    async purchase() {
      await waitForDelay(device.getState().purchaseDelayMs);
      const { purchaseResult } = device.getState();
      if (purchaseResult !== "success") throw new PurchaseError(purchaseResult);
      return { token: DEV_UNLOCK_CODE };
    },
    async restore(code) {
      await waitForDelay(device.getState().purchaseDelayMs);
      return verifyUnlockCode(code, DEV_UNLOCK_PUBLIC_KEY) ? "valid" : "invalid";
    },
  };
}
