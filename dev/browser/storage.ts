import { clear, createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStorage, PrivateFiles } from "@/lib/services/storage";

import type { Device, DeviceState } from "../fakes/device-state";

// IndexedDB, because a full history exceeds the 5 MB of localStorage.
const valueStore = createStore("ringrule-values", "entries");
const fileStore = createStore("ringrule-files", "entries");
const deviceStore = createStore("ringrule-device", "entries");
const DEVICE_STATE_KEY = "state";

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(valueStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], valueStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  multiSet: (entries) => setMany(entries, valueStore),
  multiRemove: (removedKeys) => delMany([...removedKeys], valueStore),
};

export const browserFiles: PrivateFiles = {
  readFile: async (fileName) => (await get<string>(fileName, fileStore)) ?? null,
  writeFile: (fileName, text) => set(fileName, text, fileStore),
};

export function loadDeviceState(): Promise<DeviceState | undefined> {
  return get<DeviceState>(DEVICE_STATE_KEY, deviceStore);
}

/** Saves the state now and after every change. */
export async function persistDeviceState(device: Device): Promise<void> {
  // An open question ends with the page, whose task is waiting for the answer.
  const saveState = (state: DeviceState) =>
    set(DEVICE_STATE_KEY, { ...state, question: null }, deviceStore);
  device.subscribe(saveState);
  await saveState(device.getState());
}

export async function clearBrowserData(): Promise<void> {
  await Promise.all([valueStore, fileStore, deviceStore].map((store) => clear(store)));
}
