import { millisecondsInDay } from "date-fns/constants";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { MAX_RULE_COUNT, SNACKBAR_TIMEOUT_MS } from "@/constants/limits";
import { buildPermissions } from "@/dev/fakes/device-state";
import {
  advanceClock,
  advanceTime,
  failWrites,
  listStoredRules,
  pressAndWait,
  pressButton,
  returnToApp,
} from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";

const SPAM_RULE = buildRule();
const HIDDEN_RULE = buildRule({
  name: "No hidden callers",
  conditions: [buildCondition("anonymous")],
  actions: [buildAction("reject")],
});
const HIDE_RULE = buildRule({
  name: "Hide my number",
  direction: "outgoing",
  conditions: [buildCondition("anyCall")],
  actions: [buildAction("addHidePrefix")],
});

const listCardNames = () =>
  screen.queryAllByRole("switch").map(({ props }) => props.accessibilityLabel);

async function runCardAction(name: string, actionName: string) {
  const card = screen.getByRole("button", { name });
  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}

describe("the list", () => {
  it("counts each direction's rules on its tab", async () => {
    await renderWithRules([SPAM_RULE, HIDDEN_RULE, HIDE_RULE]);

    expect(screen.getByRole("tab", { name: "Incoming · 2" })).toBeSelected();
    expect(screen.getByRole("tab", { name: "Outgoing · 1" })).toBeOnTheScreen();
  });

  it("opens the tab that the route names", async () => {
    await renderWithRules([SPAM_RULE, HIDE_RULE], { route: "/?direction=outgoing" });

    expect(listCardNames()).toEqual(["Hide my number"]);
  });

  it("summarizes a rule on its card", async () => {
    await renderWithRules([SPAM_RULE]);

    expect(screen.getByText("IF caller in spam list THEN block")).toBeOnTheScreen();
  });

  it("renders only the first cards of a full list", async () => {
    await renderWithRules(Array.from({ length: MAX_RULE_COUNT }, () => buildRule()));

    expect(listCardNames().length).toBeLessThan(20);
  });

  it("stores a rule that is switched off", async () => {
    const phone = await renderWithRules([SPAM_RULE]);

    await pressAndWait("switch", "Block spam");

    expect(listStoredRules(phone)).toMatchObject([{ enabled: false }]);
  });

  it("keeps the switch on and reports the failure when the write fails", async () => {
    const phone = await renderWithRules([SPAM_RULE]);
    failWrites(phone);

    await pressAndWait("switch", "Block spam");

    expect(screen.getByRole("switch", { name: "Block spam" })).toBeChecked();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it("asks for the missing role and permissions when an outgoing rule is switched on", async () => {
    const phone = await renderWithRules([{ ...HIDE_RULE, enabled: false }], {
      route: "/?direction=outgoing",
      device: {
        permissions: buildPermissions(["callRedirection", "phone", "notifications", "calendar"]),
      },
    });

    await pressAndWait("switch", "Hide my number");

    expect(phone.device.getState().permissions).toEqual(buildPermissions(["calendar"]));
  });

  it("switches on a rule that needs review only once it is saved in the editor", async () => {
    const phone = await renderWithRules([{ ...SPAM_RULE, enabled: false, needsReview: true }]);

    await pressAndWait("switch", "Block spam");
    expect(listStoredRules(phone)).toMatchObject([{ enabled: false }]);
    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([{ enabled: true, needsReview: false }]);
  });
});

describe("accessibility actions", () => {
  it.each([
    ["Block spam", "moveDown"],
    ["No hidden callers", "moveUp"],
  ])("reorders “%s” with %s", async (name, actionName) => {
    await renderWithRules([SPAM_RULE, HIDE_RULE, HIDDEN_RULE]);

    await runCardAction(name, actionName);

    expect(listCardNames()).toEqual(["No hidden callers", "Block spam"]);
  });

  it("restores a deleted rule at its position on undo", async () => {
    await renderWithRules([SPAM_RULE, HIDDEN_RULE]);

    await runCardAction("Block spam", "delete");
    expect(listCardNames()).toEqual(["No hidden callers"]);
    await pressButton("Undo");

    expect(listCardNames()).toEqual(["Block spam", "No hidden callers"]);
  });

  it("withdraws the undo after five seconds", async () => {
    await renderWithRules([SPAM_RULE]);

    await runCardAction("Block spam", "delete");
    await advanceTime(SNACKBAR_TIMEOUT_MS);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});

describe("warnings", () => {
  it("clears a permission warning once Fix has obtained the permission", async () => {
    await renderWithRules([buildRule({ conditions: [buildCondition("calendarBusy")] })], {
      device: { permissions: buildPermissions(["calendar"]) },
    });
    expect(await screen.findByText("Needs calendar access")).toBeOnTheScreen();

    await pressButton("Fix");

    expect(screen.queryByText("Needs calendar access")).toBeNull();
  });

  it("warns when a contact is deleted while the app is in the background", async () => {
    const phone = await renderWithRules([buildRule({ conditions: [buildCondition("contactIs")] })]);

    await returnToApp(phone, { contacts: [] });

    expect(await screen.findByText("A contact in this rule was deleted")).toBeOnTheScreen();
  });

  it("names the earlier rule that always decides first", async () => {
    await renderWithRules([SPAM_RULE, buildRule({ actions: [buildAction("silence")] })]);

    expect(screen.getByText("Never acts: “Block spam” always decides first")).toBeOnTheScreen();
  });
});

describe("banners", () => {
  it("shows the trial days left", async () => {
    await renderApp();

    expect(screen.getByText("30 days left in your trial")).toBeOnTheScreen();
  });

  it("says that rules are paused when the trial ends in the background", async () => {
    const phone = await renderApp();

    advanceClock(phone, 31 * millisecondsInDay);
    await returnToApp(phone);

    expect(await screen.findByText("Trial ended – rules paused")).toBeOnTheScreen();
  });

  it("reports a missing role only on the tab that needs it", async () => {
    await renderApp({ device: { permissions: buildPermissions(["callScreening"]) } });
    expect(await screen.findByText(/Call screening is off/)).toBeOnTheScreen();

    await pressAndWait("tab", "Outgoing");

    expect(screen.queryByText(/is off/)).toBeNull();
  });

  it("requests the missing role with Fix", async () => {
    await renderApp({ device: { permissions: buildPermissions(["callScreening"]) } });

    await pressButton("Fix");

    expect(screen.queryByText(/is off/)).toBeNull();
  });
});

describe("pausing", () => {
  const NOON = new Date(2027, 0, 11, 12).getTime();

  async function pauseRules(optionLabel: string) {
    const phone = await renderWithRules([HIDDEN_RULE], { device: { fixedEpochMs: NOON } });
    await pressButton("Pause incoming rules");
    await pressButton(optionLabel);
    return phone;
  }

  it.each([
    ["For 15 minutes", "12:15"],
    ["For an hour", "13:00"],
    ["Until tomorrow", "00:00"],
  ])("“%s” at noon lasts until %s", async (optionLabel, endTime) => {
    await pauseRules(optionLabel);

    expect(screen.getByText(`Paused until ${endTime}`)).toBeOnTheScreen();
  });

  it("lets a call ring that a rule would reject", async () => {
    const phone = await pauseRules("For an hour");

    const call = await act(() => phone.receiveCall({ number: null }));

    expect(call.status).toBe("rang");
  });

  it("applies the rules again after Resume", async () => {
    const phone = await pauseRules("For an hour");

    await pressButton("Resume");
    const call = await act(() => phone.receiveCall({ number: null }));

    expect(call.status).toBe("rejected");
  });

  it("removes the banner when the pause has ended", async () => {
    const phone = await pauseRules("For 15 minutes");

    phone.device.setState({ fixedEpochMs: NOON + 15 * 60_000 });
    await advanceTime(15_000);

    expect(screen.queryByText(/Paused until/)).toBeNull();
  });
});
