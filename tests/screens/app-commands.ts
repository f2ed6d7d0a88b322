import { act, fireEvent, screen } from "expo-router/testing-library";

import { getDeviceEpochMs } from "@/dev/fakes/device-state";

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function returnToApp(phone, deviceUpdate = {}) {
  phone.device.setState(deviceUpdate);
  return act(async () => phone.focusApp());
}

export function advanceClock(phone, durationMs) {
  phone.device.setState((state) => ({ fixedEpochMs: getDeviceEpochMs(state) + durationMs }));
}

export function getSettings(phone) {
  return phone.stores.settings.getState().settings;
}

export function failWrites(phone) {
  return jest.spyOn(phone.storage, "multiSet").mockRejectedValue(new Error("disk I/O error"));
}
