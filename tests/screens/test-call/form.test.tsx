import { screen } from "expo-router/testing-library";

import { enterText, pressAndWait, pressButton } from "@/tests/screens/support/app-commands";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";

const NUMBER_LABEL = "Number or contact";

const openTestCall = () => renderWithRules([], { route: "/test-call?direction=outgoing" });

async function chooseClient() {
  await openTestCall();
  await pressButton("Choose a contact");
  await pressAndWait("radio", /Client A/);
}

describe("the test call form", () => {
  it.each([
    ["checkbox", "Home"],
    ["checkbox", "In a meeting"],
    ["checkbox", "Car audio"],
    ["radio", "Work"],
  ])("offers the phone's %s %s before any rule names it", async (role, name) => {
    await openTestCall();

    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
  });

  it("shows a chosen contact by name", async () => {
    await chooseClient();

    expect(screen.getByLabelText(NUMBER_LABEL)).toHaveDisplayValue("Client A");
  });

  it.each([
    ["a typed digit", "Client A0", "0"],
    ["a backspace", "Client ", ""],
  ])("replaces the contact's name on %s", async (_edit, text, expected) => {
    await chooseClient();

    await enterText(NUMBER_LABEL, text);

    expect(screen.getByLabelText(NUMBER_LABEL)).toHaveDisplayValue(expected);
  });
});
