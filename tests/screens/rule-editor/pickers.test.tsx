import { screen } from "expo-router/testing-library";

import { buildPermissions, DEFAULT_DEVICE_STATE } from "@/dev/fakes/device-state";
import { CAR_AUDIO } from "@/dev/sample-device";
import {
  enterText,
  listStoredRules,
  pressAndWait,
  pressButton,
  toggleCheckbox,
} from "@/tests/screens/support/app-commands";
import {
  addAction,
  addCondition,
  openConditionPicker,
} from "@/tests/screens/support/editor-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";

const SINGLE_SIM = DEFAULT_DEVICE_STATE.sims.slice(0, 1);

const openEditor = (device = {}, direction = "incoming") =>
  renderApp({ route: `/rule/new?direction=${direction}`, device });

describe("conditions", () => {
  it.each([
    {
      title: "In a meeting",
      fillPicker: async () => {
        await toggleCheckbox("Work calendar");
        await enterText("Keyword (optional)", " review ");
      },
      expected: {
        params: { calendarIds: ["work"], keyword: "review" },
        displayNames: { work: "Work calendar" },
      },
    },
    {
      title: "Bluetooth",
      fillPicker: () => toggleCheckbox(CAR_AUDIO.name),
      expected: { params: { deviceAddresses: [CAR_AUDIO.address] } },
    },
    {
      title: "SIM",
      fillPicker: () => pressAndWait("radio", "Work"),
      expected: { params: { subscriptionId: 2 }, displayNames: { 2: "Work" } },
    },
    {
      title: "Wi-Fi",
      fillPicker: () => enterText("Network name", "Typed only"),
      expected: { params: { ssids: ["Typed only"] } },
    },
    {
      title: "Time of day",
      fillPicker: async () => {
        await pressButton("From");
        await toggleCheckbox("Sun");
      },
      expected: { params: { startTime: "21:30", daysOfWeek: [1, 2, 3, 4, 5, 6] } },
    },
    {
      title: "Repeat caller",
      fillPicker: () => pressAndWait("radio", "15 minutes"),
      expected: { params: { windowMinutes: 15 } },
    },
    {
      title: "Recently dialed",
      fillPicker: () => pressAndWait("radio", "30 days"),
      expected: { params: { windowDays: 30 } },
    },
    {
      title: "Country",
      fillPicker: async () => {
        await enterText("Search countries", "fran");
        await toggleCheckbox("France");
      },
      expected: { params: { regionCodes: ["FR"] } },
    },
  ])("stores what the “$title” picker chose", async ({ title, fillPicker, expected }) => {
    const phone = await openEditor({ nextPickedTime: "21:30" });
    await addAction("Silence");
    await pressButton("Add condition");
    await pressButton("More conditions");
    await pressButton(title);

    await fillPicker();
    await pressButton("Done");
    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([{ conditions: [expected] }]);
  });

  it("offers no incoming-only condition for an outgoing rule", async () => {
    await openEditor({}, "outgoing");

    await pressButton("Add condition");

    expect(screen.getByRole("button", { name: "Contact" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Hidden caller" })).toBeNull();
  });

  it("shows the normalized form of a pattern", async () => {
    await openEditor();
    await openConditionPicker("Number pattern");

    await enterText("Number or range", "0900*");

    expect(screen.getByText("Matches +31 900*")).toBeOnTheScreen();
  });

  it("refuses an invalid pattern beside its field", async () => {
    await openEditor();

    await addCondition("Number pattern", () => enterText("Number or range", "+1*"));

    expect(screen.getByText("At least 3 digits before *")).toBeOnTheScreen();
  });

  it("refuses an empty selection, also while the picker lacks its permission", async () => {
    await openEditor({ permissions: buildPermissions(["contacts"]) });
    await openConditionPicker("Group");

    await pressButton("Done");

    expect(screen.getByText("Choose at least one group")).toBeOnTheScreen();
  });

  it("asks before closing a picker with typed text", async () => {
    await openEditor();
    await openConditionPicker("Ask me");
    await enterText("Question", "Busy?");

    await pressButton("Dismiss");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Question")).toHaveDisplayValue("Busy?");
  });

  it("lists the contacts once Allow has obtained the permission", async () => {
    await openEditor({ permissions: buildPermissions(["contacts"]) });
    await openConditionPicker("Contact");

    await pressButton("Allow");

    expect(screen.getByRole("checkbox", { name: "Client A" })).toBeOnTheScreen();
  });

  it("says when no contact matches the search", async () => {
    await openEditor();
    await openConditionPicker("Contact");

    await enterText("Search contacts", "zzz");

    expect(screen.getByText("No results")).toBeOnTheScreen();
  });

  it("offers the Wi-Fi names that other rules use", async () => {
    const wifiRule = buildRule({ conditions: [buildCondition("wifiConnected")] });
    await renderWithRules([wifiRule], { route: "/rule/new" });

    await openConditionPicker("Wi-Fi");

    expect(screen.getByRole("checkbox", { name: "Office" })).not.toBeChecked();
  });
});

describe("actions", () => {
  it("disables an action that conflicts with one in the rule", async () => {
    await openEditor();
    await addAction("Block");

    await pressButton("Add action");

    expect(screen.getByRole("button", { name: "Allow" })).toBeDisabled();
  });

  it("offers no SIM action on a single-SIM phone", async () => {
    await openEditor({ sims: SINGLE_SIM }, "outgoing");

    await pressButton("Add action");

    expect(screen.getByRole("button", { name: "Hide my number" })).toBeOnTheScreen();
    expect(screen.queryByText(/SIM/)).toBeNull();
  });

  it("keeps a rule's SIM action while that SIM is absent", async () => {
    const rule = buildRule({
      id: "sim",
      direction: "outgoing",
      actions: [buildAction("chooseSim")],
    });
    const phone = await renderWithRules([rule], {
      route: "/rule/sim",
      device: { sims: SINGLE_SIM },
    });

    await enterText("Name", "Renamed");
    await pressButton("Save");

    expect(listStoredRules(phone)).toMatchObject([
      { name: "Renamed", actions: [{ type: "chooseSim", params: { subscriptionId: 2 } }] },
    ]);
  });

  it("says when Android is too old to choose a SIM", async () => {
    await openEditor({ canChooseSim: false }, "outgoing");

    await pressButton("Add action");

    expect(screen.getByText("Choosing a SIM needs Android 11 or later")).toBeOnTheScreen();
  });

  it("offers the SIM actions once phone access is allowed", async () => {
    await openEditor({ permissions: buildPermissions(["phone"]) }, "outgoing");
    await pressButton("Add action");

    await pressButton("Allow access");

    expect(screen.getByRole("button", { name: "Choose SIM" })).toBeOnTheScreen();
  });
});
