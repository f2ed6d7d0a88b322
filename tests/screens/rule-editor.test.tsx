import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildPermissions } from "@/dev/fakes/device-state";
import { buildAction, buildCallEvent, buildCondition, buildRule } from "@/tests/support/builders";

import {
  addAction,
  addCondition,
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from "./editor-driver";
import { renderApp, type TestPhone } from "./render-app";
import { failWrites, listStoredRules, renderWithRules } from "./rules-support";

const SPAM_RULE = buildRule({ id: "spam" });

async function openNewRule(options = {}) {
  const phone = await renderApp(options);
  await pressButton("New rule");
  return phone;
}

async function openSpamRule() {
  const phone = await renderWithRules([SPAM_RULE]);
  await pressButton("Block spam");
  return phone;
}

function recordCalls(...calls: Parameters<typeof buildCallEvent>[0][]) {
  return async ({ services }: TestPhone) => {
    for (const call of calls) await services.database.recordCall(buildCallEvent(call), null);
  };
}

describe("saving", () => {
  it("suggests a name and returns to the tab of the saved rule", async () => {
    await openNewRule();
    await pressControl("radio", "Outgoing");
    await addCondition("In spam list");
    await addAction("Block");

    await pressButton("Save");

    expect(screen.getByRole("tab", { name: "Outgoing · 1" })).toBeSelected();
    expect(screen.getByRole("switch", { name: "Block spam" })).toBeChecked();
  });

  it("shows an error beside each part that an empty rule lacks", async () => {
    await openNewRule();

    await pressButton("Save");

    for (const message of [
      "Enter a name",
      "Add at least one condition",
      "Add at least one action",
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  it("does not refill a name that the user has emptied", async () => {
    await openNewRule();
    await addAction("Block");
    await enterText("Name", "");

    await addCondition("In spam list");

    expect(screen.getByText("Enter a name")).toBeOnTheScreen();
  });

  it("stores the match mode, a negation and the stop switch", async () => {
    const phone = await openSpamRule();
    await pressControl("radio", "Any");
    await pressControl("switch", "Stop after this rule");
    await pressButton("In spam list");
    await pressControl("switch", "NOT");
    await pressButton("Done");

    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([
      { id: "spam", matchMode: "any", stopAfterMatch: true, conditions: [{ negate: true }] },
    ]);
  });

  it("keeps the draft after a failed save, so that saving again works", async () => {
    const phone = await openSpamRule();
    await enterText("Name", "Robocalls");
    const failingWrite = failWrites(phone);

    await pressButton("Save");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    failingWrite.mockRestore();
    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([{ name: "Robocalls" }]);
  });

  it("asks for the role and permissions that an outgoing rule lacks", async () => {
    const phone = await renderWithRules([{ ...SPAM_RULE, direction: "outgoing" }], {
      route: "/rule/spam",
      device: { permissions: buildPermissions(["callRedirection", "phone", "notifications"]) },
    });

    await pressButton("Save");

    expect(phone.device.getState().permissions).toEqual(buildPermissions());
  });

  it("suggests a test call for the first hide rule only", async () => {
    const actions = [buildAction("addHidePrefix")];
    await renderWithRules([{ ...SPAM_RULE, direction: "outgoing", actions }], {
      route: "/rule/spam",
    });
    await pressButton("Save");
    await pressButton("Later");

    await pressButton("Block spam");
    await pressButton("Save");

    expect(screen).toHavePathname("/");
  });
});

describe("changing the direction", () => {
  const rule = buildRule({
    id: "hidden",
    conditions: [buildCondition("anonymous")],
    actions: [buildAction("reject")],
  });

  it("marks the conditions and actions that it rules out, and refuses to save them", async () => {
    const phone = await renderWithRules([rule], { route: "/rule/hidden" });

    await pressControl("radio", "Outgoing");
    expect(screen.getAllByText("Not available for outgoing calls")).toHaveLength(2);
    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([{ direction: "incoming" }]);
  });

  it("loses nothing when it is changed back", async () => {
    await renderWithRules([rule], { route: "/rule/hidden" });

    await pressControl("radio", "Outgoing");
    await pressControl("radio", "Incoming");

    expect(screen.getByText("IF caller is hidden THEN reject")).toBeOnTheScreen();
    expect(screen.queryByText(/Not available/)).toBeNull();
  });
});

describe("leaving", () => {
  it("closes an unchanged rule without asking", async () => {
    await openSpamRule();

    await pressButton("Close");

    expect(screen).toHavePathname("/");
  });

  it("keeps a changed rule when the user goes back and chooses to keep editing", async () => {
    await openSpamRule();
    await enterText("Name", "Robocalls");

    act(() => router.back());
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Robocalls");
  });

  it("drops the changes after the user confirms", async () => {
    await openSpamRule();
    await enterText("Name", "Robocalls");

    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.getByRole("switch", { name: "Block spam" })).toBeOnTheScreen();
  });

  it("deletes a rule only after confirmation", async () => {
    const phone = await openSpamRule();

    await pressButton("Delete rule");
    expect(listStoredRules(phone)).toHaveLength(1);
    await pressButton("Delete");

    expect(screen.getByText("No incoming rules yet")).toBeOnTheScreen();
  });

  it("says so when the rule does not exist", async () => {
    await renderApp({ route: "/rule/unknown" });

    expect(screen.getByText("Rule not found")).toBeOnTheScreen();
  });
});

describe("starting from a call", () => {
  it.each([
    ["+31612345678", "IF contact is Client A THEN …"],
    ["+31201234567", "IF number matches +31 20 123 4567 THEN …"],
    [null, "IF caller is hidden THEN …"],
    ["ExampleBank", "IF … THEN …"],
  ])("prefills a call from %s as “%s”", async (number, expectedSummary) => {
    await renderApp({ route: "/rule/new?eventId=call", seed: recordCalls({ id: "call", number }) });

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });
});

it("shows the Rules tab after saving a rule that was started from History", async () => {
  await renderApp({ route: "/history", seed: recordCalls({ number: null }) });
  await pressButton(/Hidden/);
  await pressButton("Create rule from this call");
  await addAction("Reject");

  await pressButton("Save");

  expect(screen).toHavePathname("/");
  expect(router.canDismiss()).toBe(false);
});

describe("feedback on the draft", () => {
  const seed = recordCalls(
    { number: "+31612345678" },
    { number: "+31611111111" },
    { number: null },
  );

  async function draftMobileBlock() {
    const phone = await openNewRule({ seed });
    await addCondition("Number pattern", () => enterText("Number or range", "+316*"));
    await addAction("Block");
    await advanceTime();
    return phone;
  }

  it("counts the past calls that it would have blocked", async () => {
    await draftMobileBlock();

    expect(
      await screen.findByText("Would have blocked 2 of your last 3 calls, 1 from a contact"),
    ).toBeOnTheScreen();
  });

  it("lists those calls after a tap", async () => {
    await draftMobileBlock();

    await pressButton(/Would have blocked/);

    expect(screen.getByText("+31 6 1111 1111")).toBeOnTheScreen();
    expect(screen.queryByText("Hidden")).toBeNull();
  });

  it("does not replay the calls again for a new name", async () => {
    const phone = await draftMobileBlock();
    await screen.findByText(/Would have blocked/);
    const contactLookup = jest.spyOn(phone.services.contacts, "findContactsByNumber");

    await enterText("Name", "No mobiles");
    await advanceTime();

    expect(contactLookup).not.toHaveBeenCalled();
  });

  it("says when past calls did not record what the draft needs", async () => {
    const rule = buildRule({ id: "wifi", conditions: [buildCondition("wifiConnected")] });

    await renderWithRules([rule], { route: "/rule/wifi", seed });

    expect(await screen.findByText("Can’t tell for 3 of your last 3 calls")).toBeOnTheScreen();
  });

  it("warns that an earlier rule always decides first", async () => {
    await renderWithRules([SPAM_RULE], { route: "/rule/new" });

    await addCondition("In spam list");
    await addAction("Silence");

    expect(screen.getByText("Never acts: “Block spam” always decides first")).toBeOnTheScreen();
  });
});
