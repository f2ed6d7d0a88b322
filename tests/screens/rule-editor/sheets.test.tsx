import { fireEvent, screen } from "expo-router/testing-library";
import { Modal } from "react-native";

import { enterText, pressButton } from "@/tests/screens/support/app-commands";
import { addCondition, openConditionPicker } from "@/tests/screens/support/editor-commands";
import { renderApp } from "@/tests/screens/support/render-app";

const openEditor = (device = {}) => renderApp({ route: "/rule/new", device });

function pressAndroidBack() {
  const openModals = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
  fireEvent(openModals.at(-1), "requestClose");
}

describe("a wrong choice", () => {
  it("returns from a picker to the condition types on Android's back button", async () => {
    await openEditor();
    await openConditionPicker("Group");

    pressAndroidBack();

    expect(await screen.findByRole("heading", { name: "Add condition" })).toBeOnTheScreen();
  });

  it("asks before the back arrow drops typed text", async () => {
    await openEditor();
    await openConditionPicker("Ask me");
    await enterText("Question", "Pick up?");

    await pressButton("Back");

    expect(screen.getByText("Discard changes to this condition?")).toBeOnTheScreen();
  });

  it("leads from the incoming actions to the outgoing ones", async () => {
    await openEditor();
    await pressButton("Add action");

    await pressButton("Make outgoing");

    expect(screen.getByRole("button", { name: "Hide my number" })).toBeOnTheScreen();
  });
});

describe("contact search", () => {
  it.each([
    ["0612", /Client A/],
    ["06 1234", /Client A/],
    ["345 678", /Client A/],
    ["+31 6 23", /Mum/],
    ["0044 7400", /Sister/],
  ])("finds a number typed as %s, however it was saved", async (query, name) => {
    await openEditor();
    await openConditionPicker("Contact");

    await enterText("Search contacts", query);

    expect(screen.getByRole("checkbox", { name })).toBeOnTheScreen();
  });

  it("does not match a converted prefix inside another number", async () => {
    await openEditor();
    await openConditionPicker("Contact");

    await enterText("Search contacts", "+31555");

    expect(screen.getByText("No results")).toBeOnTheScreen();
  });
});

describe("a phone with a 12-hour clock", () => {
  it("shows AM and PM in the time picker", async () => {
    await openEditor({ uses24HourClock: false });

    await openConditionPicker("Time of day");

    expect(screen.getByRole("button", { name: /10:00 PM/ })).toBeOnTheScreen();
  });

  it("shows AM and PM on the condition's card and in the summary", async () => {
    await openEditor({ uses24HourClock: false });

    await addCondition("Time of day", async () => {});

    expect(screen.getAllByText(/10:00 PM–7:00 AM/)).toHaveLength(2);
  });
});
