import { describe, expect, it } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import { getTrialEndMs } from "@/lib/license/status";
import {
  buildDistinctRule,
  createTestDevice,
  START_MS,
  startTestApp,
} from "@/tests/support/storage-device";

const FIRST_RUN_AT = new Date(START_MS).toISOString();
const TRIAL_END_MS = getTrialEndMs(FIRST_RUN_AT);

function buildPause(fromMs: number, untilMs: number) {
  return { from: new Date(fromMs).toISOString(), until: new Date(untilMs).toISOString() };
}

describe("settings", () => {
  it("start with the defaults for the phone's region", async () => {
    const { stores } = await startTestApp();

    expect(stores.settings.getState().settings).toMatchObject({
      homeRegion: "NL",
      homeCountryCode: "+31",
      autoFormat: true,
      retentionDays: 90,
      hidePrefix: "#31#",
      firstRunAt: FIRST_RUN_AT,
      onboarded: false,
    });
  });

  it.each([null, "ZZ"])("fall back to the US for the region %s", async (region) => {
    const device = createTestDevice();
    device.region = region;

    expect((await device.startDatabase().loadConfiguration()).settings.homeRegion).toBe("US");
  });

  it("keep the first run's date on later starts", async () => {
    const { device } = await startTestApp();
    device.epochMs += millisecondsInDay;

    const { settings } = await device.startDatabase().loadConfiguration();

    expect(settings.firstRunAt).toBe(FIRST_RUN_AT);
  });

  it("derive the calling code from a new home region", async () => {
    const { stores } = await startTestApp();

    await stores.settings.getState().updateSettings({ homeRegion: "FR" });

    expect(stores.settings.getState().settings.homeCountryCode).toBe("+33");
  });

  it("refuse a value that could not be read back", async () => {
    const { database } = await startTestApp();

    await expect(database.updateSettings({ retentionDays: 45 as never })).rejects.toThrow("45");
  });
});

describe("the rule mirror", () => {
  it("lists only the enabled rules of each direction", async () => {
    const { device, stores } = await startTestApp();
    const { addRule, setRulesEnabled } = stores.rules.getState();
    const outgoingRule = await addRule(buildDistinctRule(1, { direction: "outgoing" }));

    await setRulesEnabled([(await addRule(buildDistinctRule(2))).id], false);

    expect(device.mirror).toMatchObject({
      incoming: { ruleIds: [] },
      outgoing: { ruleIds: [outgoingRule.id] },
    });
  });

  it("has no end once the license is unlocked", async () => {
    const { device, stores } = await startTestApp();

    await stores.license.getState().unlockLicense("token");

    expect(device.mirror?.outgoing.activePeriods).toEqual([{ from: null, until: null }]);
  });

  it("leaves a pause out of the incoming periods only", async () => {
    const { device, database } = await startTestApp();

    await database.updateSettings({ pause: buildPause(START_MS, START_MS + millisecondsInDay) });

    expect(device.mirror?.incoming.activePeriods).toEqual([
      { from: null, until: START_MS },
      { from: START_MS + millisecondsInDay, until: TRIAL_END_MS },
    ]);
    expect(device.mirror?.outgoing.activePeriods).toEqual([{ from: null, until: TRIAL_END_MS }]);
  });

  it("does not resume after a pause that outlasts the trial", async () => {
    const { device, database } = await startTestApp();

    await database.updateSettings({
      pause: buildPause(START_MS, TRIAL_END_MS + millisecondsInDay),
    });

    expect(device.mirror?.incoming.activePeriods).toEqual([{ from: null, until: START_MS }]);
  });

  it("follows the hide prefix", async () => {
    const { device, database } = await startTestApp();

    await database.updateSettings({ homeRegion: "GB", hidePrefix: "141" });

    expect(device.mirror?.hiddenDialRewrites[0]).toEqual({ from: "+44", to: "1410" });
  });

  it("must be written before a rule can become active", async () => {
    const { device, stores } = await startTestApp();
    device.failWrites("writeRuleMirror");

    await expect(stores.rules.getState().addRule(buildDistinctRule(1))).rejects.toThrow("save");
    expect((await device.startDatabase().loadConfiguration()).rules).toEqual([]);
  });

  it("need not be written for a rule to be disabled", async () => {
    const { device, stores } = await startTestApp();
    const rule = await stores.rules.getState().addRule(buildDistinctRule(1));
    device.failWrites("writeRuleMirror");

    await stores.rules.getState().setRulesEnabled([rule.id], false);

    expect(stores.rules.getState().rules).toMatchObject([{ enabled: false }]);
  });
});
