import { createStore, type StoreApi } from "zustand/vanilla";

import type { RegionCode } from "@/lib/phone/region";
import type { RuleMirror } from "@/lib/services/call-control";
import type { BluetoothDevice, BusyEvent, Calendar, Contact, Sim } from "@/lib/services/device";
import type { LocalNotification, Question } from "@/lib/services/notifications";
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
  type PermissionStatuses,
} from "@/lib/services/permissions";

export type DeviceContact = Contact & { groupIds: string[] };
export type DeviceSim = Sim & { isEnabled: boolean };
export type DeviceReader = "contacts" | "calendar" | "bluetooth" | "wifi" | "sims";
export type PackServerMode = "ok" | "slow" | "unreachable" | "error";
export type PurchaseResult = "success" | "cancelled" | "failed";

export interface TextFile {
  name: string;
  text: string;
  /** Overrides the size of `text`, to simulate an oversized file without allocating it. */
  sizeBytes?: number;
}

/** The call behind the "Call not placed" notification, as Android delivered it. */
export interface UnplacedCall {
  number: string;
  subscriptionId: number | null;
}

/** Everything that the fakes read or write. It survives `JSON.stringify`. */
export interface DeviceState {
  contacts: DeviceContact[];
  /** Maps the id of a merged contact to the id of the contact that replaced it. */
  mergedContactIds: Record<string, string>;
  groups: { id: string; name: string }[];
  sims: DeviceSim[];
  /** Null is Android's "Ask every time". */
  defaultSubscriptionId: number | null;
  /** The country of the SIMs, which Android uses to convert numbers to E.164. */
  region: RegionCode;
  uses24HourClock: boolean;
  canChooseSim: boolean;
  canDetectRingingSim: boolean;
  calendars: Calendar[];
  meeting: BusyEvent | null;
  pairedDevices: BluetoothDevice[];
  connectedAddresses: string[];
  wifiSsid: string | null;
  isLocationOn: boolean;
  permissions: PermissionStatuses;
  /** How the user answers a permission dialog. */
  permissionAnswer: PermissionStatus;
  isCarMode: boolean;
  isDoNotDisturb: boolean;
  isOnAnotherCall: boolean;
  /** A call that the app places again skips redirection, so its redial token stays unused. */
  keepsRedialToken: boolean;
  /** Readers that report "readFailed". */
  failingReaders: DeviceReader[];
  readDelaysMs: Partial<Record<DeviceReader, number>>;
  /** From a call's arrival to the start of its task, as in a cold process. */
  taskStartDelayMs: number;
  clockOffsetMs: number;
  /** Stops the clock at this time, and overrides `clockOffsetMs`. */
  fixedEpochMs: number | null;
  clipboardText: string;
  sharedText: string | null;
  packServerMode: PackServerMode;
  purchaseResult: PurchaseResult;
  purchaseDelayMs: number;
  /** Oldest first. */
  notifications: LocalNotification[];
  scheduledNotifications: { notification: LocalNotification; epochMs: number }[];
  question: Question | null;
  unplacedCall: UnplacedCall | null;
  /** What the next file or time picker returns; null means that the user cancels. */
  nextPickedFile: TextFile | null;
  nextPickedTime: string | null;
  lastSharedFile: TextFile | null;
  /** A URL, or "settings:" and the name of a system settings page. */
  lastOpenedLink: string | null;
  ruleMirror: RuleMirror | null;
  lastEmergencyCallAt: number | null;
}

export type Device = StoreApi<DeviceState>;

/** Every permission granted, except that those in `names` have `status`. */
export function buildPermissions(
  names: readonly PermissionName[] = [],
  status: PermissionStatus = "denied",
): PermissionStatuses {
  const entries = PERMISSION_NAMES.map((name) => [name, names.includes(name) ? status : "granted"]);
  return Object.fromEntries(entries) as PermissionStatuses;
}

/** A Dutch dual-SIM phone with every permission granted and nothing in its address book. */
export const DEFAULT_DEVICE_STATE: DeviceState = {
  contacts: [],
  mergedContactIds: {},
  groups: [],
  sims: [
    { subscriptionId: 1, slotIndex: 0, name: "Personal", isEnabled: true },
    { subscriptionId: 2, slotIndex: 1, name: "Work", isEnabled: true },
  ],
  defaultSubscriptionId: 1,
  region: "NL",
  uses24HourClock: true,
  canChooseSim: true,
  canDetectRingingSim: true,
  calendars: [],
  meeting: null,
  pairedDevices: [],
  connectedAddresses: [],
  wifiSsid: null,
  isLocationOn: true,
  permissions: buildPermissions(),
  permissionAnswer: "granted",
  isCarMode: false,
  isDoNotDisturb: false,
  isOnAnotherCall: false,
  keepsRedialToken: false,
  failingReaders: [],
  readDelaysMs: {},
  taskStartDelayMs: 0,
  clockOffsetMs: 0,
  fixedEpochMs: null,
  clipboardText: "",
  sharedText: null,
  packServerMode: "ok",
  purchaseResult: "success",
  purchaseDelayMs: 0,
  notifications: [],
  scheduledNotifications: [],
  question: null,
  unplacedCall: null,
  nextPickedFile: null,
  nextPickedTime: null,
  lastSharedFile: null,
  lastOpenedLink: null,
  ruleMirror: null,
  lastEmergencyCallAt: null,
};

export function createDevice(overrides: Partial<DeviceState> = {}): Device {
  return createStore<DeviceState>(() => ({ ...DEFAULT_DEVICE_STATE, ...overrides }));
}

export function getDeviceEpochMs(state: DeviceState): number {
  return state.fixedEpochMs ?? Date.now() + state.clockOffsetMs;
}

export function isGranted(state: DeviceState, name: PermissionName): boolean {
  return state.permissions[name] === "granted";
}

export function setPermission(device: Device, name: PermissionName, status: PermissionStatus) {
  device.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

export function listEnabledSims(state: DeviceState): DeviceSim[] {
  return state.sims.filter((sim) => sim.isEnabled);
}

export function setSimEnabled(device: Device, subscriptionId: number, isEnabled: boolean): void {
  device.setState(({ sims }) => ({
    sims: sims.map((sim) => (sim.subscriptionId === subscriptionId ? { ...sim, isEnabled } : sim)),
  }));
}
