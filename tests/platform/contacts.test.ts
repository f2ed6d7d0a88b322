import { nativeModule } from "./native-call-control";

import { getContactsAsync } from "expo-contacts";

import { contacts } from "@/lib/platform/contacts";
import { createReading, createUnavailableReading } from "@/lib/services/reading";

jest.mock("expo-contacts", () => ({
  Fields: { PhoneNumbers: "phoneNumbers" },
  getContactsAsync: jest.fn(),
}));

function buildEntry(id, name, ...numbers) {
  return {
    id,
    name,
    ...(numbers.length > 0 && { phoneNumbers: numbers.map((number) => ({ number })) }),
  };
}

function setAddressBook(...entries) {
  jest.mocked(getContactsAsync).mockResolvedValue({ data: entries });
  nativeModule.getContactLookupKeys.mockResolvedValue(
    createReading({ 1: "key-1", 2: "key-2", 3: "key-3" }),
  );
}

describe("listContacts", () => {
  it("identifies a contact by its lookup key", async () => {
    setAddressBook(buildEntry("1", "Client A", "06 1234 5678"));

    expect(await contacts.listContacts()).toEqual(
      createReading([{ id: "key-1", name: "Client A", numbers: ["06 1234 5678"] }]),
    );
  });

  it("sorts by name regardless of case and accents", async () => {
    setAddressBook(
      buildEntry("1", "Mum", "1"),
      buildEntry("2", "École", "2"),
      buildEntry("3", "dentist", "3"),
    );

    const { value } = await contacts.listContacts();

    expect(value.map(({ name }) => name)).toEqual(["dentist", "École", "Mum"]);
  });

  it("lists a repeated number once", async () => {
    setAddressBook(buildEntry("1", "Mum", "0612345678", "0612345678"));

    expect((await contacts.listContacts()).value[0].numbers).toEqual(["0612345678"]);
  });

  it.each([
    ["without a number", buildEntry("1", "Dentist")],
    ["whose number is blank", buildEntry("1", "Dentist", "")],
    ["that has no lookup key yet", buildEntry("9", "Dentist", "0612345678")],
  ])("omits a contact %s", async (_, entry) => {
    setAddressBook(entry);

    expect(await contacts.listContacts()).toEqual(createReading([]));
  });

  it("is empty for an empty address book", async () => {
    setAddressBook();

    expect(await contacts.listContacts()).toEqual(createReading([]));
  });

  it("is unavailable without permission", async () => {
    nativeModule.getContactLookupKeys.mockResolvedValue(
      createUnavailableReading("permissionDenied"),
    );

    expect(await contacts.listContacts()).toEqual(createUnavailableReading("permissionDenied"));
  });

  it("is unavailable when the query fails", async () => {
    setAddressBook();
    jest.mocked(getContactsAsync).mockRejectedValue(new Error("Provider died"));

    expect(await contacts.listContacts()).toEqual(createUnavailableReading("readFailed"));
  });
});
