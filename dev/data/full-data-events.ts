import type { CallEvent, CallOutcome } from "@/lib/history/types";
import { describeCondition } from "@/lib/rules/condition-labels";
import { describeAction } from "@/lib/rules/summary";
import type { RuleTrace } from "@/lib/rules/trace-types";
import type { ActionType, Rule } from "@/lib/rules/types";
import { capitalizeText } from "@/lib/text";

import type { DeviceContact } from "../fakes/device-state";
import type { Random } from "./random";

const ACTION_OUTCOMES: Partial<Record<ActionType, CallOutcome>> = {
  block: "blocked",
  reject: "rejected",
  silence: "silenced",
  addHidePrefix: "modified",
  chooseSim: "modified",
};

/** Describing a condition formats its number, which is too slow to repeat for 20,000 events. */
const matchTraces = new WeakMap<Rule, RuleTrace>();

function getMatchTrace(rule: Rule): RuleTrace {
  const trace = matchTraces.get(rule) ?? {
    ruleId: rule.id,
    ruleName: rule.name,
    position: rule.priority + 1,
    matchMode: rule.matchMode,
    isMatch: true,
    conditions: rule.conditions.map((condition) => ({
      conditionId: condition.id,
      label: capitalizeText(describeCondition(condition, rule.direction)),
      result: true,
    })),
    omittedConditionCount: 0,
    actions: rule.actions.map((action) => ({
      type: action.type,
      label: capitalizeText(describeAction(action)),
      isApplied: true,
    })),
  };
  matchTraces.set(rule, trace);
  return trace;
}

/** An event of realistic size. Its rule is picked at random, not evaluated. */
export function generateEvent(
  id: string,
  epochMs: number,
  { contacts, rules }: { contacts: DeviceContact[]; rules: Rule[] },
  random: Random,
): CallEvent {
  const contact = contacts.length > 0 && random.pickInteger(2) ? random.pickItem(contacts) : null;
  const rule = rules.length > 0 && random.pickInteger(3) ? random.pickItem(rules) : null;
  const number = contact?.numbers[0] ?? `+3110${5_000_000 + random.pickInteger(10_000)}`;
  const actionType = rule?.actions[0]?.type ?? "allow";
  const isWorkSim = actionType === "chooseSim";

  return {
    id,
    direction: rule?.direction ?? random.pickItem(["incoming", "outgoing"] as const),
    number,
    contactName: contact?.name ?? null,
    simSubscriptionId: isWorkSim ? 2 : 1,
    simName: isWorkSim ? "Work" : "Personal",
    at: new Date(epochMs).toISOString(),
    outcome: ACTION_OUTCOMES[actionType] ?? "allowed",
    ruleId: rule?.id ?? null,
    ruleName: rule?.name ?? "",
    trace: {
      rules: rule ? [getMatchTrace(rule)] : [],
      omittedRuleCount: rule?.priority ?? 0,
      skippedRuleCount: 0,
    },
    notes: [],
    dialedNumber: actionType === "addHidePrefix" ? `#31#${number}` : null,
    verificationStatus: "notVerified",
    environment: {},
    decisionTimeMs: 5 + random.pickInteger(40),
  };
}
