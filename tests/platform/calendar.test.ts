import "./native-call-control";

import { getCalendarPermissionsAsync, getCalendarsAsync } from "expo-calendar";

import { calendar } from "@/lib/platform/calendar";
import { createReading, createUnavailableReading } from "@/lib/services/reading";

jest.mock("expo-calendar", () => ({
  getCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
}));

const source = { name: "office@example.com" };

beforeEach(() => {
  jest.mocked(getCalendarPermissionsAsync).mockResolvedValue({ granted: true });
});

describe("listCalendars", () => {
  it("lists each calendar with its account", async () => {
    jest.mocked(getCalendarsAsync).mockResolvedValue([{ id: "4", title: "Work", source }]);

    expect(await calendar.listCalendars()).toEqual(
      createReading([{ id: "4", name: "Work", accountName: "office@example.com" }]),
    );
  });

  it("names an untitled calendar after its account", async () => {
    jest.mocked(getCalendarsAsync).mockResolvedValue([{ id: "4", title: null, source }]);

    expect((await calendar.listCalendars()).value[0].name).toBe("office@example.com");
  });

  it("is empty on a phone without calendars", async () => {
    jest.mocked(getCalendarsAsync).mockResolvedValue([]);

    expect(await calendar.listCalendars()).toEqual(createReading([]));
  });

  it("is unavailable without permission", async () => {
    jest.mocked(getCalendarPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await calendar.listCalendars()).toEqual(createUnavailableReading("permissionDenied"));
  });

  it("is unavailable when the query fails", async () => {
    jest.mocked(getCalendarsAsync).mockRejectedValue(new Error("Calendars could not be found"));

    expect(await calendar.listCalendars()).toEqual(createUnavailableReading("readFailed"));
  });
});
