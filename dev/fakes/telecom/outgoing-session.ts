import { QUESTION_TIMEOUT_MS } from "@/constants/limits";
import { splitDialString } from "@/lib/phone/dial-string";
import type { CallResponse } from "@/lib/services/call-control";

import { createDeferred } from "../delay";
import { type Device, isGranted, type UnplacedCall } from "../device-state";
import type { CallSession, OutgoingCallResult } from "./types";

const OUTGOING_DEADLINE_MS = 3_000;
const PENDING_CALL_TIMEOUT_MS = 15_000;

export type Placement = Pick<
  OutgoingCallResult,
  "status" | "dialedNumber" | "subscriptionId" | "wasPlacedAgain"
>;

const UNDIALED = { dialedNumber: null, subscriptionId: null, wasPlacedAgain: false };

export function createOutgoingSession(
  device: Device,
  typedNumber: string,
  deliveredCall: UnplacedCall,
) {
  const decisionTimeout = createDeferred();
  const questionTimeout = createDeferred();
  const timers = [setTimeout(cancelIntoPending, OUTGOING_DEADLINE_MS)];
  let phase: "awaitingResponse" | "pending" | "settled" = "awaitingResponse";
  let placement: Placement = { ...UNDIALED, status: "notPlaced" };

  function cancelIntoPending(): void {
    if (phase !== "awaitingResponse") return;
    phase = "pending";
    if (isGranted(device.getState(), "notifications")) {
      device.setState({ unplacedCall: deliveredCall });
    }
    timers.push(setTimeout(dropPendingCall, PENDING_CALL_TIMEOUT_MS));
  }

  function dropPendingCall(): void {
    if (phase !== "pending") return;
    phase = "settled";
    decisionTimeout.resolve();
    questionTimeout.resolve();
  }

  /** A call that is placed again starts from the delivered number, so it has no post-dial digits. */
  function toPlacement(response: CallResponse, wasPlacedAgain: boolean): Placement {
    const { number, subscriptionId } = deliveredCall;
    const placed = { status: "placed", subscriptionId, wasPlacedAgain } as const;
    switch (response.action) {
      case "cancel":
        return { ...UNDIALED, status: "cancelled" };
      case "proceed":
        return {
          ...placed,
          dialedNumber: wasPlacedAgain ? (response.dialString ?? number) : typedNumber,
        };
      case "redirect": {
        const postDial = wasPlacedAgain ? "" : splitDialString(typedNumber).postDial;
        return {
          ...placed,
          dialedNumber: response.dialString + postDial,
          subscriptionId: response.subscriptionId ?? subscriptionId,
        };
      }
      default:
        throw new Error(`An outgoing call cannot take the action "${response.action}"`);
    }
  }

  const session: CallSession = {
    decisionTimeout: decisionTimeout.promise,
    questionTimeout: questionTimeout.promise,
    applyFallback: cancelIntoPending,
    respond(response) {
      // redirectCall needs a phone account, which "Ask every time" does not supply.
      const lacksAccount =
        response.action === "redirect" &&
        (response.subscriptionId ?? deliveredCall.subscriptionId) === null;
      if (lacksAccount) cancelIntoPending();
      if (phase === "settled") return "notPlaced";

      const mustPlaceAgain = phase === "pending" && response.action !== "cancel";
      phase = "settled";
      if (mustPlaceAgain && !isGranted(device.getState(), "phone")) return "notPlaced";

      placement = toPlacement(response, mustPlaceAgain);
      if (device.getState().unplacedCall === deliveredCall) device.setState({ unplacedCall: null });
      return mustPlaceAgain ? "placedAgain" : "applied";
    },
    holdForQuestion() {
      const state = device.getState();
      if (phase === "settled" || state.isCarMode || state.isOnAnotherCall) return false;
      if (!isGranted(state, "phone")) return false;
      cancelIntoPending();
      timers.push(setTimeout(questionTimeout.resolve, QUESTION_TIMEOUT_MS));
      return true;
    },
    expireQuestion: questionTimeout.resolve,
    finish() {
      cancelIntoPending();
      phase = "settled";
      decisionTimeout.resolve();
      questionTimeout.resolve();
      timers.forEach(clearTimeout);
    },
  };

  return { session, dropPendingCall, getPlacement: () => placement };
}
