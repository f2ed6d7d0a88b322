import type { ActionType } from "@/lib/rules/types";
import { capitalizeText } from "@/lib/text";

import type { CallEvent, CallOutcome } from "./types";

/** "past" for a real call, "conditional" for a test. */
export type Tense = "past" | "conditional";

const INCOMING_EFFECTS: Record<CallOutcome, Record<Tense, string>> = {
  allowed: { past: "Came through as usual", conditional: "Would come through as usual" },
  modified: { past: "Came through as usual", conditional: "Would come through as usual" },
  blocked: { past: "Your phone didn’t ring", conditional: "Your phone wouldn’t ring" },
  rejected: { past: "Hung up for you", conditional: "Would be hung up for you" },
  silenced: { past: "Rang without sound", conditional: "Would ring without sound" },
};

const OUTGOING_EFFECTS = {
  stopped: { past: "The call didn’t go out", conditional: "The call wouldn’t go out" },
  unchanged: { past: "Went out as you dialed it", conditional: "Would go out as you dial it" },
  sim: { past: "left on", conditional: "leaves on" },
} satisfies Record<string, Record<Tense, string>>;

function wasApplied({ trace }: CallEvent, types: ActionType[]): boolean {
  return trace.rules.some(({ actions }) =>
    actions.some(({ type, isApplied }) => isApplied && types.includes(type)),
  );
}

function describeOutgoingEffect(event: CallEvent, tense: Tense): string {
  if (event.outcome === "blocked") return OUTGOING_EFFECTS.stopped[tense];

  const changes: string[] = [];
  if (wasApplied(event, ["addHidePrefix"]) || event.notes.includes("placedHidden")) {
    changes.push("number hidden");
  }
  if (wasApplied(event, ["chooseSim", "chooseLastUsedSim"])) {
    changes.push(`${OUTGOING_EFFECTS.sim[tense]} ${event.simName ?? "the chosen SIM"}`);
  }
  return capitalizeText(changes.join(" · ")) || OUTGOING_EFFECTS.unchanged[tense];
}

/** What the outcome means to the user: "Your phone didn’t ring". */
export function describeEffect(event: CallEvent, tense: Tense): string {
  if (event.direction === "outgoing") return describeOutgoingEffect(event, tense);
  const wasEndedLate =
    event.notes.includes("answeredLate") && ["blocked", "rejected"].includes(event.outcome);
  return wasEndedLate ? "Ended while it was ringing" : INCOMING_EFFECTS[event.outcome][tense];
}
