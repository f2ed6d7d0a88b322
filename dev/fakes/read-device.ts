import type { PermissionName } from "@/lib/services/permissions";
import { createReading, createUnavailableReading, type Reading } from "@/lib/services/reading";

import { waitForDelay } from "./delay";
import { type Device, type DeviceReader, type DeviceState, isGranted } from "./device-state";

const READER_PERMISSIONS: Record<DeviceReader, PermissionName> = {
  contacts: "contacts",
  calendar: "calendar",
  bluetooth: "bluetooth",
  wifi: "location",
  sims: "phone",
};

/** Applies the permission, delay and failure that the device state sets for `reader`. */
export async function readDevice<Value>(
  device: Device,
  reader: DeviceReader,
  selectValue: (state: DeviceState) => Value,
): Promise<Reading<Value>> {
  if (!isGranted(device.getState(), READER_PERMISSIONS[reader])) {
    return createUnavailableReading("permissionDenied");
  }
  await waitForDelay(device.getState().readDelaysMs[reader] ?? 0);

  const state = device.getState();
  if (state.failingReaders.includes(reader)) return createUnavailableReading("readFailed");
  return createReading(selectValue(state));
}
