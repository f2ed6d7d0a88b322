import { assignPriorities, createRule } from "@/lib/rules/rule-list";
import type { ActionDefinition, ConditionDefinition, Rule } from "@/lib/rules/types";

import type { DeviceState } from "../fakes/device-state";
import type { Random } from "./random";

const INCOMING_ACTIONS: ActionDefinition[] = [
  { type: "block", params: {} },
  { type: "reject", params: {} },
  { type: "silence", params: {} },
];

const OUTGOING_ACTIONS: ActionDefinition[] = [
  { type: "addHidePrefix", params: {} },
  { type: "chooseSim", params: { subscriptionId: 2 }, displayNames: { 2: "Work" } },
];

/** An unknown number passes the first two conditions and fails the third, so all three are evaluated. */
function generateConditions(
  index: number,
  groups: DeviceState["groups"],
  random: Random,
): ConditionDefinition[] {
  const { id, name } = random.pickItem(groups);
  return [
    { type: "numberMatches", negate: true, params: { pattern: `+4930${1_000 + index}*` } },
    random.pickItem<ConditionDefinition>([
      { type: "inGroup", negate: true, params: { groupIds: [id] }, displayNames: { [id]: name } },
      { type: "notInContacts", negate: false, params: {} },
      { type: "inSpamList", negate: true, params: {} },
    ]),
    { type: "wifiConnected", negate: false, params: { ssids: [`Branch ${index + 1}`] } },
  ];
}

/** Enabled rules of three conditions. Every fourth rule is an outgoing one. */
export function generateRules(
  ruleCount: number,
  groups: DeviceState["groups"],
  random: Random,
  createdAt: string,
): Rule[] {
  let idCount = 0;
  const ids = { createId: () => `generated-${++idCount}` };
  const rules = Array.from({ length: ruleCount }, (_, index) => {
    const isOutgoing = index % 4 === 3;
    return createRule(
      {
        name: `Rule ${index + 1}`,
        direction: isOutgoing ? "outgoing" : "incoming",
        matchMode: "all",
        stopAfterMatch: false,
        conditions: generateConditions(index, groups, random),
        actions: [random.pickItem(isOutgoing ? OUTGOING_ACTIONS : INCOMING_ACTIONS)],
      },
      ids,
      createdAt,
    );
  });
  return assignPriorities(rules);
}
