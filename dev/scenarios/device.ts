import { buildPermissions, type DeviceState } from "../fakes/device-state";
import type { Scenario, ScenarioCall } from "./schema";

/** The calendars and Bluetooth devices that the rules name exist. Groups come from the contacts. */
export function buildDeviceState(scenario: Scenario): Partial<DeviceState> {
  const conditions = scenario.rules.flatMap((rule) => rule.conditions);
  const groupIds = scenario.contacts.flatMap((contact) => contact.groupIds);
  const calendarIds = conditions.flatMap(({ params }) =>
    "calendarIds" in params ? params.calendarIds : [],
  );
  const addresses = conditions.flatMap(({ params }) =>
    "deviceAddresses" in params ? params.deviceAddresses : [],
  );

  return {
    region: scenario.homeRegion,
    permissions: buildPermissions(scenario.deniedPermissions),
    contacts: scenario.contacts,
    groups: [...new Set(groupIds)].map((id) => ({ id, name: id })),
    calendars: [...new Set(calendarIds)].map((id) => ({ id, name: id, accountName: id })),
    pairedDevices: [...new Set(addresses)].map((address) => ({ address, name: address })),
    fixedEpochMs: scenario.calls[0]?.startedAt ?? Date.now(),
  };
}

export function buildCallEnvironment(scenario: Scenario, call: ScenarioCall): Partial<DeviceState> {
  const { wifiSsid = null, bluetoothAddresses = [], meeting = null } = { ...scenario, ...call };
  return { wifiSsid, connectedAddresses: bluetoothAddresses, meeting };
}
