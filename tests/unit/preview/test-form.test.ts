import { expect, it } from "vitest";

import { buildTestInput, createTestForm, createTestFormFromEvent } from "@/lib/preview/test-form";
import { listTestOptions } from "@/lib/preview/test-options";
import { buildCallEvent, buildCondition, buildRule } from "@/tests/support/builders";

const WEDNESDAY_MS = Date.parse("2027-01-13T15:00");

it.each([
  [3, "2027-01-13T08:30"],
  [1, "2027-01-18T08:30"],
])("tests day %i at its nearest occurrence", (dayOfWeek, expectedTime) => {
  const form = { ...createTestForm("incoming"), weekTime: { dayOfWeek, time: "08:30" } };

  expect(buildTestInput(form, 1, WEDNESDAY_MS).startedAt).toBe(Date.parse(expectedTime));
});

it("ignores the hidden caller choice on an outgoing call", () => {
  const form = { ...createTestForm("outgoing"), numberText: "0612345678", isHidden: true };

  expect(buildTestInput(form, 1, WEDNESDAY_MS).number).toBe("0612345678");
});

it("repeats the recorded environment of a past call", () => {
  const environment = { wifiSsid: "Office", busyEvents: [{ calendarId: "work", title: "Review" }] };
  const form = createTestFormFromEvent(buildCallEvent({ environment }), false);

  expect(buildTestInput(form, 1, WEDNESDAY_MS)).toMatchObject(environment);
});

it("offers each network once, from the enabled rules of the direction", () => {
  const buildWifiConditions = (ssid: string) => [
    buildCondition("wifiConnected", { params: { ssids: [ssid] } }),
  ];
  const rules = [
    buildRule({ conditions: buildWifiConditions("Office") }),
    buildRule({ conditions: buildWifiConditions("Office") }),
    buildRule({ conditions: buildWifiConditions("Home"), enabled: false }),
    buildRule({ conditions: buildWifiConditions("Hotel"), direction: "outgoing" }),
  ];

  expect(listTestOptions(rules, "incoming").ssids).toEqual(["Office"]);
});
