export type CallDirection = "incoming" | "outgoing";

/** The carrier's STIR/SHAKEN result. Outgoing calls and Android 10 report "notVerified". */
export type VerificationStatus = "passed" | "failed" | "notVerified";

/** Why native code let a call through before starting the task, which then only logs it. */
export type BypassReason =
  | "emergency"
  | "emergencyCallback"
  /** The rule mirror shows no active rule for the direction. */
  | "noActiveRules"
  /** The user placed the call with a button of the "Call not placed" notification. */
  | "placedHidden"
  | "placedWithoutRules";

export interface CallRequest {
  requestId: string;
  direction: CallDirection;
  /** As Android delivers it: E.164 where possible, without post-dial digits, null when hidden. */
  number: string | null;
  /** The ringing or initially selected SIM; null when Android does not tell. */
  subscriptionId: number | null;
  /** Epoch milliseconds. */
  startedAt: number;
  verificationStatus: VerificationStatus;
  bypassReason: BypassReason | null;
}

export type IncomingResponse = { action: "allow" | "silence" | "reject" | "block" };

export type OutgoingResponse =
  | { action: "cancel" }
  /** `dialString` keeps a prefix that the user typed, should the call have to be placed again. */
  | { action: "proceed"; dialString?: string }
  /** A null `subscriptionId` keeps the SIM that the system selected. */
  | { action: "redirect"; dialString: string; subscriptionId: number | null };

export type CallResponse = IncomingResponse | OutgoingResponse;

/** What native code did with a response. */
export type ResponseStatus =
  /** Android received it before the deadline. A "cancel" of a pending call is applied too. */
  | "applied"
  /** Incoming: the fallback had already answered, and the call is left as it is. */
  | "fallbackApplied"
  /** Incoming: a block or reject after a question ended the call, which was still ringing. */
  | "endedWhileRinging"
  /** Outgoing: the call had been cancelled, and was placed again with this response. */
  | "placedAgain"
  /** Outgoing: the call was cancelled and could not be placed. "Call not placed" stays visible. */
  | "notPlaced";

export interface ResponseReceipt {
  status: ResponseStatus;
  /** Milliseconds since the call arrived, counted from process start in a cold process. */
  elapsedMs: number;
}

/** A half-open interval of epoch milliseconds. A null bound is unlimited. */
export interface ActivePeriod {
  from: number | null;
  until: number | null;
}

/**
 * What native code knows about the rules. A direction is active at a time when it has a rule id
 * and the time lies in one of its periods. A missing or corrupt mirror counts as active.
 */
export interface RuleMirror {
  version: 1;
  incoming: { ruleIds: string[]; activePeriods: ActivePeriod[] };
  outgoing: { ruleIds: string[]; activePeriods: ActivePeriod[] };
  /** Start-of-string rewrites, first match wins, for the notification's "Call hidden" button. */
  hiddenDialRewrites: { from: string; to: string }[];
}

/**
 * The connection to Android's call screening and redirection services. Android allows one response
 * within 5 seconds, so native code applies a fallback at its own deadline (4 s incoming, 3 s
 * outgoing): an incoming call rings; an outgoing call is cancelled behind a "Call not placed"
 * notification and stays pending for 15 seconds, or until another outgoing call starts.
 */
export interface CallControl {
  /** Synchronous, so that no queued native work can delay it. Call it at most once per request. */
  respondToCall(requestId: string, response: CallResponse): ResponseReceipt;

  /** Applies the deadline's fallback now. Does nothing once the call has had a response. */
  applyFallback(requestId: string): void;

  /**
   * Starts the question period and keeps the process alive for it. An outgoing call is cancelled
   * and becomes pending. An incoming call is held until the deadline, and then rings if
   * `defaultResponse` is "allow" and rings silently otherwise.
   *
   * Returns false and changes nothing when no question is possible: car mode, call waiting, an
   * incoming deadline that has passed, no permission to place or end the call, or a refused
   * foreground service.
   */
  holdForQuestion(requestId: string, defaultResponse: CallResponse): boolean;

  /**
   * Resolves when a response can no longer change the call: at the deadline of an incoming call,
   * or when a pending outgoing call is dropped. The timer is native because JavaScript timers
   * stall in the background. Also resolves on `finishCall`.
   */
  waitForDecisionTimeout(requestId: string): Promise<void>;

  /**
   * Resolves 10 seconds after `holdForQuestion`, when the incoming call stops ringing, when the
   * pending outgoing call is dropped, or on `finishCall`, whichever comes first.
   */
  waitForQuestionTimeout(requestId: string): Promise<void>;

  /** Applies the fallback if the call has had no response, then ends the headless task. */
  finishCall(requestId: string): void;

  /** Resolves once the mirror is on disk. */
  writeRuleMirror(mirror: RuleMirror): Promise<void>;
}
