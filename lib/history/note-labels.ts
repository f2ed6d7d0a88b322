import type { GuidePage } from "@/lib/guide/types";
import type { CallDirection } from "@/lib/services/call-control";

import type { CallEvent, CallNote } from "./types";

export interface NoteText {
  /** Short enough for a History row. */
  label: string;
  explanation: string;
  /** True when the call did not go as the rules asked. */
  isProblem: boolean;
  /** The Guide page that says what to do about it. */
  guideSlug?: GuidePage["slug"];
}

const TIMEOUT_EXPLANATIONS: Record<CallDirection, string> = {
  incoming: "Your rules didn’t finish in time, so the call was let through.",
  outgoing: "Your rules didn’t finish in time, so the call was held instead of sent unchanged.",
};

const NOTE_TEXTS: Record<Exclude<CallNote, "timeout">, NoteText> = {
  simUnavailable: {
    label: "SIM unavailable",
    explanation: "The chosen SIM was off or missing, so the default SIM was used.",
    isProblem: true,
    guideSlug: "actions",
  },
  notPlaced: {
    label: "Didn’t go out",
    explanation: "Ringrule held this call and couldn’t place it again. Nobody was called.",
    isProblem: true,
    guideSlug: "battery",
  },
  answeredLate: {
    label: "Answered late",
    explanation: "The call had already come through when the question was settled.",
    isProblem: true,
    guideSlug: "conditions",
  },
  emergency: {
    label: "Emergency call",
    explanation: "Rules never touch emergency calls.",
    isProblem: false,
  },
  emergencyCallback: {
    label: "After an emergency call",
    explanation: "Every call rings for two hours after you call an emergency number.",
    isProblem: false,
  },
  serviceCode: {
    label: "Service code",
    explanation: "Rules never touch short codes or codes with * and #.",
    isProblem: false,
  },
  trialExpired: {
    label: "Trial ended",
    explanation: "Rules don’t run after the trial until you unlock Ringrule.",
    isProblem: true,
    guideSlug: "trial",
  },
  paused: {
    label: "Rules paused",
    explanation: "Incoming rules don’t run during a pause.",
    isProblem: false,
  },
  placedHidden: {
    label: "Placed hidden by you",
    explanation: "You chose to call with your number hidden, so no rule ran.",
    isProblem: false,
  },
  placedWithoutRules: {
    label: "Placed without rules",
    explanation: "You chose to call without your rules.",
    isProblem: false,
  },
};

export function describeNotes({ notes, direction }: CallEvent): NoteText[] {
  return notes.map((note) =>
    note === "timeout"
      ? {
          label: "Timeout",
          explanation: TIMEOUT_EXPLANATIONS[direction],
          isProblem: true,
          guideSlug: "battery",
        }
      : NOTE_TEXTS[note],
  );
}
