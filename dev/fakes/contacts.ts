import { normalizePhoneNumber } from "@/lib/phone/normalize";
import type { RegionCode } from "@/lib/phone/region";
import type { ContactsService } from "@/lib/services/device";

import type { Device, DeviceContact, DeviceState } from "./device-state";
import { readDevice } from "./read-device";

interface ContactIndex {
  region: RegionCode;
  contactsByNumber: Map<string, DeviceContact[]>;
}

/** Keyed by the `contacts` array, which the store replaces on every change. */
const contactIndexes = new WeakMap<DeviceContact[], ContactIndex>();
const groupCounts = new WeakMap<DeviceContact[], Map<string, number>>();

function getContactIndex({ contacts, region }: DeviceState): ContactIndex {
  const cachedIndex = contactIndexes.get(contacts);
  if (cachedIndex?.region === region) return cachedIndex;

  const contactsByNumber = new Map<string, DeviceContact[]>();
  for (const contact of contacts) {
    const numbers = contact.numbers.map((number) => normalizePhoneNumber(number, region));
    for (const number of new Set(numbers)) {
      contactsByNumber.set(number, [...(contactsByNumber.get(number) ?? []), contact]);
    }
  }
  const index = { region, contactsByNumber };
  contactIndexes.set(contacts, index);
  return index;
}

/** Apart from the number index, which parses every number and would delay the screens. */
function countContactsByGroup(contacts: DeviceContact[]): Map<string, number> {
  const cachedCounts = groupCounts.get(contacts);
  if (cachedCounts) return cachedCounts;

  const counts = new Map<string, number>();
  for (const id of contacts.flatMap(({ groupIds }) => groupIds)) {
    counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  groupCounts.set(contacts, counts);
  return counts;
}

export function findDeviceContacts(state: DeviceState, number: string): DeviceContact[] {
  const normalized = normalizePhoneNumber(number, state.region);
  return getContactIndex(state).contactsByNumber.get(normalized) ?? [];
}

/** Gives a contact a new id, as a sync or merge does. Its old id still resolves. */
export function remapContactId(device: Device, oldId: string, newId: string): void {
  device.setState(({ contacts, mergedContactIds }) => ({
    contacts: contacts.map((contact) =>
      contact.id === oldId ? { ...contact, id: newId } : contact,
    ),
    mergedContactIds: {
      ...Object.fromEntries(
        Object.entries(mergedContactIds).map(([from, to]) => [from, to === oldId ? newId : to]),
      ),
      [oldId]: newId,
    },
  }));
}

export function createFakeContacts(device: Device): ContactsService {
  return {
    listContacts: () =>
      readDevice(device, "contacts", ({ contacts }) =>
        contacts
          .filter(({ numbers }) => numbers.length > 0)
          .map(({ id, name, numbers }) => ({ id, name, numbers }))
          .sort((first, second) => first.name.localeCompare(second.name)),
      ),
    listGroups: () =>
      readDevice(device, "contacts", ({ contacts, groups }) => {
        const contactCounts = countContactsByGroup(contacts);
        return groups.map((group) => ({
          ...group,
          contactCount: contactCounts.get(group.id) ?? 0,
        }));
      }),
    findContactsByNumber: (number) =>
      readDevice(device, "contacts", (state) =>
        findDeviceContacts(state, number).map(({ id, name, groupIds }) => ({ id, name, groupIds })),
      ),
    resolveContactIds: (storedIds) =>
      readDevice(device, "contacts", (state) => {
        const contactIds = new Set(state.contacts.map(({ id }) => id));
        const idPairs = storedIds.map((id) => [id, state.mergedContactIds[id] ?? id] as const);
        return Object.fromEntries(idPairs.filter(([, currentId]) => contactIds.has(currentId)));
      }),
  };
}
