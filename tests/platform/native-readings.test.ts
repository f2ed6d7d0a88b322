import { nativeModule } from "./native-call-control";

import { callServices } from "@/lib/platform/call-services";
import { createReading, createUnavailableReading } from "@/lib/services/reading";

jest.mock("expo-notifications", () => require("./fake-expo-notifications"));

const { bluetooth, calendar, contacts, sims, wifi } = callServices;

describe.each([
  {
    name: "findContactsByNumber",
    service: contacts,
    args: ["+31612345678"],
    value: [{ id: "key-1", name: "Mum", groupIds: [] }],
    emptyValue: [],
  },
  {
    name: "resolveContactIds",
    service: contacts,
    args: [["old-key"]],
    value: { "old-key": "key-1" },
    emptyValue: {},
  },
  {
    name: "listGroups",
    service: contacts,
    args: [],
    value: [{ id: "7", name: "Work", contactCount: 2 }],
    emptyValue: [],
  },
  {
    name: "listBusyEvents",
    service: calendar,
    args: [1_800_000_000_000],
    value: [{ calendarId: "4", title: "Review" }],
    emptyValue: [],
  },
  {
    name: "listPairedDevices",
    service: bluetooth,
    args: [],
    value: [{ address: "00:11:22:33:44:55", name: "Car" }],
    emptyValue: [],
  },
  {
    name: "listConnectedAddresses",
    service: bluetooth,
    args: [],
    value: ["00:11:22:33:44:55"],
    emptyValue: [],
  },
  { name: "getConnectedSsid", service: wifi, args: [], value: "OfficeNet", emptyValue: null },
  {
    name: "listSims",
    service: sims,
    args: [],
    value: [{ subscriptionId: 2, slotIndex: 1, name: "Work" }],
    emptyValue: [],
  },
])("$name", ({ name, service, args, value, emptyValue }) => {
  it.each([
    ["granted", createReading(value)],
    ["empty", createReading(emptyValue)],
    ["denied", createUnavailableReading("permissionDenied")],
    ["failed", createUnavailableReading("readFailed")],
  ])("returns the native module's %s reading", async (_, reading) => {
    nativeModule[name].mockResolvedValue(reading);

    expect(await service[name](...args)).toEqual(reading);
    expect(nativeModule[name]).toHaveBeenCalledWith(...args);
  });
});

describe("getCapabilities", () => {
  it("returns what this Android version can do with SIMs", () => {
    const capabilities = { canChooseSim: true, canDetectRingingSim: false };
    nativeModule.getSimCapabilities.mockReturnValue(capabilities);

    expect(sims.getCapabilities()).toEqual(capabilities);
  });
});
