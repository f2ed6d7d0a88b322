import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/screens/support/render-app";
import { addPattern, waitUntilSheetCloses } from "@/tests/screens/support/spam-commands";
import { buildRuleDefinition } from "@/tests/support/builders";

it("blocks a call in a spam range, counts the hit and logs it as blocked", async () => {
  const phone = await renderApp({
    route: "/spam",
    seed: ({ stores }) => stores.rules.getState().addRule(buildRuleDefinition()),
  });
  await addPattern("+1800*");
  await waitUntilSheetCloses();

  const result = await act(() => phone.receiveCall({ number: "+18005550100" }));

  expect(result.status).toBe("blocked");
  expect(await screen.findByRole("button", { name: "+1 800*, 1 hit" })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "History" }));
  expect(
    await screen.findByRole("button", { name: /\+1 800 555 0100, Blocked, Block spam/ }),
  ).toBeOnTheScreen();
});

it("refuses a range with fewer than three digits", async () => {
  await renderApp({ route: "/spam" });

  await addPattern("+1*");

  expect(await screen.findByText("At least 3 digits before *")).toBeOnTheScreen();
});

it("refuses a range that is already in the list", async () => {
  await renderApp({ route: "/spam" });
  await addPattern("+1800*");
  await waitUntilSheetCloses();

  await addPattern("+1800*");

  expect(await screen.findByText("Already in list")).toBeOnTheScreen();
});
