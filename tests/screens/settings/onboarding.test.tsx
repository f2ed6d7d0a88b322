import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildPermissions } from "@/dev/fakes/device-state";
import { LAST_STEP_INDEX } from "@/hooks/use-onboarding-step";
import { PERMISSION_NAMES } from "@/lib/services/permissions";
import {
  failWrites,
  getSettings,
  pressControl,
  returnToApp,
} from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";

const CONTACTS_STEP_INDEX = 3;
const LOCATION_STEP_INDEX = 7;

function renderOnboarding(onboardingStepIndex = 0, device = {}, route = "/") {
  return renderApp({
    route,
    isOnboarded: false,
    device: { permissions: buildPermissions(PERMISSION_NAMES), ...device },
    seed: ({ services }) => services.database.updateSettings({ onboardingStepIndex }),
  });
}

it.each(["/", "/settings", "/purchase"])(
  "shows the welcome first when %s is opened",
  async (route) => {
    await renderOnboarding(0, {}, route);

    expect(screen.getByText("Your calls, your rules.")).toBeOnTheScreen();
  },
);

it("ends on Rules with nothing granted when every step is skipped", async () => {
  const phone = await renderOnboarding();

  await pressControl("Get started");
  for (let stepIndex = 1; stepIndex < LAST_STEP_INDEX; stepIndex += 1) await pressControl("Skip");
  await pressControl("Start using Ringrule");

  expect(await screen.findByRole("heading", { name: "Rules" })).toBeOnTheScreen();
  expect(phone.device.getState().permissions).toEqual(buildPermissions(PERMISSION_NAMES));
});

it("requests only the step's permission, and then moves on", async () => {
  const phone = await renderOnboarding(CONTACTS_STEP_INDEX);

  await pressControl("Allow contacts");

  expect(await screen.findByText("4 of 9")).toBeOnTheScreen();
  const otherNames = PERMISSION_NAMES.filter((name) => name !== "contacts");
  expect(phone.device.getState().permissions).toEqual(buildPermissions(otherNames));
});

it("stays on the step when the permission is refused", async () => {
  await renderOnboarding(CONTACTS_STEP_INDEX, { permissionAnswer: "denied" });

  await pressControl("Allow contacts");

  expect(await screen.findByText(/^Not allowed/)).toBeOnTheScreen();
  expect(screen.getByText("3 of 9")).toBeOnTheScreen();
});

it("opens system settings for a blocked permission", async () => {
  const permissions = buildPermissions(["contacts"], "blocked");
  const phone = await renderOnboarding(CONTACTS_STEP_INDEX, { permissions });

  await pressControl("Open settings");

  expect(phone.device.getState().lastOpenedLink).toBe("settings:contacts");
});

it("offers Continue after the permission is granted in system settings", async () => {
  const phone = await renderOnboarding(CONTACTS_STEP_INDEX);

  await returnToApp(phone, { permissions: buildPermissions() });

  expect(await screen.findByRole("button", { name: "Continue" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Skip" })).toBeNull();
});

it("discloses background use before it requests location", async () => {
  await renderOnboarding(LOCATION_STEP_INDEX);

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
});

it("goes back one step with the Back arrow", async () => {
  await renderOnboarding(CONTACTS_STEP_INDEX);

  await pressControl("Back");

  expect(screen.getByText("2 of 9")).toBeOnTheScreen();
});

it("goes back one step with the system back button", async () => {
  const phone = await renderOnboarding(CONTACTS_STEP_INDEX);

  await act(async () => phone.pressBack());

  expect(screen.getByText("2 of 9")).toBeOnTheScreen();
});

it("resumes at the same step after the process is killed", async () => {
  const { storage, files } = await renderOnboarding(CONTACTS_STEP_INDEX);
  await pressControl("Skip");
  screen.unmount();

  await renderApp({ isOnboarded: false, storage, files });

  expect(screen.getByText("4 of 9")).toBeOnTheScreen();
});

it("proposes the SIM's country as the home country", async () => {
  await renderOnboarding(LAST_STEP_INDEX, { region: "FR" });

  expect(screen.getByText("France +33")).toBeOnTheScreen();
});

it("saves a home country found by search", async () => {
  const phone = await renderOnboarding(LAST_STEP_INDEX);

  await pressControl(/Home country/);
  fireEvent.changeText(await screen.findByPlaceholderText("Search countries"), "germ");
  await pressControl(/Germany/, "radio");

  expect(getSettings(phone)).toMatchObject({ homeRegion: "DE", homeCountryCode: "+49" });
});

it("reports a failed save and stays on the last step", async () => {
  failWrites(await renderOnboarding(LAST_STEP_INDEX));

  await pressControl("Start using Ringrule");

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText("9 of 9")).toBeOnTheScreen();
});
