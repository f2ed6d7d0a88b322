import type { CallNote } from "@/lib/history/types";
import { type Decision, UNCHANGED_DECISION } from "@/lib/rules/engine/decision";
import type { CallDirection, CallResponse, ResponseReceipt } from "@/lib/services/call-control";

import type { DecidedCall } from "./decide-call";

/** What really happened to a call, which differs from the decision when that came too late. */
export interface CallResult {
  /** Null when the rules could not be loaded or evaluated. */
  decided: DecidedCall | null;
  /** Amended to the outcome that took effect. */
  decision: Decision;
  notes: CallNote[];
  dialedNumber: string | null;
  decisionTimeMs: number | null;
}

export function createUnchangedResult(notes: CallNote[]): CallResult {
  return {
    decided: null,
    decision: UNCHANGED_DECISION,
    notes,
    dialedNumber: null,
    decisionTimeMs: null,
  };
}

/** Keeps the evaluations for the trace, with none of their actions applied. */
function createOverriddenResult(
  decided: DecidedCall | null,
  effect: Pick<Decision, "outcome" | "rule">,
  notes: CallNote[],
): CallResult {
  const { evaluations, skippedRuleCount, hitSpamPattern } = decided?.decision ?? UNCHANGED_DECISION;
  return {
    ...createUnchangedResult(notes),
    decided,
    decision: { ...UNCHANGED_DECISION, evaluations, skippedRuleCount, hitSpamPattern, ...effect },
  };
}

/** Native code lets an incoming call ring, but silently if the default answers would stop it. */
function getIncomingFallback(heldDefaults: DecidedCall | null): Pick<Decision, "outcome" | "rule"> {
  return heldDefaults && heldDefaults.decision.outcome !== "allowed"
    ? { outcome: "silenced", rule: heldDefaults.decision.rule }
    : { outcome: "allowed", rule: null };
}

const NOT_PLACED = { outcome: "blocked", rule: null } as const;

/** The result of a call that got no response, so that the native fallback stands. */
export function createFailedResult(
  direction: CallDirection,
  decided: DecidedCall | null,
  heldDefaults: DecidedCall | null,
): CallResult {
  return direction === "incoming"
    ? createOverriddenResult(decided, getIncomingFallback(heldDefaults), ["timeout"])
    : createOverriddenResult(decided, NOT_PLACED, ["timeout", "notPlaced"]);
}

/** The result of a call whose `response` took effect as decided. */
export function createAppliedResult(decided: DecidedCall, response: CallResponse): CallResult {
  const { decision, exemption } = decided;
  const notes: CallNote[] = exemption ? [exemption] : [];
  if (decision.isSimUnavailable) notes.push("simUnavailable");
  const dialedNumber = response.action === "redirect" ? response.dialString : null;
  return { decided, decision, notes, dialedNumber, decisionTimeMs: null };
}

/** `heldDefaults` is the decision for the default answers if the call was held for a question. */
export function createResult(
  decided: DecidedCall,
  response: CallResponse,
  { status, elapsedMs }: ResponseReceipt,
  heldDefaults: DecidedCall | null,
): CallResult {
  const decisionTimeMs = decided.exemption ? null : elapsedMs;
  const applied = { ...createAppliedResult(decided, response), decisionTimeMs };
  // A redirect needs a SIM, so without one the call is cancelled and placed again even on time.
  const lacksSim =
    response.action === "redirect" &&
    (response.subscriptionId ?? decided.context.call.subscriptionId) === null;
  const timeoutNotes: CallNote[] = heldDefaults || lacksSim ? [] : ["timeout"];

  switch (status) {
    case "applied":
      return applied;
    case "placedAgain":
      return { ...applied, notes: [...timeoutNotes, ...applied.notes] };
    case "endedWhileRinging":
      return { ...applied, notes: ["answeredLate"] };
    case "notPlaced":
      return createOverriddenResult(decided, NOT_PLACED, [...timeoutNotes, "notPlaced"]);
    case "fallbackApplied": {
      const fallback = getIncomingFallback(heldDefaults);
      if (heldDefaults && fallback.outcome === decided.decision.outcome) return applied;
      const note = heldDefaults ? "answeredLate" : "timeout";
      return { ...createOverriddenResult(decided, fallback, [note]), decisionTimeMs };
    }
  }
}
