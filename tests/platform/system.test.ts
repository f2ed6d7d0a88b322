import { performAndroidHapticsAsync } from "expo-haptics";
import { AppState, BackHandler, Linking } from "react-native";

import { haptics } from "@/lib/platform/haptics";
import { ids } from "@/lib/platform/ids";
import { lifecycle } from "@/lib/platform/lifecycle";
import { links } from "@/lib/platform/links";

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

describe("ids", () => {
  it("creates distinct URL-safe ids", () => {
    const createdIds = Array.from({ length: 1000 }, () => ids.createId());

    expect(new Set(createdIds.filter((id) => /^[\w-]{21}$/.test(id))).size).toBe(1000);
  });
});

describe("haptics", () => {
  it.each([
    ["playSelection", "context-click"],
    ["playSuccess", "confirm"],
    ["playError", "reject"],
  ])("%s plays the %s effect", (functionName, effect) => {
    haptics[functionName]();

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(effect);
  });
});

describe("lifecycle", () => {
  it("reports window focus", () => {
    const listener = jest.fn();
    lifecycle.subscribeToFocus(listener);
    const [eventName, emitEvent] = jest.mocked(AppState.addEventListener).mock.lastCall;

    emitEvent();

    expect([eventName, listener.mock.calls.length]).toEqual(["focus", 1]);
  });

  it("keeps an intercepted back press from navigating", () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const listener = jest.fn();
    lifecycle.interceptBackPress(listener);

    const isHandled = addEventListener.mock.lastCall[1]();

    expect([isHandled, listener.mock.calls.length]).toEqual([true, 1]);
  });

  it("removes its subscription on unsubscribe", () => {
    lifecycle.subscribeToFocus(jest.fn())();

    expect(jest.mocked(AppState.addEventListener).mock.results[0].value.remove).toHaveBeenCalled();
  });
});

describe("links", () => {
  it.each([
    ["openBatterySettings", "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"],
    ["openLocationSettings", "android.settings.LOCATION_SOURCE_SETTINGS"],
  ])("%s sends %s", async (functionName, action) => {
    jest.mocked(Linking.sendIntent).mockResolvedValue();

    await links[functionName]();

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });

  it("opens the app's settings on a phone that lacks the page", async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error("Could not launch Intent"));

    await links.openBatterySettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("rejects when no app can open the URL", async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error("Could not open URL"));

    await expect(links.openUrl("https://example.com")).rejects.toThrow("Could not open URL");
  });
});
