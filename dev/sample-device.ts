import type { DeviceContact, DeviceState } from "./fakes/device-state";

function buildContact(id: string, name: string, numbers: string[], groupIds: string[] = []) {
  return { id, name, numbers, groupIds } satisfies DeviceContact;
}

export const CAR_AUDIO = { address: "00:11:22:33:44:55", name: "Car audio" };
export const SAMPLE_MEETING = { calendarId: "work", title: "Weekly planning" };
export const SAMPLE_WIFI_SSIDS = ["Home", "Office"];

/** What a phone holds before the app is installed. Numbers are saved as people type them. */
export const SAMPLE_DEVICE_STATE = {
  contacts: [
    buildContact("client-a", "Client A", ["+31 6 12345678"], ["clients"]),
    buildContact("mum", "Mum", ["06 23456789", "030 555 0121"], ["family"]),
    buildContact("office-desk", "Office desk", ["020 555 0100"], ["work"]),
    buildContact("dentist", "Dentist", ["020 555 0188"]),
    buildContact("client-b", "Client B", ["06-34567890"], ["clients"]),
    buildContact("dad", "Dad", ["06 45678901"], ["family"]),
    buildContact("sister", "Sister", ["+44 7400 123456"], ["family"]),
    buildContact("team-lead", "Team lead", ["06 56789012"], ["work"]),
    buildContact("london-office", "London office", ["+44 20 7946 0018"], ["work"]),
    buildContact("accountant", "Accountant", ["010 555 0134"], ["work"]),
    buildContact("garage", "Garage", ["023 555 0156"]),
    buildContact("school", "School", ["020 555 0165"]),
  ],
  groups: [
    { id: "clients", name: "Clients" },
    { id: "family", name: "Family" },
    { id: "work", name: "Work" },
  ],
  calendars: [
    { id: "work", name: "Work calendar", accountName: "work@example.com" },
    { id: "personal", name: "Personal calendar", accountName: "home@example.com" },
  ],
  pairedDevices: [
    CAR_AUDIO,
    { address: "00:11:22:33:44:66", name: "Headphones" },
    { address: "00:11:22:33:44:77", name: "Kitchen speaker" },
  ],
  wifiSsid: "Home",
} satisfies Partial<DeviceState>;
