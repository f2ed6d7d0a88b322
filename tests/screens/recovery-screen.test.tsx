import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { seedRules } from "@/dev/seed-data";
import { advanceTime, pressControl } from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

describe("after a rendering error", () => {
  const RECOVERY_TITLE = "This screen ran into a problem";

  // React reports each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  /** Only the providers subscribe to focus before the first screen renders. */
  function breakProviders({ services }) {
    jest.spyOn(services.lifecycle, "subscribeToFocus").mockImplementation(() => {
      throw new Error("subscribeToFocus failed");
    });
  }

  it("shows the recovery screen in place of a screen that throws", async () => {
    await renderApp({ route: "/settings", services: { build: undefined } });

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });

  it("returns to Rules with Try again when a screen keeps throwing", async () => {
    await renderApp({ services: { build: undefined } });
    await act(async () => router.navigate("/settings"));
    await screen.findByText(RECOVERY_TITLE);
    await advanceTime(1_000);

    await pressControl("Try again");

    expect(await screen.findByRole("heading", { name: "Rules" })).toBeOnTheScreen();
  });

  it("starts the app again with Try again when a provider failed", async () => {
    const phone = await renderApp({ seed: breakProviders });
    await screen.findByText(RECOVERY_TITLE);

    phone.services.lifecycle.subscribeToFocus.mockRestore();
    await pressControl("Try again");

    expect(await screen.findByRole("heading", { name: "Rules" })).toBeOnTheScreen();
  });

  it("still applies the rules to a call", async () => {
    const rule = buildRuleDefinition({
      conditions: [buildCondition("anonymous")],
      actions: [buildAction("reject")],
    });
    const phone = await renderApp({
      seed: (phone) => seedRules(phone.services, [rule]).then(() => breakProviders(phone)),
    });
    await screen.findByText(RECOVERY_TITLE);

    const call = await phone.receiveCall({ number: null });

    expect(call.status).toBe("rejected");
  });
});
