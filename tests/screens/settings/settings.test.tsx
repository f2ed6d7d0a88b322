import { subDays } from "date-fns/subDays";
import { screen } from "expo-router/testing-library";

import { buildPermissions } from "@/dev/fakes/device-state";
import { seedRules } from "@/dev/seed-data";
import { GUIDE_PAGES } from "@/lib/guide/catalog";
import {
  failWrites,
  getSettings,
  pressControl,
  returnToApp,
} from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";
import { buildCallEvent, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

const renderSettings = (options = {}) => renderApp({ route: "/settings", ...options });

describe("preferences", () => {
  it("saves the hide prefix", async () => {
    const phone = await renderSettings();

    await pressControl(/Hide prefix/);
    await pressControl(/\*67/, "radio");

    expect(getSettings(phone).hidePrefix).toBe("*67");
  });

  it("keeps a switch unchanged and says so when the save fails", async () => {
    failWrites(await renderSettings());

    await pressControl(/Format copied numbers/, "switch");

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: /Format copied numbers/ })).toBeChecked();
  });

  it("requests notifications when the blocked-call notification is switched on", async () => {
    const phone = await renderSettings({
      device: { permissions: buildPermissions(["notifications"]) },
    });

    await pressControl(/Notify about blocked calls/, "switch");

    expect(getSettings(phone).notifyBlockedCalls).toBe(true);
    expect(phone.device.getState().permissions.notifications).toBe("granted");
  });

  it("says that the blocked-call notification cannot show after a refusal", async () => {
    await renderSettings({
      device: { permissions: buildPermissions(["notifications"]), permissionAnswer: "denied" },
    });

    await pressControl(/Notify about blocked calls/, "switch");

    expect(await screen.findByText("Won’t show until you allow notifications")).toBeOnTheScreen();
  });
});

describe("history retention", () => {
  async function chooseRetention(label) {
    const events = [60, 10].map((ageInDays) =>
      buildCallEvent({ id: `age-${ageInDays}`, at: subDays(Date.now(), ageInDays).toISOString() }),
    );
    const phone = await renderSettings({
      seed: ({ services }) => services.database.appendEvents(events),
    });
    await pressControl(/Keep history/);
    await pressControl(label, "radio");
    return phone;
  }

  async function listEventIds({ services }) {
    const { events } = await services.database.readHistoryPage(null, 10, () => true);
    return events.map(({ id }) => id);
  }

  it("deletes older calls as soon as a shorter period is confirmed", async () => {
    const phone = await chooseRetention(/30 days/);

    await pressControl("Delete");

    expect(await listEventIds(phone)).toEqual(["age-10"]);
  });

  it("keeps the period and the calls when the confirmation is cancelled", async () => {
    const phone = await chooseRetention(/30 days/);

    await pressControl("Cancel");

    expect(getSettings(phone).retentionDays).toBe(90);
    expect(await listEventIds(phone)).toEqual(["age-10", "age-60"]);
  });

  it("saves a longer period without asking", async () => {
    const phone = await chooseRetention(/365 days/);

    expect(getSettings(phone).retentionDays).toBe(365);
  });
});

describe("permissions", () => {
  it("counts the enabled rules that need a missing permission", async () => {
    const rule = buildRuleDefinition({ conditions: [buildCondition("calendarBusy")] });

    await renderSettings({
      device: { permissions: buildPermissions(["calendar"]) },
      seed: ({ services }) =>
        seedRules(services, [rule, rule, { ...rule, enabled: false }, buildRuleDefinition()]),
    });

    expect(await screen.findByText("2 rules need this")).toBeOnTheScreen();
  });

  it("requests a denied permission with Fix", async () => {
    const phone = await renderSettings({ device: { permissions: buildPermissions(["calendar"]) } });

    await pressControl("Fix Calendar");

    expect(phone.device.getState().permissions.calendar).toBe("granted");
  });

  it("opens system settings with Fix when the permission is blocked", async () => {
    const phone = await renderSettings({
      device: { permissions: buildPermissions(["calendar"], "blocked") },
    });

    await pressControl("Fix Calendar");

    expect(phone.device.getState().lastOpenedLink).toBe("settings:calendar");
  });

  it("requests location only after its disclosure is accepted", async () => {
    const phone = await renderSettings({ device: { permissions: buildPermissions(["location"]) } });

    await pressControl("Fix Location");
    expect(phone.device.getState().permissions.location).toBe("denied");
    await pressControl("Continue");

    expect(phone.device.getState().permissions.location).toBe("granted");
  });

  it("shows a permission that was revoked while the app was away", async () => {
    const phone = await renderSettings();
    await screen.findAllByText("On");

    await returnToApp(phone, { permissions: buildPermissions(["contacts"]) });

    expect(await screen.findByRole("button", { name: "Fix Contacts" })).toBeOnTheScreen();
  });
});

describe("the Guide", () => {
  const routeControls = GUIDE_PAGES.flatMap(({ slug, sections }) =>
    sections.flatMap(({ control }) => (control?.type === "route" ? [{ slug, ...control }] : [])),
  );

  it("opens a page from Settings", async () => {
    await renderSettings();

    await pressControl(/Guide/);
    await pressControl(/Battery savers/);

    expect(screen).toHavePathname("/guide/battery");
  });

  it.each(routeControls)("opens $route from $slug", async ({ slug, label, route }) => {
    await renderApp({ route: `/guide/${slug}` });

    await pressControl(label);

    expect(screen).toHavePathname(route);
    expect(screen.queryByText(/^This page (doesn’t exist|isn’t in the Guide)/)).toBeNull();
  });

  it("opens the system's battery settings", async () => {
    const phone = await renderApp({ route: "/guide/battery" });

    await pressControl("Open battery settings");

    expect(phone.device.getState().lastOpenedLink).toBe("settings:battery");
  });

  it("fixes a missing role from the troubleshooting page", async () => {
    const phone = await renderApp({
      route: "/guide/roles",
      device: { permissions: buildPermissions(["callScreening"]) },
    });

    await pressControl("Fix Call screening");

    expect(phone.device.getState().permissions.callScreening).toBe("granted");
  });

  it.each(["missing", "constructor"])(
    "leads from the unknown page %s to the index",
    async (slug) => {
      await renderApp({ route: `/guide/${slug}` });

      await pressControl("See all pages");

      expect(screen).toHavePathname("/guide");
    },
  );
});
