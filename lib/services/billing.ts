export type PurchaseFailureReason = "cancelled" | "failed";

export class PurchaseError extends Error {
  constructor(readonly reason: PurchaseFailureReason) {
    super(`purchase() rejected with reason "${reason}"`);
    this.name = "PurchaseError";
  }
}

export interface Billing {
  /** `token` is a code that `restore` accepts. Rejects with a `PurchaseError`. */
  purchase(): Promise<{ token: string }>;
  restore(code: string): Promise<"valid" | "invalid">;
}
