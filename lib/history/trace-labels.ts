import type { ActionTrace, CallTrace, ConditionTrace } from "@/lib/rules/trace-types";
import type { UnavailableCause } from "@/lib/services/reading";
import { formatCount } from "@/lib/text";

import type { CallNote } from "./types";

const UNAVAILABLE_REASONS: Record<UnavailableCause, string> = {
  permissionDenied: "A permission is missing",
  locationOff: "Location is off, which hides the Wi-Fi name",
  readFailed: "The phone didn’t answer",
  unsupported: "This Android version doesn’t tell",
  unknownSim: "Android didn’t say which SIM",
  targetDeleted: "What it names was deleted",
  notRecorded: "It wasn’t recorded for this call",
};

/** With one of these notes, an action was not applied for a reason other than another rule. */
const FAILURE_NOTES: readonly CallNote[] = ["timeout", "notPlaced", "answeredLate"];

export type ConditionStatus = "True" | "False" | "Not checked" | "Unavailable";

export function getConditionStatus({ result, unavailableCause }: ConditionTrace): ConditionStatus {
  if (unavailableCause) return "Unavailable";
  if (result === null) return "Not checked";
  return result ? "True" : "False";
}

export function describeConditionRemark(condition: ConditionTrace): string | null {
  if (condition.unavailableCause) {
    return `${UNAVAILABLE_REASONS[condition.unavailableCause]}, so it counts as false`;
  }
  return condition.usedDefaultAnswer ? "No answer, so the default was used" : null;
}

export function getActionStatus({ type, isApplied }: ActionTrace, notes: readonly CallNote[]) {
  if (isApplied) return "Applied";
  const isOverridden =
    !notes.some((note) => FAILURE_NOTES.includes(note)) &&
    !(type === "chooseSim" && notes.includes("simUnavailable")) &&
    // It also does nothing when the number has no earlier call.
    type !== "chooseLastUsedSim";
  return isOverridden ? "Overridden" : "Not applied";
}

/** What happened to the rules that the trace does not list. Empty when it lists them all. */
export function describeUnlistedRules({ omittedRuleCount, skippedRuleCount }: CallTrace): string {
  const omitted = formatCount(omittedRuleCount, "other rule was", "other rules were");
  const skipped = formatCount(skippedRuleCount, "later rule was", "later rules were");
  return [
    omittedRuleCount > 0 && `${omitted} checked without changing the call.`,
    skippedRuleCount > 0 && `Stopped here. ${skipped} skipped.`,
  ]
    .filter(Boolean)
    .join(" ");
}
