import { describe, expect, it, vi } from "vitest";

import { setPermission } from "@/dev/fakes/device-state";
import {
  BLOCK_ALL_RULE,
  CONTACTS_ONLY_RULE,
  installFakeTimers,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

installFakeTimers();

describe("notifications", () => {
  it.each([
    [false, []],
    [true, [{ title: "Call from +31 20 555 0142 blocked" }]],
  ])(
    "with notifyBlockedCalls %s, a blocked call posts %j",
    async (notifyBlockedCalls, expected) => {
      const setup = { rules: [BLOCK_ALL_RULE], settings: { notifyBlockedCalls } };
      const { phone, receiveCall } = await setUpPhone(setup);

      await receiveCall(UNKNOWN_NUMBER);

      expect(phone.device.getState().notifications).toMatchObject(expected);
    },
  );

  it("reports a lost permission on the first call only", async () => {
    const { phone, receiveCall } = await setUpPhone({ rules: [CONTACTS_ONLY_RULE] });
    const showNotification = vi.spyOn(phone.services.notifications, "showNotification");
    setPermission(phone.device, "contacts", "denied");

    await receiveCall(UNKNOWN_NUMBER);
    await receiveCall(UNKNOWN_NUMBER);

    expect(showNotification).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ body: "Ringrule needs contacts access. Tap to fix it." }),
    );
  });
});
