import { vi } from "vitest";

import { EMPTY_NUMBER_ACTIVITY } from "@/lib/history/number-activity";
import { FactCache } from "@/lib/rules/engine/facts";
import { createReading, createUnavailableReading } from "@/lib/services/reading";

/** A Monday, in local time. */
export const MONDAY_10_00 = new Date(2027, 0, 11, 10, 0).getTime();

export const DEFAULT_FACTS = {
  isInternational: false,
  spamPattern: null,
  activity: EMPTY_NUMBER_ACTIVITY,
  isDialingTracked: true,
  contacts: [],
  currentContactIds: { "client-a": "client-a" },
  existingGroupIds: ["family"],
  existingCalendarIds: ["work"],
  busyEvents: [],
  bluetoothAddresses: [],
  wifiSsid: null,
  sims: [
    { subscriptionId: 1, slotIndex: 0, name: "Personal" },
    { subscriptionId: 2, slotIndex: 1, name: "Work" },
  ],
};

/** `unavailableFacts` maps a fact name to its cause. `readers` and `askQuestion` are spies. */
export function buildCallContext({
  call = {},
  facts = {},
  unavailableFacts = {},
  answer = null,
} = {}) {
  const readers = Object.fromEntries(
    Object.entries({ ...DEFAULT_FACTS, ...facts }).map(([name, value]) => [
      name,
      vi.fn(async () =>
        name in unavailableFacts
          ? createUnavailableReading(unavailableFacts[name])
          : createReading(value),
      ),
    ]),
  );
  return {
    call: {
      direction: "incoming",
      number: "+31612345678",
      dialString: "",
      subscriptionId: 1,
      startedAt: MONDAY_10_00,
      verificationStatus: "notVerified",
      homeRegion: "NL",
      ...call,
    },
    readers,
    facts: new FactCache(readers),
    askQuestion: vi.fn(async () => createReading(answer)),
  };
}
