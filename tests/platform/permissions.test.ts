import { nativeModule } from "./native-call-control";

import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { Linking, Platform } from "react-native";

import { permissions } from "@/lib/platform/permissions";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const BACKGROUND_LOCATION = "android.permission.ACCESS_BACKGROUND_LOCATION";

function setReplies(roleStatus, response) {
  nativeModule.getRoleStatus.mockResolvedValue(roleStatus);
  nativeModule.requestRole.mockResolvedValue(roleStatus);
  nativeModule.getPermissions.mockResolvedValue(response);
  nativeModule.requestPermissions.mockResolvedValue(response);
  jest.mocked(getPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestPermissionsAsync).mockResolvedValue(response);
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

beforeEach(async () => {
  setApiLevel(35);
  setReplies("held", GRANTED);
  // A granted request clears the refusal that an earlier test left behind.
  await permissions.requestPermission("callScreening");
});

describe("getStatuses", () => {
  it.each([
    ["granted", "held", GRANTED],
    ["denied", "notHeld", DENIED],
    ["blocked", "unavailable", BLOCKED],
  ])("reports every permission as %s", async (status, roleStatus, response) => {
    setReplies(roleStatus, response);

    expect(await permissions.getStatuses()).toEqual(
      Object.fromEntries(PERMISSION_NAMES.map((name) => [name, status])),
    );
  });

  it("denies location without background access", async () => {
    nativeModule.getPermissions.mockImplementation(async (names) =>
      names.includes(BACKGROUND_LOCATION) ? DENIED : GRANTED,
    );

    expect((await permissions.getStatuses()).location).toBe("denied");
  });

  it("grants Bluetooth before Android 12", async () => {
    setApiLevel(30);
    setReplies("notHeld", DENIED);

    expect((await permissions.getStatuses()).bluetooth).toBe("granted");
  });

  it("rejects on a failed read instead of reporting a denial", async () => {
    nativeModule.getPermissions.mockRejectedValue(new Error("Context lost"));

    await expect(permissions.getStatuses()).rejects.toThrow("Context lost");
  });
});

describe("requestPermission", () => {
  it.each(PERMISSION_NAMES)("reports a grant of %s", async (name) => {
    expect(await permissions.requestPermission(name)).toBe("granted");
  });

  it("reports a refusal of notifications", async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue(DENIED);

    expect(await permissions.requestPermission("notifications")).toBe("denied");
  });

  it("asks to read SIMs, place calls and end calls in one dialog", async () => {
    await permissions.requestPermission("phone");

    expect(nativeModule.requestPermissions.mock.calls).toEqual([
      [
        [
          "android.permission.READ_PHONE_STATE",
          "android.permission.CALL_PHONE",
          "android.permission.ANSWER_PHONE_CALLS",
        ],
      ],
    ]);
  });

  it("asks for background location on its own, after foreground location", async () => {
    await permissions.requestPermission("location");

    expect(nativeModule.requestPermissions).toHaveBeenNthCalledWith(2, [BACKGROUND_LOCATION]);
  });

  it("does not ask for background location after a refusal", async () => {
    setReplies("held", DENIED);

    await permissions.requestPermission("location");

    expect(nativeModule.requestPermissions).not.toHaveBeenCalledWith([BACKGROUND_LOCATION]);
  });

  it("reports a refused role as blocked, so that the next attempt can open settings", async () => {
    setReplies("notHeld", GRANTED);

    await permissions.requestPermission("callScreening");

    expect((await permissions.getStatuses()).callScreening).toBe("blocked");
  });
});

describe("openSystemSettings", () => {
  it("opens the default apps page for a role", async () => {
    jest.spyOn(Linking, "sendIntent").mockResolvedValue();

    await permissions.openSystemSettings("callRedirection");

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      "android.settings.MANAGE_DEFAULT_APPS_SETTINGS",
    );
  });

  it("opens the app's page for a runtime permission", async () => {
    await permissions.openSystemSettings("contacts");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
