import { screen } from "expo-router/testing-library";

import { buildPermissions } from "@/dev/fakes/device-state";
import { pressButton } from "@/tests/screens/support/app-commands";
import { openConditionPicker } from "@/tests/screens/support/editor-commands";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";
import { buildCondition, buildRule } from "@/tests/support/builders";

const WIFI_RULE = buildRule({ id: "wifi", conditions: [buildCondition("wifiConnected")] });

describe.each([
  { source: "a rule's card", route: "/", requestLocation: () => pressButton("Fix") },
  { source: "the editor", route: "/rule/wifi", requestLocation: () => pressButton("Fix") },
  {
    source: "the Wi-Fi picker",
    route: "/rule/new",
    async requestLocation() {
      await openConditionPicker("Wi-Fi");
      await pressButton("Allow");
    },
  },
])("a location request from $source", ({ route, requestLocation }) => {
  async function openDisclosure() {
    const device = { permissions: buildPermissions(["location"]) };
    const phone = await renderWithRules([WIFI_RULE], { route, device });
    await requestLocation();
    await screen.findByText(/even when the app is closed/);
    return phone;
  }

  it("reaches Android once the disclosure is accepted", async () => {
    const phone = await openDisclosure();

    await pressButton("Continue");

    expect(phone.device.getState().permissions.location).toBe("granted");
  });

  it("is dropped when the disclosure is declined", async () => {
    const phone = await openDisclosure();

    await pressButton("Cancel");

    expect(phone.device.getState().permissions.location).toBe("denied");
  });
});
