import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import { advanceTime, enterText, pressButton } from "@/tests/screens/support/app-commands";
import { addAction, addCondition } from "@/tests/screens/support/editor-commands";
import { renderApp, type TestPhone } from "@/tests/screens/support/render-app";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";
import { buildCallEvent, buildCondition, buildRule } from "@/tests/support/builders";

function recordCalls(...calls: Parameters<typeof buildCallEvent>[0][]) {
  return async ({ services }: TestPhone) => {
    for (const call of calls) await services.database.recordCall(buildCallEvent(call), null);
  };
}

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

  async function draftMobileBlockRule() {
    const phone = await renderApp({ route: "/rule/new", seed });
    await addCondition("Number pattern", () => enterText("Number or range", "+316*"));
    await addAction("Block");
    await advanceTime();
    return phone;
  }

  it("counts the past calls that it would have blocked", async () => {
    await draftMobileBlockRule();

    expect(
      await screen.findByText("Would have blocked 2 of your last 3 calls, 1 from a contact"),
    ).toBeOnTheScreen();
  });

  it("lists those calls after a tap", async () => {
    await draftMobileBlockRule();

    await pressButton(/Would have blocked/);

    expect(screen.getByText("+31 6 1111 1111")).toBeOnTheScreen();
    expect(screen.queryByText("Hidden")).toBeNull();
  });

  it("does not replay the calls again for a new name", async () => {
    const phone = await draftMobileBlockRule();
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
    await renderWithRules([buildRule()], { route: "/rule/new" });

    await addCondition("In spam list");
    await addAction("Silence");

    expect(screen.getByText("Never acts: “Block spam” always decides first")).toBeOnTheScreen();
  });
});
