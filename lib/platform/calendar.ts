import { getCalendarPermissionsAsync, getCalendarsAsync } from "expo-calendar";

import type { CalendarService } from "@/lib/services/device";
import { createReading, createUnavailableReading } from "@/lib/services/reading";
import { NativeCallControl } from "@/modules/call-control";

export const calendar: CalendarService = {
  async listCalendars() {
    try {
      const { granted } = await getCalendarPermissionsAsync();
      if (!granted) return createUnavailableReading("permissionDenied");

      const calendars = await getCalendarsAsync();
      // Android allows a calendar without a display name, although the library's type does not.
      return createReading(
        calendars.map(({ id, title, source }) => ({
          id,
          name: title || source.name,
          accountName: source.name,
        })),
      );
    } catch {
      return createUnavailableReading("readFailed");
    }
  },
  // expo-calendar returns only events that lie inside a range, and so misses those in progress.
  listBusyEvents: (epochMs) => NativeCallControl.listBusyEvents(epochMs),
};
