import { screen } from "expo-router/testing-library";

import { pressControl, returnToApp } from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";

it("offers a copied national number with the home country code", async () => {
  const phone = await renderApp({ device: { region: "NL" } });

  await returnToApp(phone, { clipboardText: "0612345678" });
  expect(await screen.findByText("Copy +31 6 1234 5678?")).toBeOnTheScreen();
  await pressControl("Copy");

  expect(phone.device.getState().clipboardText).toBe("+31612345678");
});
