import type { RegionCode } from "@/lib/phone/region";
import type { ConditionOfType } from "@/lib/rules/types";
import type { CallDirection, VerificationStatus } from "@/lib/services/call-control";
import { createReading, type Reading } from "@/lib/services/reading";

import type { FactCache } from "./facts";

export interface Call {
  direction: CallDirection;
  /** Normalized; null for a hidden caller. */
  number: string | null;
  /** What the user dialed, with any caller ID prefix that they typed. Empty for incoming calls. */
  dialString: string;
  subscriptionId: number | null;
  /** Epoch milliseconds. */
  startedAt: number;
  verificationStatus: VerificationStatus;
  homeRegion: RegionCode;
}

export type QuestionCondition = ConditionOfType<"question"> & { id: string };

/** A null value means that the user gave no answer, so the default applies. */
export type Answer = Reading<boolean | null>;

export const NO_ANSWER: Answer = createReading(null);

/** All that the engine knows. Real calls, "Test a call" and replay differ only in this. */
export interface CallContext {
  call: Call;
  facts: FactCache;
  askQuestion(condition: QuestionCondition): Promise<Answer>;
}
