import { nativeModule } from "./native-call-control";

import { getMockContext, render, screen } from "expo-router/testing-library";
import { hide } from "expo-splash-screen";

import { completeOnboarding } from "@/dev/seed-data";
import { services } from "@/lib/platform/services";
import { createUnavailableReading } from "@/lib/services/reading";
import { advanceTime, pressButton } from "@/tests/screens/support/app-commands";
import { addAction, addCondition } from "@/tests/screens/support/editor-commands";

jest.mock("expo-notifications", () => ({
  ...require("./fake-expo-notifications"),
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
}));
jest.mock("expo-file-system", () => require("./fake-expo-file-system"));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "NL" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock("expo-clipboard", () => ({ getStringAsync: async () => "" }));
jest.mock("expo-sharing", () => ({ getSharedPayloads: () => [], clearSharedPayloads: () => {} }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3", extra: {} } }));

const READER_NAMES = ["resolveContactIds", "listGroups", "listSims", "getConnectedSsid"] as const;

/** Metro provides `require.context`. Jest makes a `require` per module, so all inherit it here. */
function loadPhoneApp() {
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext("./app");
  try {
    return require("@/components/phone-app").PhoneApp;
  } finally {
    delete requirePrototype.context;
  }
}

async function startPhoneApp() {
  const PhoneApp = loadPhoneApp();
  render(<PhoneApp />);
  await advanceTime(2_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule.writeRuleMirror.mockResolvedValue();
  nativeModule.writePrivateFile.mockResolvedValue();
  for (const name of READER_NAMES) {
    nativeModule[name].mockResolvedValue(createUnavailableReading("permissionDenied"));
  }
  nativeModule.getRoleStatus.mockResolvedValue("held");
  nativeModule.getPermissions.mockResolvedValue({ granted: false, canAskAgain: true });
  nativeModule.getSimCapabilities.mockReturnValue({
    canChooseSim: true,
    canDetectRingingSim: true,
  });
});

describe("the app on the phone's adapters", () => {
  it("welcomes a new user", async () => {
    await services.database.updateSettings({ onboarded: false });

    await startPhoneApp();

    expect(await screen.findByRole("button", { name: "Get started" })).toBeOnTheScreen();
  });

  it("hides the splash screen", async () => {
    jest.mocked(hide).mockClear();

    await startPhoneApp();

    expect(hide).toHaveBeenCalled();
  });

  it("writes the native rule mirror when a rule is saved", async () => {
    await completeOnboarding(services);
    await startPhoneApp();
    await pressButton("New rule");
    await addCondition("Hidden caller");
    await addAction("Reject");

    await pressButton("Save");

    const [mirror] = nativeModule.writeRuleMirror.mock.lastCall;
    expect(mirror.incoming.ruleIds).toHaveLength(1);
  });
});
