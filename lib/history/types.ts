import type { CallTrace } from "@/lib/rules/trace-types";
import type { CallDirection, VerificationStatus } from "@/lib/services/call-control";
import type { BusyEvent } from "@/lib/services/device";
import type { LoadStatus } from "@/lib/storage/types";

export const CALL_OUTCOMES = ["allowed", "blocked", "rejected", "silenced", "modified"] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export const CALL_NOTES = [
  "timeout",
  "simUnavailable",
  /** The outgoing call was cancelled and could not be placed again. Its outcome is "blocked". */
  "notPlaced",
  /** The incoming call rang, or rang silently, before the answer to a question decided it. */
  "answeredLate",
  "emergency",
  "emergencyCallback",
  /** A dialed short code or MMI code, which no rule touches. */
  "serviceCode",
  "trialExpired",
  "paused",
  "placedHidden",
  "placedWithoutRules",
] as const;
export type CallNote = (typeof CALL_NOTES)[number];

/** The values that a rule read during the call, kept for replay. An absent key was not read. */
export interface RecordedEnvironment {
  wifiSsid?: string | null;
  bluetoothAddresses?: string[];
  busyEvents?: BusyEvent[];
}

export interface CallEvent {
  id: string;
  direction: CallDirection;
  /** Normalized; null for a hidden caller. */
  number: string | null;
  contactName: string | null;
  /** The SIM that rang, or that the call left on. */
  simSubscriptionId: number | null;
  simName: string | null;
  at: string;
  outcome: CallOutcome;
  /** The first rule that decided the outcome; null and "" when none did. */
  ruleId: string | null;
  ruleName: string;
  trace: CallTrace;
  notes: CallNote[];
  /** What a redirected call dialed; null when the call was not redirected. */
  dialedNumber: string | null;
  verificationStatus: VerificationStatus;
  environment: RecordedEnvironment;
  /** From the call's arrival to the response, questions included. Null if no rule decided. */
  decisionTimeMs: number | null;
}

/** One number's recent calls, indexed so that the call path never reads the history. */
export interface NumberActivity {
  /** Epoch milliseconds, oldest first: the latest call, and enough earlier ones for a repeat. */
  incomingTimes: number[];
  /** The latest outgoing call that was placed. */
  lastDialedAt: number | null;
  /** The SIM of the latest call in either direction whose SIM is known. */
  lastSubscriptionId: number | null;
}

export interface HistoryState {
  /** "ready" as soon as the newest events are loaded. */
  status: LoadStatus;
  /** False while older events are still being added to `events`. */
  isComplete: boolean;
  /** Newest first. A call that is logged while the app is open appears at once. */
  events: CallEvent[];
  /** Does nothing once loaded. */
  loadEvents(): Promise<void>;
  /** Rejects with a `UserError` if the write fails. */
  clearHistory(): Promise<void>;
}
