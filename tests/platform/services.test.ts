import "./native-call-control";

import { DEV_UNLOCK_CODE } from "@/dev/keys/unlock";
import { callServices } from "@/lib/platform/call-services";
import { services } from "@/lib/platform/services";

jest.mock("expo-notifications", () => require("./fake-expo-notifications"));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-constants", () => ({
  expoConfig: {
    version: "1.2.3",
    extra: { unlockPublicKey: require("@/dev/keys/unlock").DEV_UNLOCK_PUBLIC_KEY },
  },
}));

describe("services", () => {
  it("shares the headless task's database", () => {
    expect(services.database).toBe(callServices.database);
  });

  it("reports the version, and no unlock page when the build has none", () => {
    expect(services.build).toEqual({ version: "1.2.3", unlockUrl: null });
  });

  it("verifies codes with the build's key", async () => {
    expect(await services.billing.restore(DEV_UNLOCK_CODE)).toBe("valid");
  });
});
