import type { CallOutcome } from "@/lib/history/types";
import { formatCount } from "@/lib/text";

import type { ReplayChange, ReplayResult } from "./replay-draft";

const OUTCOME_VERBS: Record<CallOutcome, string> = {
  allowed: "let through",
  blocked: "blocked",
  rejected: "rejected",
  silenced: "silenced",
  modified: "changed",
};

function describeContacts(changes: ReplayChange[]): string {
  const contactChanges = changes.filter(({ isContact }) => isContact);
  const [firstChange] = contactChanges;
  if (!firstChange) return "";
  const preposition = firstChange.event.direction === "incoming" ? "from" : "to";
  const noun = contactChanges.length === 1 ? "a contact" : "contacts";
  return `, ${contactChanges.length} ${preposition} ${noun}`;
}

/** "Would have blocked 14 of your last 200 calls, 1 from a contact", and a note on unknown calls. */
export function summarizeReplay({ callCount, changes, unknownEvents }: ReplayResult): {
  headline: string;
  unknownNote: string | null;
} {
  const describeCallCount = (count: number) =>
    callCount === 1 ? "your last call" : `${count} of your last ${callCount} calls`;
  const unknownCause = "surroundings or your answer weren’t recorded";
  const [firstChange] = changes;

  if (firstChange) {
    const hasOneOutcome = changes.every(({ outcome }) => outcome === firstChange.outcome);
    const verb = hasOneOutcome ? OUTCOME_VERBS[firstChange.outcome] : "changed";
    return {
      headline: `Would have ${verb} ${describeCallCount(changes.length)}${describeContacts(changes)}`,
      unknownNote:
        unknownEvents.length > 0
          ? `Can’t tell for ${formatCount(unknownEvents.length, "other call")}: the ${unknownCause}`
          : null,
    };
  }
  if (unknownEvents.length > 0) {
    return {
      headline: `Can’t tell for ${describeCallCount(unknownEvents.length)}`,
      unknownNote: `The ${unknownCause}`,
    };
  }
  const calls = callCount === 1 ? "your last call" : `any of your last ${callCount} calls`;
  return { headline: `Wouldn’t have changed ${calls}`, unknownNote: null };
}
