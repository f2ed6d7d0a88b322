import { DEV_UNLOCK_CODE, DEV_UNLOCK_PUBLIC_KEY } from "@/dev/keys/unlock";
import { createBilling } from "@/lib/platform/billing";

describe("billing", () => {
  const billing = createBilling(DEV_UNLOCK_PUBLIC_KEY);

  it("rejects a purchase as failed", async () => {
    await expect(billing.purchase()).rejects.toMatchObject({
      name: "PurchaseError",
      reason: "failed",
    });
  });

  it("accepts a code that the build's key verifies", async () => {
    expect(await billing.restore(DEV_UNLOCK_CODE)).toBe("valid");
  });

  it.each(["", "RINGRULE-1234"])('refuses the code "%s"', async (code) => {
    expect(await billing.restore(code)).toBe("invalid");
  });

  it("refuses a signed code in a build without a key", async () => {
    expect(await createBilling(undefined).restore(DEV_UNLOCK_CODE)).toBe("invalid");
  });
});
