import { Fields, getContactsAsync } from "expo-contacts";

import type { Contact, ContactsService } from "@/lib/services/device";
import { createReading, createUnavailableReading } from "@/lib/services/reading";
import { NativeCallControl } from "@/modules/call-control";

async function readContacts(lookupKeysById: Record<string, string>): Promise<Contact[]> {
  const { data } = await getContactsAsync({ fields: [Fields.PhoneNumbers] });
  // One collator, because each `localeCompare` call creates its own on Hermes.
  const collator = new Intl.Collator();

  return data
    .flatMap(({ id, name, phoneNumbers = [] }) => {
      const lookupKey = lookupKeysById[id];
      // A contact that is linked across accounts lists its number once for each of them.
      const numbers = [...new Set(phoneNumbers.flatMap(({ number }) => number || []))];
      return lookupKey && numbers.length > 0 ? { id: lookupKey, name, numbers } : [];
    })
    .sort((first, second) => collator.compare(first.name, second.name));
}

export const contacts: ContactsService = {
  async listContacts() {
    const lookupKeys = await NativeCallControl.getContactLookupKeys();
    if (!lookupKeys.isAvailable) return lookupKeys;
    try {
      return createReading(await readContacts(lookupKeys.value));
    } catch {
      return createUnavailableReading("readFailed");
    }
  },
  listGroups: () => NativeCallControl.listGroups(),
  findContactsByNumber: (number) => NativeCallControl.findContactsByNumber(number),
  resolveContactIds: (storedIds) => NativeCallControl.resolveContactIds(storedIds),
};
