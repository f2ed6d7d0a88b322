import type { UnavailableCause } from "@/lib/services/reading";

import type { ActionType, MatchMode } from "./types";

export interface ConditionTrace {
  conditionId: string;
  /** Includes the negation: "Caller not in Family". */
  label: string;
  /** After negation. Null when the rule was decided without evaluating this condition. */
  result: boolean | null;
  /** Present when the condition could not be read; `result` is then false. */
  unavailableCause?: UnavailableCause;
  /** Present on a question whose default answer applied. */
  usedDefaultAnswer?: true;
}

export interface ActionTrace {
  type: ActionType;
  label: string;
  /** False when another rule overrode the action, or its SIM was unavailable. */
  isApplied: boolean;
}

export interface RuleTrace {
  ruleId: string;
  ruleName: string;
  /** 1-based, among the enabled rules of the call's direction. */
  position: number;
  matchMode: MatchMode;
  isMatch: boolean;
  conditions: ConditionTrace[];
  /** Conditions left out of `conditions` to keep the trace small. */
  omittedConditionCount: number;
  /** Empty unless the rule matched. */
  actions: ActionTrace[];
}

/** Holds its own copy of names and labels, so it still reads correctly after a rule changes. */
export interface CallTrace {
  /** In evaluation order. */
  rules: RuleTrace[];
  /** Rules that were evaluated but left out of `rules` to keep the trace small. */
  omittedRuleCount: number;
  /** Rules that were not evaluated because an earlier one stopped the evaluation. */
  skippedRuleCount: number;
}
