import type {
  BypassReason,
  CallRequest,
  CallResponse,
  ResponseStatus,
  VerificationStatus,
} from "@/lib/services/call-control";

export interface OutgoingCallInput {
  /** As the user typed it. */
  number: string;
  /** The SIM chosen in the dialer. Defaults to the device's default SIM. */
  subscriptionId?: number | null;
}

export interface IncomingCallInput {
  /** Null for a hidden caller. */
  number: string | null;
  /** Defaults to the first enabled SIM. Null simulates a phone that does not tell. */
  subscriptionId?: number | null;
  verificationStatus?: VerificationStatus;
}

export interface OutgoingCallResult {
  direction: "outgoing";
  status: "placed" | "cancelled" | "notPlaced";
  /** Null unless the call was placed. */
  dialedNumber: string | null;
  /** Null when the call was not placed, or when Android asks the user for the SIM. */
  subscriptionId: number | null;
  /** The call was cancelled first, for a question or at the deadline. */
  wasPlacedAgain: boolean;
  /** 0 when the app never saw the call. Above 1 when the task responded twice, which is a bug. */
  responseCount: number;
}

export interface IncomingCallResult {
  direction: "incoming";
  status: "rang" | "silenced" | "rejected" | "blocked" | "endedWhileRinging";
  subscriptionId: number | null;
  responseCount: number;
}

export type CallResult = OutgoingCallResult | IncomingCallResult;

/** The native state of one request. */
export interface CallSession {
  decisionTimeout: Promise<void>;
  questionTimeout: Promise<void>;
  respond(response: CallResponse): ResponseStatus;
  applyFallback(): void;
  holdForQuestion(defaultResponse: CallResponse): boolean;
  /** Fires the deadline and the question timeout now. */
  expireQuestion(): void;
  finish(): void;
}

export type RequestFields = Pick<
  CallRequest,
  "direction" | "number" | "subscriptionId" | "verificationStatus"
> & { bypassReason: BypassReason | null };

/** Runs the headless task for a request, and resolves with how often it called `respondToCall`. */
export type RunTask = (fields: RequestFields, session: CallSession) => Promise<number>;
