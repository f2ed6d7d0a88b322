import { screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { buildPermissions } from "@/dev/fakes/device-state";
import { pressButton } from "@/tests/screens/support/app-commands";
import { openConditionPicker } from "@/tests/screens/support/editor-commands";
import { renderWithRules } from "@/tests/screens/support/render-with-rules";
import { buildCondition, buildRule } from "@/tests/support/builders";

const ERROR_MESSAGE = "Something went wrong. Please try again.";
const CALENDAR_RULE = buildRule({ id: "calendar", conditions: [buildCondition("calendarBusy")] });

const failMethod = (service, methodName) =>
  jest.spyOn(service, methodName).mockRejectedValue(new Error("No current Activity"));

describe("a permission request that rejects", () => {
  async function renderWithoutPermission(name, route) {
    const device = { permissions: buildPermissions([name]) };
    const phone = await renderWithRules([CALENDAR_RULE], { route, device });
    failMethod(phone.services.permissions, "requestPermission");
  }

  it.each([
    ["the role banner", "callScreening", "/", "Fix"],
    ["a rule's card", "calendar", "/", "Fix"],
    ["the editor", "calendar", "/rule/calendar", "Fix"],
    ["Settings", "calendar", "/settings", "Fix Calendar"],
  ])("shows a message from %s", async (_source, name, route, buttonName) => {
    await renderWithoutPermission(name, route);

    await pressButton(buttonName);

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it("shows a message inside the sheet of a picker", async () => {
    await renderWithoutPermission("contacts", "/rule/new");
    await openConditionPicker("Group");

    await pressButton("Allow");

    const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    expect(within(sheet).getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it("shows a message from the list of actions", async () => {
    await renderWithoutPermission("phone", "/rule/new?direction=outgoing");
    await pressButton("Add action");

    await pressButton("Allow access");

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });
});

it("shows a message when the location settings cannot open", async () => {
  const phone = await renderWithRules([], { route: "/rule/new", device: { isLocationOn: false } });
  failMethod(phone.services.links, "openLocationSettings");
  await openConditionPicker("Wi-Fi");

  await pressButton("Turn on");

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it("shows a message when the time picker cannot open", async () => {
  const phone = await renderWithRules([], { route: "/rule/new" });
  failMethod(phone.services.timePicker, "pickTime");
  await openConditionPicker("Time of day");

  await pressButton("From");

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});
