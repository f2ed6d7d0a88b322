import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/tests/screens/support/app-commands";

export async function typePattern(pattern: string) {
  await pressButton("Add");
  fireEvent.changeText(await screen.findByLabelText("Number or range"), pattern);
}

/** The sheet's button comes after the screen's, which has the same name. */
export async function submitNewEntry() {
  const getButton = () => screen.getAllByRole("button", { name: "Add" }).at(-1)!;
  await waitFor(() => expect(getButton()).toBeEnabled());
  await fireEventAsync.press(getButton());
}

export async function addPattern(pattern: string) {
  await typePattern(pattern);
  await submitNewEntry();
}

export function waitUntilSheetCloses() {
  return waitFor(() => expect(screen.queryByLabelText("Number or range")).toBeNull());
}
