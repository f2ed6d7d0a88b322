import type { Reading } from "./reading";

export interface Contact {
  /** Android's lookup key, which can be resolved after a sync or merge. */
  id: string;
  name: string;
  /** As saved in the address book, not normalized. */
  numbers: string[];
}

export interface ContactMatch {
  id: string;
  name: string;
  groupIds: string[];
}

export interface ContactGroup {
  id: string;
  name: string;
  contactCount: number;
}

export interface ContactsService {
  /** Every contact that has a phone number, sorted by name. */
  listContacts(): Promise<Reading<Contact[]>>;
  listGroups(): Promise<Reading<ContactGroup[]>>;
  /** Every contact that has `number`, read from the address book at the time of the call. */
  findContactsByNumber(number: string): Promise<Reading<ContactMatch[]>>;
  /** Maps each stored id to the contact's current id, and omits deleted contacts. */
  resolveContactIds(storedIds: string[]): Promise<Reading<Record<string, string>>>;
}

export interface Calendar {
  id: string;
  name: string;
  accountName: string;
}

export interface BusyEvent {
  calendarId: string;
  title: string;
}

export interface CalendarService {
  listCalendars(): Promise<Reading<Calendar[]>>;
  /** Busy events in progress at `epochMs`, except all-day, declined and cancelled ones. */
  listBusyEvents(epochMs: number): Promise<Reading<BusyEvent[]>>;
}

export interface BluetoothDevice {
  address: string;
  name: string;
}

export interface BluetoothService {
  listPairedDevices(): Promise<Reading<BluetoothDevice[]>>;
  /** Empty while Bluetooth is off. */
  listConnectedAddresses(): Promise<Reading<string[]>>;
}

export interface WifiService {
  /** The network name without quotes, or null while disconnected. */
  getConnectedSsid(): Promise<Reading<string | null>>;
}

export interface Sim {
  subscriptionId: number;
  slotIndex: number;
  name: string;
}

export interface SimService {
  /** Active SIMs in slot order; an absent or disabled SIM is omitted. */
  listSims(): Promise<Reading<Sim[]>>;
  /** SIM choice needs Android 11, and the ringing SIM needs Android 12. */
  getCapabilities(): { canChooseSim: boolean; canDetectRingingSim: boolean };
}
