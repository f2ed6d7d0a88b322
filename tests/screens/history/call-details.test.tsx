import { act, screen, waitFor } from "@testing-library/react-native";

import { buildPermissions } from "@/dev/fakes/device-state";
import { buildAllowRule } from "@/lib/history/caller";
import type { RuleDefinition } from "@/lib/rules/types";
import { pressButton } from "@/tests/screens/support/app-commands";
import {
  buildRejectRule,
  HIDE_RULE,
  renderWithDefinitions,
  UNKNOWN_NUMBER,
} from "@/tests/screens/support/history-fixtures";
import { renderApp, type RenderAppOptions } from "@/tests/screens/support/render-app";
import { submitNewEntry } from "@/tests/screens/support/spam-commands";
import { buildCallEvent, buildCondition } from "@/tests/support/builders";

describe("Call details", () => {
  async function openIncomingCall(
    number: string | null,
    rules: RuleDefinition[] = [],
    options: RenderAppOptions = {},
  ) {
    const phone = await renderWithDefinitions("/history", rules, options);
    await act(() => phone.receiveCall({ number }));
    await pressButton(/^Incoming, /);
    await screen.findByText("Why");
    return phone;
  }

  it("links a timeout to the Guide's page on battery savers", async () => {
    await renderApp({
      route: "/call/late-call",
      seed: ({ services }) =>
        services.database.appendEvents([buildCallEvent({ id: "late-call", notes: ["timeout"] })]),
    });

    await pressButton("Help");

    expect(screen).toHavePathname("/guide/battery");
  });

  it("explains a condition that could not be read", async () => {
    await openIncomingCall(UNKNOWN_NUMBER, [buildRejectRule(buildCondition("calendarBusy"))], {
      device: { permissions: buildPermissions(["calendar"]) },
    });

    expect(screen.getByText("A permission is missing, so it counts as false")).toBeOnTheScreen();
  });

  it("marks an action that an earlier rule overrode", async () => {
    const rules = [
      buildAllowRule(UNKNOWN_NUMBER, "Garage"),
      buildRejectRule(buildCondition("anyCall")),
    ];

    await openIncomingCall(UNKNOWN_NUMBER, rules);

    expect(screen.getByText("Overridden")).toBeOnTheScreen();
  });

  it("shows what a modified call dialed, and no actions for callers", async () => {
    const phone = await renderWithDefinitions("/history", [HIDE_RULE]);
    await act(() => phone.placeCall({ number: "0612345678" }));

    await pressButton(/^Outgoing, Client A/);

    expect(await screen.findByText("#31#+31 6 1234 5678")).toBeOnTheScreen();
    expect(screen.queryByText(/Add to spam list|Always allow/)).toBeNull();
  });

  it("adds the caller to the spam list from a prefilled sheet", async () => {
    await openIncomingCall(UNKNOWN_NUMBER);

    await pressButton("Add to spam list");
    await submitNewEntry();

    expect(await screen.findByText("In your spam list as +31 70 555 0119")).toBeOnTheScreen();
  });

  it("deletes the spam entry that covers the caller", async () => {
    const { stores } = await openIncomingCall(UNKNOWN_NUMBER, [], {
      seed: (phone) => phone.stores.spam.getState().addEntry({ pattern: "+3170*", note: "" }),
    });

    await pressButton("Edit");
    await pressButton("Delete");

    await waitFor(() => expect(stores.spam.getState().entries).toEqual([]));
  });

  it("opens the allow rule of a caller who is always allowed", async () => {
    await openIncomingCall(UNKNOWN_NUMBER, [buildAllowRule(UNKNOWN_NUMBER, "Garage")]);

    await pressButton(/Always allowed/);

    expect(await screen.findByDisplayValue("Always allow Garage")).toBeOnTheScreen();
  });

  it("lets the caller ring after Always allow", async () => {
    const phone = await openIncomingCall(UNKNOWN_NUMBER, [
      buildRejectRule(buildCondition("anyCall")),
    ]);

    await pressButton(/Always allow this caller/);
    await screen.findByText("Always allowed");

    expect((await act(() => phone.receiveCall({ number: UNKNOWN_NUMBER }))).status).toBe("rang");
  });

  it("moves an existing allow rule to the top instead of adding another", async () => {
    const rules = [
      buildRejectRule(buildCondition("anyCall")),
      buildAllowRule(UNKNOWN_NUMBER, "Garage"),
    ];
    const { stores } = await openIncomingCall(UNKNOWN_NUMBER, rules);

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
