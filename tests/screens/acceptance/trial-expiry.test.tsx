import { millisecondsInDay } from "date-fns/constants";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { seedRules } from "@/dev/seed-data";
import { advanceClock, pressControl } from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { buildRuleDefinition } from "@/tests/support/builders";

const SPAM_CALL = { number: "+18005550100" };

function renderOnTrialDay(dayNumber) {
  return renderApp({
    async seed(phone) {
      await seedRules(phone.services, [buildRuleDefinition({ name: "Block spam" })]);
      await phone.stores.spam.getState().addEntry({ pattern: "+1800*", note: null });
      advanceClock(phone, (dayNumber - 0.5) * millisecondsInDay);
    },
  });
}

it.each([
  [30, "blocked"],
  [31, "rang"],
])("reports a spam call on trial day %i as %s", async (dayNumber, status) => {
  const phone = await renderOnTrialDay(dayNumber);

  expect(await act(() => phone.receiveCall(SPAM_CALL))).toMatchObject({ status });
});

it("says that rules are paused once the trial has ended", async () => {
  await renderOnTrialDay(31);

  expect(screen.getByText("Trial ended – rules paused")).toBeOnTheScreen();
});

it("still edits a rule once the trial has ended", async () => {
  await renderOnTrialDay(31);

  await pressControl(/Block spam/);
  fireEvent.changeText(await screen.findByDisplayValue("Block spam"), "Stop robocalls");
  await pressControl("Save");

  expect(await screen.findByText("Stop robocalls")).toBeOnTheScreen();
  expect(screen).toHavePathname("/");
});

it("blocks spam again as soon as the ended trial is unlocked", async () => {
  const phone = await renderOnTrialDay(31);

  await pressControl("Unlock");
  await pressControl("Buy");
  await screen.findByRole("heading", { name: "Unlocked" });

  expect(await act(() => phone.receiveCall(SPAM_CALL))).toMatchObject({ status: "blocked" });
});
