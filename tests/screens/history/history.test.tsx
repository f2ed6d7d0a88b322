import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { CallEvent } from "@/lib/history/types";
import { pressButton } from "@/tests/screens/support/app-commands";
import { UNKNOWN_NUMBER } from "@/tests/screens/support/history-fixtures";
import { renderApp, type RenderAppOptions } from "@/tests/screens/support/render-app";
import { buildCallEvent } from "@/tests/support/builders";

const NOW = new Date(2027, 0, 13, 15, 0);

function renderHistory(events: Partial<CallEvent>[], device: RenderAppOptions["device"] = {}) {
  const at = new Date(2027, 0, 13, 14, 15).toISOString();
  return renderApp({
    route: "/history",
    device: { fixedEpochMs: NOW.getTime(), ...device },
    seed: ({ services }) =>
      services.database.appendEvents(events.map((event) => buildCallEvent({ at, ...event }))),
  });
}

describe("History", () => {
  it("groups calls by day", async () => {
    await renderHistory([{ at: new Date(2027, 0, 12, 23, 59).toISOString() }, {}]);

    expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  });

  it("follows the phone's 12-hour clock", async () => {
    await renderHistory([{}], { uses24HourClock: false });

    expect(await screen.findByText("2:15 PM")).toBeOnTheScreen();
  });

  it("includes rejected calls in the Blocked filter", async () => {
    await renderHistory([{ contactName: "Dentist", outcome: "rejected" }, { contactName: "Mum" }]);

    fireEvent.press(await screen.findByRole("radio", { name: "Blocked" }));

    expect(screen.getByText("Dentist")).toBeOnTheScreen();
    expect(screen.queryByText("Mum")).toBeNull();
  });

  it("finds a number typed in national form", async () => {
    await renderHistory([{ number: UNKNOWN_NUMBER }, { contactName: "Mum" }]);
    await pressButton("Search");

    fireEvent.changeText(screen.getByLabelText("Search names, numbers, rules"), "070 555");

    await waitFor(() => expect(screen.queryByText("Mum")).toBeNull());
    expect(screen.getByText("+31 70 555 0119")).toBeOnTheScreen();
  });

  it("closes the search with the system back button", async () => {
    const phone = await renderHistory([{}]);
    await pressButton("Search");

    await act(async () => phone.pressBack());

    expect(screen.queryByRole("button", { name: "Close search" })).toBeNull();
  });

  it("leaves the back button to a call opened from the search", async () => {
    const phone = await renderHistory([{}]);
    await pressButton("Search");
    await pressButton(/^Incoming, /);

    await act(async () => phone.pressBack());
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Close search" })).toBeOnTheScreen();
  });

  it("shows a call that could not be placed as not placed", async () => {
    await renderHistory([{ direction: "outgoing", outcome: "blocked", notes: ["notPlaced"] }]);

    expect(await screen.findByRole("button", { name: /, Not placed,/ })).toBeOnTheScreen();
  });

  it("shows a note beside the rule's name", async () => {
    await renderHistory([{ direction: "outgoing", ruleName: "Work", notes: ["simUnavailable"] }]);

    expect(await screen.findByText("SIM unavailable")).toBeOnTheScreen();
  });

  it("clears the history after a confirmation", async () => {
    await renderHistory([{}]);

    await pressButton("Clear history");
    await pressButton("Clear");

    expect(await screen.findByText("No calls yet")).toBeOnTheScreen();
  });
});
