import { act, fireEvent, screen } from "expo-router/testing-library";

import { getDeviceEpochMs } from "@/dev/fakes/device-state";

const ANIMATION_TIMEOUT_MS = 400;

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name, busy: false });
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

export function listStoredRules(phone) {
  return phone.stores.rules.getState().rules;
}

export function failWrites(phone) {
  return jest.spyOn(phone.storage, "multiSet").mockRejectedValue(new Error("disk I/O error"));
}

/** Lets pending reads, writes and sheet animations finish. */
export async function advanceTime(durationMs = ANIMATION_TIMEOUT_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressAndWait(role: string, name: string | RegExp) {
  await pressControl(name, role);
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressAndWait("button", name);
export const toggleCheckbox = (name: string | RegExp) => pressAndWait("checkbox", name);

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
