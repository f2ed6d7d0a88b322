import type { TileAppearance } from "@/constants/rule-appearance";
import type { CallEvent, CallOutcome } from "@/lib/history/types";

interface OutcomeAppearance extends TileAppearance {
  label: string;
}

const OUTCOME_APPEARANCES: Record<CallOutcome, OutcomeAppearance> = {
  allowed: { label: "Allowed", icon: "check-circle", tone: "success" },
  blocked: { label: "Blocked", icon: "block", tone: "danger" },
  rejected: { label: "Rejected", icon: "call-end", tone: "warning" },
  silenced: { label: "Silenced", icon: "notifications-off", tone: "accent" },
  modified: { label: "Modified", icon: "call-made", tone: "primary" },
};

const NOT_PLACED: OutcomeAppearance = {
  label: "Not placed",
  icon: "phone-disabled",
  tone: "warning",
};

/** A call that could not be placed is stored as "blocked", although no rule blocked it. */
export function getOutcomeAppearance(event: Pick<CallEvent, "outcome" | "notes">) {
  return event.notes.includes("notPlaced") ? NOT_PLACED : OUTCOME_APPEARANCES[event.outcome];
}
