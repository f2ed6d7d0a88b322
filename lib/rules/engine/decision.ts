import type { CallOutcome } from "@/lib/history/types";
import type { Action, Rule } from "@/lib/rules/types";
import { getValueOrDefault } from "@/lib/services/reading";

import type { CallContext } from "./call-context";
import type { RuleEvaluation } from "./evaluate-rule";
import { findActiveSim, type Resolution, type RuleAction } from "./resolve-actions";

export interface Decision {
  outcome: CallOutcome;
  /** The first rule that decided the outcome. For an allowed call, else the first that matched. */
  rule: Rule | null;
  shouldHideNumber: boolean;
  /** The SIM to change to; null keeps the one that the system selected. */
  subscriptionId: number | null;
  isSimUnavailable: boolean;
  /** A hide rule depends on an unknown value, so the call must not be sent as decided. */
  isHidingUndecided: boolean;
  /** The spam pattern that a matching rule used. */
  hitSpamPattern: string | null;
  appliedActions: Action[];
  evaluations: RuleEvaluation[];
  skippedRuleCount: number;
}

/** The decision for a call that no rule evaluated. */
export const UNCHANGED_DECISION: Decision = {
  outcome: "allowed",
  rule: null,
  shouldHideNumber: false,
  subscriptionId: null,
  isSimUnavailable: false,
  isHidingUndecided: false,
  hitSpamPattern: null,
  appliedActions: [],
  evaluations: [],
  skippedRuleCount: 0,
};

function selectOutcome(resolution: Resolution, simChange: RuleAction | undefined) {
  const { stop, silence, hide, allow } = resolution;
  const createSelection = (outcome: CallOutcome, sources: (RuleAction | undefined)[]) => ({
    outcome,
    decidingRules: sources.map((source) => source?.rule),
  });

  if (stop) return createSelection(stop.action.type === "block" ? "blocked" : "rejected", [stop]);
  if (silence) return createSelection("silenced", [silence]);
  if (hide || simChange) return createSelection("modified", [hide, simChange]);
  return createSelection("allowed", [allow]);
}

function usesSpamEntry({ results }: RuleEvaluation): boolean {
  return results.some(
    ({ condition, isTrue }) => condition.type === "inSpamList" && isTrue && !condition.negate,
  );
}

function isUndecidedHideRule({ rule, isIndeterminate }: RuleEvaluation): boolean {
  return isIndeterminate && rule.actions.some(({ type }) => type === "addHidePrefix");
}

export async function createDecision(
  resolution: Resolution,
  evaluations: RuleEvaluation[],
  skippedRuleCount: number,
  context: CallContext,
): Promise<Decision> {
  const { stop, silence, hide, allow, sim } = resolution;
  const activeSim = await findActiveSim(resolution, context);
  const isSimSelected = activeSim?.subscriptionId === context.call.subscriptionId;
  const simChange = isSimSelected ? undefined : activeSim;

  const { outcome, decidingRules } = selectOutcome(resolution, simChange);
  const matches = evaluations.filter(({ isMatch }) => isMatch);
  const decidingMatch = matches.find(({ rule }) => decidingRules.includes(rule)) ?? matches[0];

  return {
    outcome,
    rule: decidingMatch?.rule ?? null,
    shouldHideNumber: hide !== undefined,
    subscriptionId: simChange?.subscriptionId ?? null,
    isSimUnavailable: sim !== activeSim,
    isHidingUndecided: !hide && !stop && evaluations.some(isUndecidedHideRule),
    hitSpamPattern: matches.some(usesSpamEntry)
      ? getValueOrDefault(context.facts.get("spamPattern"), null)
      : null,
    appliedActions: [stop, silence ?? allow, hide, activeSim].flatMap(
      (source) => source?.action ?? [],
    ),
    evaluations,
    skippedRuleCount,
  };
}
