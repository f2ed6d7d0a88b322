import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { remapContactId } from "@/dev/fakes/contacts";
import { buildPermissions } from "@/dev/fakes/device-state";
import {
  enterText,
  failWrites,
  listStoredRules,
  pressAndWait,
  pressButton,
  toggleCheckbox,
} from "@/tests/screens/support/app-commands";
import { addAction, addCondition } from "@/tests/screens/support/editor-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";

const SPAM_RULE = buildRule({ id: "spam" });

async function openNewRule() {
  const phone = await renderApp();
  await pressButton("New rule");
  return phone;
}

async function openSpamRule() {
  const phone = await renderWithRules([SPAM_RULE]);
  await pressButton("Block spam");
  return phone;
}

describe("saving", () => {
  it("suggests a name from the condition and the action", async () => {
    await openNewRule();

    await addCondition("In spam list");
    await addAction("Block");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Block spam");
  });

  it("returns to the tab of the saved rule", async () => {
    await openNewRule();
    await pressAndWait("radio", "Outgoing");
    await addCondition("In spam list");
    await addAction("Block");

    await pressButton("Save");

    expect(screen.getByRole("tab", { name: "Outgoing · 1" })).toBeSelected();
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
    await pressAndWait("radio", "Any");
    await pressAndWait("switch", "Stop after this rule");
    await pressButton("In spam list");
    await pressAndWait("switch", "NOT");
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

    await pressAndWait("radio", "Outgoing");
    expect(screen.getAllByText("Not available for outgoing calls")).toHaveLength(2);
    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([{ direction: "incoming" }]);
  });

  it("loses nothing when it is changed back", async () => {
    await renderWithRules([rule], { route: "/rule/hidden" });

    await pressAndWait("radio", "Outgoing");
    await pressAndWait("radio", "Incoming");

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

describe("stored targets", () => {
  const clientsRule = buildRule({
    id: "clients",
    conditions: [
      buildCondition("contactIs", {
        params: { contactIds: ["client-a", "deleted"] },
        displayNames: { "client-a": "Client A", deleted: "Former client" },
      }),
    ],
  });

  it("shows a contact as selected after a merge has changed its id", async () => {
    await renderWithRules([clientsRule], {
      route: "/rule/clients",
      seed: ({ device }) => remapContactId(device, "client-a", "merged"),
    });

    await pressButton("Contact");

    expect(await screen.findByRole("checkbox", { name: "Client A" })).toBeChecked();
  });

  it("removes a deleted contact from the rule", async () => {
    const phone = await renderWithRules([clientsRule], { route: "/rule/clients" });
    await pressButton("Contact");

    await toggleCheckbox("Former client");
    await pressButton("Done");
    await pressButton("Save");

    expect(listStoredRules(phone)[0]?.conditions).toMatchObject([
      { params: { contactIds: ["client-a"] } },
    ]);
  });

  it("names the group that an imported id refers to on this phone", async () => {
    const conditions = [buildCondition("inGroup", { displayNames: { family: "Salespeople" } })];

    await renderWithRules([buildRule({ id: "imported", conditions, needsReview: true })], {
      route: "/rule/imported",
    });

    expect(await screen.findByText("IF caller in Family THEN block")).toBeOnTheScreen();
  });
});
