import { act, fireEvent, screen } from "expo-router/testing-library";

import { pressControl } from "./app-commands";

const ANIMATION_TIMEOUT_MS = 400;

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

export async function openConditionPicker(title: string) {
  await pressButton("Add condition");
  await pressButton(title);
}

/** Pass `fillPicker` for a condition that has parameters. */
export async function addCondition(title: string, fillPicker?: () => Promise<void>) {
  await openConditionPicker(title);
  if (!fillPicker) return;
  await fillPicker();
  await pressButton("Done");
}

export async function addAction(title: string) {
  await pressButton("Add action");
  await pressButton(title);
}

export async function addSimAction(simName: string) {
  await addAction("Choose SIM");
  await pressAndWait("radio", simName);
}
