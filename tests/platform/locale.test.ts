import { nativeModule } from "./native-call-control";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars, getLocales } from "expo-localization";

import { getDefaultRegion } from "@/lib/platform/locale";
import { timePicker } from "@/lib/platform/time-picker";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode: "GB" }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false }]);
});

describe("getDefaultRegion", () => {
  it("prefers the SIM's country", async () => {
    nativeModule.getSimRegion.mockResolvedValue("NL");

    expect(await getDefaultRegion()).toBe("NL");
  });

  it("uses the locale's country without a SIM", async () => {
    nativeModule.getSimRegion.mockResolvedValue(null);

    expect(await getDefaultRegion()).toBe("GB");
  });

  it.each([null, "", "419"])(
    "returns null without a SIM for the region code %p",
    async (regionCode) => {
      nativeModule.getSimRegion.mockResolvedValue(null);
      jest.mocked(getLocales).mockReturnValue([{ regionCode }]);

      expect(await getDefaultRegion()).toBeNull();
    },
  );
});

describe("pickTime", () => {
  function openPicker(initialTime) {
    const result = timePicker.pickTime(initialTime);
    return { result, dialog: jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0] };
  }

  it("opens at the initial time", () => {
    const { dialog } = openPicker("22:05");

    expect([dialog.value.getHours(), dialog.value.getMinutes()]).toEqual([22, 5]);
  });

  it("follows the phone's clock format", () => {
    expect(openPicker("22:05").dialog.is24Hour).toBe(false);
  });

  it("returns the chosen time as HH:mm", async () => {
    const { result, dialog } = openPicker("22:05");

    dialog.onChange({ type: "set" }, new Date(2001, 0, 15, 7, 3));

    expect(await result).toBe("07:03");
  });

  it("returns null when the user cancels", async () => {
    const { result, dialog } = openPicker("22:05");

    dialog.onChange({ type: "dismissed" }, dialog.value);

    expect(await result).toBeNull();
  });

  it("rejects when the dialog cannot open", async () => {
    const { result, dialog } = openPicker("22:05");

    dialog.onError(new Error("No activity"));

    await expect(result).rejects.toThrow("No activity");
  });
});
