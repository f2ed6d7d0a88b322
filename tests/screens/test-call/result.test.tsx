import { fireEvent, screen } from "@testing-library/react-native";

import { buildPermissions } from "@/dev/fakes/device-state";
import { pressButton } from "@/tests/screens/support/app-commands";
import {
  buildRejectRule,
  HIDE_RULE,
  renderWithDefinitions,
  UNKNOWN_NUMBER,
} from "@/tests/screens/support/history-fixtures";
import { buildCondition } from "@/tests/support/builders";

describe("Test a call", () => {
  async function testUnknownNumber(condition: Parameters<typeof buildRejectRule>[0]) {
    const phone = await renderWithDefinitions("/test-call", [buildRejectRule(condition)]);
    fireEvent.changeText(screen.getByLabelText("Number or contact"), UNKNOWN_NUMBER);
    await screen.findByText(/^(Allowed|Rejected)$/);
    return phone;
  }

  it("shows what a call to a chosen contact would dial", async () => {
    await renderWithDefinitions("/test-call?direction=outgoing", [HIDE_RULE]);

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
    await testUnknownNumber(condition);

    fireEvent.press(screen.getByRole("checkbox", { name }));

    expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  });

  it("applies a simulated answer instead of the default", async () => {
    await testUnknownNumber(buildCondition("question"));

    fireEvent.press(screen.getByRole("radio", { name: "No" }));

    expect(await screen.findByText("Allowed")).toBeOnTheScreen();
  });

  it("logs nothing", async () => {
    const { services } = await testUnknownNumber(buildCondition("anyCall"));

    expect((await services.database.readHistoryPage(null, 1, () => true)).events).toEqual([]);
  });

  it("says that real calls are unaffected while the role is missing", async () => {
    await renderWithDefinitions("/test-call", [], {
      device: { permissions: buildPermissions(["callScreening"]) },
    });

    expect(await screen.findByText(/don’t affect real incoming calls/)).toBeOnTheScreen();
  });
});
