import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPermissions } from "@/dev/fakes/device-state";
import { seedRules } from "@/dev/seed-data";
import { buildAllowRule } from "@/lib/history/caller";
import type { CallEvent } from "@/lib/history/types";
import type { RuleDefinition } from "@/lib/rules/types";
import {
  buildAction,
  buildCallEvent,
  buildCondition,
  buildRuleDefinition,
} from "@/tests/support/builders";

import { renderApp, type RenderAppOptions } from "../render-app";
import { pressButton, submitNewEntry } from "../spam/spam-actions";

const NOW = new Date(2027, 0, 13, 15, 0);
const STRANGER = "+31705550119";

function renderHistory(events: Partial<CallEvent>[], device: RenderAppOptions["device"] = {}) {
  const at = new Date(2027, 0, 13, 14, 15).toISOString();
  return renderApp({
    route: "/history",
    device: { fixedEpochMs: NOW.getTime(), ...device },
    seed: ({ services }) =>
      services.database.appendEvents(events.map((event) => buildCallEvent({ at, ...event }))),
  });
}

function renderWithRules(route: string, rules: RuleDefinition[], options: RenderAppOptions = {}) {
  return renderApp({ route, seed: ({ services }) => seedRules(services, rules), ...options });
}

function buildRejectRule(condition: RuleDefinition["conditions"][number]) {
  return buildRuleDefinition({
    name: "Reject",
    conditions: [condition],
    actions: [buildAction("reject")],
  });
}

const HIDE_RULE = buildRuleDefinition({
  name: "Hide from clients",
  direction: "outgoing",
  conditions: [buildCondition("contactIs")],
  actions: [buildAction("addHidePrefix")],
});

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
    await renderHistory([{ number: STRANGER }, { contactName: "Mum" }]);
    await pressButton("Search");

    fireEvent.changeText(screen.getByLabelText("Search names, numbers, rules"), "070 555");

    await waitFor(() => expect(screen.queryByText("Mum")).toBeNull());
    expect(screen.getByText("+31 70 555 0119")).toBeOnTheScreen();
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

describe("Call details", () => {
  async function openIncomingCall(
    number: string | null,
    rules: RuleDefinition[] = [],
    options: RenderAppOptions = {},
  ) {
    const phone = await renderWithRules("/history", rules, options);
    await act(() => phone.receiveCall({ number }));
    await pressButton(/^Incoming, /);
    await screen.findByText("Why");
    return phone;
  }

  it("explains a condition that could not be read", async () => {
    await openIncomingCall(STRANGER, [buildRejectRule(buildCondition("calendarBusy"))], {
      device: { permissions: buildPermissions(["calendar"]) },
    });

    expect(screen.getByText("A permission is missing, so it counts as false")).toBeOnTheScreen();
  });

  it("marks an action that an earlier rule overrode", async () => {
    const rules = [buildAllowRule(STRANGER, "Garage"), buildRejectRule(buildCondition("anyCall"))];

    await openIncomingCall(STRANGER, rules);

    expect(screen.getByText("Overridden")).toBeOnTheScreen();
  });

  it("shows what a modified call dialed, and no actions for callers", async () => {
    const phone = await renderWithRules("/history", [HIDE_RULE]);
    await act(() => phone.placeCall({ number: "0612345678" }));

    await pressButton(/^Outgoing, Client A/);

    expect(await screen.findByText("#31#+31 6 1234 5678")).toBeOnTheScreen();
    expect(screen.queryByText(/Add to spam list|Always allow/)).toBeNull();
  });

  it("adds the caller to the spam list from a prefilled sheet", async () => {
    await openIncomingCall(STRANGER);

    await pressButton("Add to spam list");
    await submitNewEntry();

    expect(await screen.findByText("In your spam list as +31 70 555 0119")).toBeOnTheScreen();
  });

  it("lets the caller ring after Always allow", async () => {
    const phone = await openIncomingCall(STRANGER, [buildRejectRule(buildCondition("anyCall"))]);

    await pressButton(/Always allow this caller/);
    await screen.findByText("Always allowed");

    expect((await act(() => phone.receiveCall({ number: STRANGER }))).status).toBe("rang");
  });

  it("moves an existing allow rule to the top instead of adding another", async () => {
    const rules = [buildRejectRule(buildCondition("anyCall")), buildAllowRule(STRANGER, "Garage")];
    const { stores } = await openIncomingCall(STRANGER, rules);

    await pressButton(/Always allow this caller/);

    await waitFor(() =>
      expect(stores.rules.getState().rules).toMatchObject([
        { name: "Always allow Garage" },
        { name: "Reject" },
      ]),
    );
  });

  it("offers a rule but no spam entry for a hidden caller", async () => {
    await openIncomingCall(null);

    expect(screen.getByText("Create rule from this call")).toBeOnTheScreen();
    expect(screen.queryByText(/Add to spam list|Always allow/)).toBeNull();
  });

  it("tests the call with the current rules", async () => {
    await openIncomingCall(null, [buildRejectRule(buildCondition("anonymous"))]);

    await pressButton(/Test this call/);

    expect(await screen.findByText("Would be hung up for you")).toBeOnTheScreen();
  });

  it("says so when the call is no longer stored", async () => {
    await renderApp({ route: "/call/deleted" });

    expect(await screen.findByText("This call is no longer in History")).toBeOnTheScreen();
  });
});

describe("Test a call", () => {
  async function testStranger(condition: Parameters<typeof buildRejectRule>[0]) {
    const phone = await renderWithRules("/test-call", [buildRejectRule(condition)]);
    fireEvent.changeText(screen.getByLabelText("Number or contact"), STRANGER);
    await screen.findByText(/^(Allowed|Rejected)$/);
    return phone;
  }

  it("shows what a call to a chosen contact would dial", async () => {
    await renderWithRules("/test-call?direction=outgoing", [HIDE_RULE]);

    await pressButton("Choose a contact");
    fireEvent.press(await screen.findByRole("radio", { name: /Client A/ }));

    expect(await screen.findByText("#31#+31 6 1234 5678")).toBeOnTheScreen();
  });

  it.each([
    ["Office", buildCondition("wifiConnected")],
    ["In a meeting", buildCondition("calendarBusy")],
    ["00:11:22:33:44:55", buildCondition("bluetoothConnected")],
    ["Failed ID check", buildCondition("callerVerificationFailed")],
  ])("applies the simulated circumstance %s", async (name, condition) => {
    await testStranger(condition);

    fireEvent.press(screen.getByRole("checkbox", { name }));

    expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  });

  it("applies a simulated answer instead of the default", async () => {
    await testStranger(buildCondition("question"));

    fireEvent.press(screen.getByRole("radio", { name: "No" }));

    expect(await screen.findByText("Allowed")).toBeOnTheScreen();
  });

  it("logs nothing", async () => {
    const { services } = await testStranger(buildCondition("anyCall"));

    expect((await services.database.readHistoryPage(null, 1, () => true)).events).toEqual([]);
  });

  it("says that real calls are unaffected while the role is missing", async () => {
    await renderWithRules("/test-call", [], {
      device: { permissions: buildPermissions(["callScreening"]) },
    });

    expect(await screen.findByText(/don’t affect real incoming calls/)).toBeOnTheScreen();
  });
});
