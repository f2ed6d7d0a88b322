import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { seedRules } from "@/dev/seed-data";
import { returnToApp } from "@/tests/screens/support/app-commands";
import { advanceTime, pressControl } from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

const NATIONAL_NUMBER = "0612345678";
const OFFER = "Copy +31 6 1234 5678?";

const turnOffAutoFormat = ({ services }) => services.database.updateSettings({ autoFormat: false });

describe("a copied number", () => {
  it("is offered at start, without changing the clipboard", async () => {
    const phone = await renderApp({ device: { clipboardText: NATIONAL_NUMBER } });

    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
    expect(phone.device.getState().clipboardText).toBe(NATIONAL_NUMBER);
  });

  it("is not offered again on the next return to the app", async () => {
    const phone = await renderApp({ device: { clipboardText: NATIONAL_NUMBER } });
    await pressControl("Copy");

    await returnToApp(phone, { clipboardText: NATIONAL_NUMBER });

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it("is not offered again after a restart", async () => {
    const device = { clipboardText: NATIONAL_NUMBER };
    const { storage, files } = await renderApp({ device });
    await screen.findByText(OFFER);
    screen.unmount();

    await returnToApp(await renderApp({ device, storage, files }));

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it("is not read while the setting is off", async () => {
    const clipboard = { readText: jest.fn(), writeText: jest.fn() };
    const phone = await renderApp({ services: { clipboard }, seed: turnOffAutoFormat });

    await returnToApp(phone);

    expect(clipboard.readText).not.toHaveBeenCalled();
  });
});

describe("shared text", () => {
  it("is offered even while copied numbers are not formatted", async () => {
    const phone = await renderApp({
      device: { sharedText: "06 1234 5678" },
      seed: turnOffAutoFormat,
    });

    await screen.findByText(OFFER);
    await pressControl("Copy");

    expect(phone.device.getState().clipboardText).toBe("+31612345678");
  });

  it.each([
    ["+31 6 1234 5678", "That number already has a country code."],
    ["0031612345678", "That number already has a country code."],
    ["See you at eight", "That isn’t a phone number. Share just the number."],
  ])("%s gets a message instead of an offer", async (sharedText, message) => {
    await returnToApp(await renderApp(), { sharedText });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("a tapped notification", () => {
  async function tapNotification(phone, route) {
    const notification = { id: "tapped", channel: "alerts", title: "Title", body: "Body", route };
    await phone.services.notifications.showNotification(notification);
    await act(async () => phone.tapNotification(notification.id));
  }

  it.each(["/purchase", "/settings"])("opens %s", async (route) => {
    await tapNotification(await renderApp(), route);

    expect(screen).toHavePathname(route);
  });

  it("returns to the existing tabs from a stack screen", async () => {
    const phone = await renderApp();
    await act(async () => router.push("/guide"));

    await tapNotification(phone, "/settings");

    expect(screen).toHavePathname("/settings");
    expect(router.canDismiss()).toBe(false);
  });

  it("opens its route when it launched the app", async () => {
    await renderApp({
      seed({ services }) {
        jest.spyOn(services.notifications, "subscribeToTaps").mockImplementationOnce((listener) => {
          listener("/purchase");
          return () => {};
        });
      },
    });

    expect(await screen.findByText("Pay once. Keep it.")).toBeOnTheScreen();
  });
});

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
