import { act, screen } from "expo-router/testing-library";

import { QUESTION_TIMEOUT_MS } from "@/constants/limits";
import { setSimEnabled } from "@/dev/fakes/device-state";
import {
  advanceTime,
  enterText,
  pressAndWait,
  pressButton,
  toggleCheckbox,
} from "@/tests/screens/support/app-commands";
import { addAction, addCondition, addSimAction } from "@/tests/screens/support/editor-commands";
import { renderApp } from "@/tests/screens/support/render-app";

const CLIENT_A_NUMBER = "+31612345678";
const DENTIST_NUMBER = "+31205550188";
const OFFICE_DESK_NUMBER = "+31205550100";

async function openNewOutgoingRule(options = {}) {
  const phone = await renderApp(options);
  await pressAndWait("tab", "Outgoing");
  await pressButton("New rule");
  return phone;
}

async function saveHideRule() {
  await addAction("Hide my number");
  await pressButton("Save");
  await pressButton("Later");
}

const openHistory = () => pressAndWait("tab", "History");

it.each(["Incoming", "Outgoing"])(
  "offers a new rule and packs on the empty %s tab",
  async (tab) => {
    await renderApp();

    await pressAndWait("tab", tab);

    expect(screen.getByText(`No ${tab.toLowerCase()} rules yet`)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New rule" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Browse rule packs" })).toBeOnTheScreen();
  },
);

describe("a rule that hides the number from one contact", () => {
  async function createHideRule() {
    const phone = await openNewOutgoingRule();
    await enterText("Name", "Private for clients");
    await addCondition("Contact", () => toggleCheckbox("Client A"));
    await saveHideRule();
    return phone;
  }

  it("dials that contact with #31# and logs the call as modified by the rule", async () => {
    const phone = await createHideRule();

    const call = await act(() => phone.placeCall({ number: CLIENT_A_NUMBER }));
    await openHistory();

    expect(call.dialedNumber).toBe(`#31#${CLIENT_A_NUMBER}`);
    expect(await screen.findByLabelText(/Client A.*Modified, Private for clients/)).toBeVisible();
  });

  it("dials another contact unchanged and logs no rule", async () => {
    const phone = await createHideRule();

    const call = await act(() => phone.placeCall({ number: DENTIST_NUMBER }));
    await openHistory();

    expect(call.dialedNumber).toBe(DENTIST_NUMBER);
    expect(await screen.findByLabelText(/Dentist.*Allowed, No rule matched/)).toBeVisible();
  });
});

it("rejects a caller without a number and lists the call as Hidden", async () => {
  const phone = await renderApp();
  await pressButton("New rule");
  await addCondition("Hidden caller");
  await addAction("Reject");
  await pressButton("Save");

  const call = await act(() => phone.receiveCall({ number: null }));
  await openHistory();

  expect(call.status).toBe("rejected");
  expect(await screen.findByLabelText(/Hidden, Rejected, Reject hidden callers/)).toBeVisible();
});

describe("a rule that links a group to SIM 2", () => {
  async function createSimRule() {
    const phone = await openNewOutgoingRule();
    await addCondition("Group", () => toggleCheckbox("Work"));
    await addSimAction("SIM 2");
    await pressButton("Save");
    return phone;
  }

  it("calls a member on SIM 2", async () => {
    const phone = await createSimRule();

    const call = await act(() => phone.placeCall({ number: OFFICE_DESK_NUMBER }));

    expect(call.subscriptionId).toBe(2);
  });

  it("uses the default SIM and logs “SIM unavailable” while SIM 2 is off", async () => {
    const phone = await createSimRule();
    setSimEnabled(phone.device, 2, false);

    const call = await act(() => phone.placeCall({ number: OFFICE_DESK_NUMBER }));
    await openHistory();

    expect(call.subscriptionId).toBe(1);
    expect(await screen.findByLabelText(/Office desk.*SIM unavailable/)).toBeVisible();
  });
});

describe("a rule that chooses SIM 2 on a Wi-Fi network", () => {
  it.each([
    { state: "connected to it", wifiSsid: "OfficeNet", expectedSim: 2 },
    { state: "disconnected", wifiSsid: null, expectedSim: 1 },
  ])("calls on SIM $expectedSim while $state", async ({ wifiSsid, expectedSim }) => {
    const phone = await openNewOutgoingRule({ device: { wifiSsid: "OfficeNet" } });
    await addCondition("Wi-Fi", () => toggleCheckbox("OfficeNet"));
    await addSimAction("SIM 2");
    await pressButton("Save");
    phone.device.setState({ wifiSsid });

    const call = await act(() => phone.placeCall({ number: "+31201234567" }));

    expect(call.subscriptionId).toBe(expectedSim);
  });
});

it("places the call unchanged when a question that defaults to No times out", async () => {
  const phone = await openNewOutgoingRule();
  await addCondition("Ask me", async () => {
    await enterText("Question", "Hide your number?");
    await pressAndWait("radio", "No");
  });
  await saveHideRule();

  const pendingCall = phone.placeCall({ number: DENTIST_NUMBER });
  await advanceTime(QUESTION_TIMEOUT_MS - 1);
  expect(phone.device.getState().question).toMatchObject({ text: "Hide your number?" });
  await advanceTime(1);
  const call = await act(() => pendingCall);
  await openHistory();

  expect(call).toMatchObject({ status: "placed", dialedNumber: DENTIST_NUMBER });
  expect(await screen.findByLabelText(/Dentist.*Allowed, No rule matched/)).toBeVisible();
});
