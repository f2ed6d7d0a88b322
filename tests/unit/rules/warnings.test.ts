import { describe, expect, it } from "vitest";

import { buildPermissions } from "@/dev/fakes/device-state";
import type { Rule } from "@/lib/rules/types";
import { type DeviceStatus, listRuleWarnings } from "@/lib/rules/warnings";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";

const NO_TARGETS = { contact: {}, group: {}, calendar: {}, sim: {} };
const UNREADABLE_TARGETS = { contact: null, group: null, calendar: null, sim: null };

function listMessages(rule: Rule, overrides: Partial<DeviceStatus> = {}, rules = [rule]) {
  const device = {
    permissions: buildPermissions(),
    targets: UNREADABLE_TARGETS,
    isLocationOff: false,
    canChooseSim: true,
    canDetectRingingSim: true,
    ...overrides,
  };
  return listRuleWarnings(rule, rules, device).map(({ message }) => message);
}

describe("listRuleWarnings", () => {
  it.each([
    ["contactIs", "A contact in this rule was deleted"],
    ["inGroup", "A group in this rule was deleted"],
    ["calendarBusy", "A calendar in this rule was deleted"],
    ["simIs", "A SIM in this rule is off or removed"],
  ] as const)("reports the missing target of %s", (type, expectedMessage) => {
    const rule = buildRule({ conditions: [buildCondition(type)] });

    expect(listMessages(rule, { targets: NO_TARGETS })).toEqual([expectedMessage]);
  });

  it("does not report a target as deleted while its list cannot be read", () => {
    expect(listMessages(buildRule({ conditions: [buildCondition("inGroup")] }))).toEqual([]);
  });

  it("leaves the direction's role to the banner", () => {
    expect(listMessages(buildRule(), { permissions: buildPermissions(["callScreening"]) })).toEqual(
      [],
    );
  });

  it("reports that a Wi-Fi condition needs the location switch", () => {
    const rule = buildRule({ conditions: [buildCondition("wifiConnected")] });

    expect(listMessages(rule, { isLocationOff: true })).toEqual(["Needs location switched on"]);
  });

  it("reports a SIM action that this Android version cannot run", () => {
    const rule = buildRule({ direction: "outgoing", actions: [buildAction("chooseLastUsedSim")] });

    expect(listMessages(rule, { canChooseSim: false })).toEqual([
      expect.stringContaining("Android 11"),
    ]);
  });

  it.each([
    ["incoming", [expect.stringContaining("Android 12")]],
    ["outgoing", []],
  ] as const)("checks the Android version for the SIM of an %s call", (direction, expected) => {
    const rule = buildRule({ direction, conditions: [buildCondition("simIs")] });

    expect(listMessages(rule, { canDetectRingingSim: false })).toEqual(expected);
  });

  it("warns that Android 10 cannot tell the SIM of an outgoing call", () => {
    const rule = buildRule({ direction: "outgoing", conditions: [buildCondition("simIs")] });

    expect(listMessages(rule, { canChooseSim: false })).toEqual([
      "Telling which SIM you call on needs Android 11 or later",
    ]);
  });

  it("reports only the review for a rule with another phone's ids", () => {
    const rule = buildRule({ conditions: [buildCondition("inGroup")], needsReview: true });

    expect(listMessages(rule, { targets: NO_TARGETS })).toEqual(["Imported: needs review"]);
  });

  it("does not call a draft without actions shadowed", () => {
    const draft = buildRule({ actions: [] });

    expect(listMessages(draft, {}, [buildRule(), draft])).toEqual([]);
  });
});
