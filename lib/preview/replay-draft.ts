import { yieldToEventLoop } from "@/lib/event-loop";
import type { CallEvent, CallOutcome } from "@/lib/history/types";
import type { CallContext } from "@/lib/rules/engine/call-context";
import type { Decision } from "@/lib/rules/engine/decision";
import { evaluateRule, type RuleEvaluation } from "@/lib/rules/engine/evaluate-rule";
import { evaluateRules } from "@/lib/rules/engine/evaluate-rules";
import type { Rule, RuleDefinition } from "@/lib/rules/types";
import { getValueOrDefault } from "@/lib/services/reading";

import { insertDraft } from "./draft";
import { createReplayContexts, isReplayable, type ReplaySource } from "./replay-contexts";

const MAX_REPLAYED_CALL_COUNT = 200;
/** With hundreds of rules, an uninterrupted replay would freeze the editor and delay a real call. */
const CALLS_PER_BATCH = 20;

export interface ReplayChange {
  event: CallEvent;
  /** With the draft in place. */
  outcome: CallOutcome;
  /** By today's address book. */
  isContact: boolean;
}

export interface ReplayResult {
  /** The latest calls in the draft's direction that rules can act on. */
  callCount: number;
  /** Calls that the rules decide differently with the draft than without it, newest first. */
  changes: ReplayChange[];
  /** Calls whose result depends on an environment value or an answer that was not recorded. */
  unknownEvents: CallEvent[];
}

function isSameEffect(first: Decision, second: Decision): boolean {
  return (
    first.outcome === second.outcome &&
    first.shouldHideNumber === second.shouldHideNumber &&
    first.subscriptionId === second.subscriptionId
  );
}

function dependsOnUnknownValue({ isMatch, isIndeterminate, results }: RuleEvaluation): boolean {
  const lacksSim = results.some(({ unavailableCause }) => unavailableCause === "unknownSim");
  return isIndeterminate || (!isMatch && lacksSim);
}

function hasIndeterminateRule({ evaluations }: Decision): boolean {
  return evaluations.some(({ isIndeterminate }) => isIndeterminate);
}

/** Returns the new outcome, "unknown", or null when the draft changes nothing. */
async function replayCall(draft: Rule, rules: Rule[], context: CallContext) {
  const draftEvaluation = await evaluateRule(draft, context, true);
  const isDraftUnknown = dependsOnUnknownValue(draftEvaluation);
  if (!draftEvaluation.isMatch && !isDraftUnknown) return null;

  const withDraft = await evaluateRules(rules, context);
  const { evaluations } = withDraft;
  if (!evaluations.some(({ rule }) => rule === draft)) return null;
  if (isDraftUnknown || hasIndeterminateRule(withDraft)) return "unknown";

  // A rule that did not match has no effect, so only the others need evaluating again.
  const unmatchedRules = new Set(evaluations.flatMap((item) => (item.isMatch ? [] : item.rule)));
  const otherRules = rules.filter((rule) => rule !== draft && !unmatchedRules.has(rule));
  const withoutDraft = await evaluateRules(otherRules, context);
  if (!isSameEffect(withDraft, withoutDraft)) return withDraft.outcome;
  // The draft may have cut off a later rule that would have decided the call.
  return hasIndeterminateRule(withoutDraft) ? "unknown" : null;
}

/** Runs past calls through the engine with and without the draft. `ruleId` is null for a new rule. */
export async function replayDraft(
  definition: RuleDefinition,
  ruleId: string | null,
  source: ReplaySource,
): Promise<ReplayResult> {
  const { draft, rules } = insertDraft(source.rules, definition, ruleId);
  const events: CallEvent[] = [];
  for (const event of source.history) {
    if (event.direction === draft.direction && isReplayable(event)) events.push(event);
    if (events.length === MAX_REPLAYED_CALL_COUNT) break;
  }

  const result: ReplayResult = { callCount: events.length, changes: [], unknownEvents: [] };
  const contexts = createReplayContexts(events, { ...source, rules });
  for (const [index, { event, context }] of contexts.entries()) {
    if (index > 0 && index % CALLS_PER_BATCH === 0) await yieldToEventLoop();
    const outcome = await replayCall(draft, rules, context);
    if (outcome === "unknown") result.unknownEvents.push(event);
    else if (outcome !== null) {
      const contacts = getValueOrDefault(await context.facts.load("contacts"), null);
      const isContact = contacts ? contacts.length > 0 : event.contactName !== null;
      result.changes.push({ event, outcome, isContact });
    }
  }
  return result;
}
