import { pressAndWait, pressButton } from "@/tests/screens/support/app-commands";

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
