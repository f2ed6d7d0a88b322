import { fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "@/tests/screens/support/render-app";

it("says that rule packs are unreachable offline, and still opens the spam list", async () => {
  await renderApp({ device: { packServerMode: "unreachable" } });

  fireEvent.press(await screen.findByRole("button", { name: "Browse rule packs" }));
  expect(await screen.findByText("Can't reach rule packs – try again")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  fireEvent.press(await screen.findByRole("tab", { name: "Spam list" }));
  expect(await screen.findByText(/No numbers yet/)).toBeOnTheScreen();
});
