import type {
  BluetoothService,
  CalendarService,
  SimService,
  WifiService,
} from "@/lib/services/device";
import type { PermissionService } from "@/lib/services/permissions";
import { createUnavailableReading } from "@/lib/services/reading";

import { type Device, listEnabledSims, setPermission } from "./device-state";
import { readDevice } from "./read-device";

export function createFakeCalendar(device: Device): CalendarService {
  return {
    listCalendars: () => readDevice(device, "calendar", ({ calendars }) => calendars),
    listBusyEvents: () =>
      readDevice(device, "calendar", ({ meeting }) => (meeting ? [meeting] : [])),
  };
}

export function createFakeBluetooth(device: Device): BluetoothService {
  return {
    listPairedDevices: () => readDevice(device, "bluetooth", (state) => state.pairedDevices),
    listConnectedAddresses: () =>
      readDevice(device, "bluetooth", (state) => state.connectedAddresses),
  };
}

export function createFakeWifi(device: Device): WifiService {
  return {
    async getConnectedSsid() {
      const reading = await readDevice(device, "wifi", ({ wifiSsid }) => wifiSsid);
      const isNameHidden = reading.isAvailable && !device.getState().isLocationOn;
      return isNameHidden ? createUnavailableReading("locationOff") : reading;
    },
  };
}

export function createFakeSims(device: Device): SimService {
  return {
    listSims: () =>
      readDevice(device, "sims", (state) =>
        listEnabledSims(state).map(({ subscriptionId, slotIndex, name }) => ({
          subscriptionId,
          slotIndex,
          name,
        })),
      ),

    getCapabilities() {
      const { canChooseSim, canDetectRingingSim } = device.getState();
      return { canChooseSim, canDetectRingingSim };
    },
  };
}

export function createFakePermissions(device: Device): PermissionService {
  return {
    getStatuses: async () => device.getState().permissions,
    async requestPermission(name) {
      const { permissions, permissionAnswer } = device.getState();
      // Android shows no dialog for a granted or blocked permission.
      if (permissions[name] !== "denied") return permissions[name];
      setPermission(device, name, permissionAnswer);
      return permissionAnswer;
    },
    openSystemSettings: async (name) => device.setState({ lastOpenedLink: `settings:${name}` }),
  };
}
