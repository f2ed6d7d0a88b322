import { toDeliveredNumber } from "@/lib/phone/delivered-number";
import { isEmergencyNumber } from "@/lib/phone/exempt-numbers";
import type { BypassReason } from "@/lib/services/call-control";

import { type Device, getDeviceEpochMs, isGranted } from "../device-state";
import { applyHiddenDialRewrites, getDefaultSubscriptionId, hasActiveRule } from "./dialing";
import { createOutgoingSession } from "./outgoing-session";
import type { OutgoingCallInput, OutgoingCallResult, RunTask } from "./types";

const REDIAL_TOKEN_LIFETIME_MS = 10_000;

/** Lets the next call to `number` through with a decision that was already made. */
interface RedialToken {
  number: string;
  dialedNumber: string;
  subscriptionId: number | null;
  expiresAt: number;
}

function createUnseenResult(dialedNumber: string, subscriptionId: number | null) {
  const placement = { dialedNumber, subscriptionId, wasPlacedAgain: false, responseCount: 0 };
  return { direction: "outgoing", status: "placed", ...placement } as const;
}

/** Android's call redirection, with the native service behind it. */
export function createOutgoingCalls(device: Device, runTask: RunTask) {
  const activeCalls = new Set<ReturnType<typeof createOutgoingSession>>();
  let redialToken: RedialToken | null = null;

  function consumeRedialToken(number: string): RedialToken | null {
    const token = redialToken;
    if (token?.number !== number) return null;
    redialToken = null;
    return Date.now() < token.expiresAt ? token : null;
  }

  async function redirectCall(
    typedNumber: string,
    subscriptionId: number | null,
    bypassReason: BypassReason | null,
  ): Promise<OutgoingCallResult> {
    const number = toDeliveredNumber(typedNumber, device.getState().region);
    const call = createOutgoingSession(device, typedNumber, { number, subscriptionId });
    if (bypassReason) call.session.respond({ action: "proceed" });

    activeCalls.add(call);
    const respondCount = await runTask(
      {
        direction: "outgoing",
        number,
        // Android 10 cannot map a phone account to its SIM.
        subscriptionId: device.getState().canChooseSim ? subscriptionId : null,
        verificationStatus: "notVerified",
        bypassReason,
      },
      call.session,
    );
    activeCalls.delete(call);

    const placement = call.getPlacement();
    // The call that is placed again consumes its own token, unless the phone skips redirection.
    if (placement.wasPlacedAgain && placement.dialedNumber && device.getState().keepsRedialToken) {
      const expiresAt = Date.now() + REDIAL_TOKEN_LIFETIME_MS;
      redialToken = { ...placement, dialedNumber: placement.dialedNumber, number, expiresAt };
    }
    return { direction: "outgoing", ...placement, responseCount: Math.max(1, respondCount) };
  }

  async function placeCall(input: OutgoingCallInput): Promise<OutgoingCallResult> {
    const state = device.getState();
    const { number, subscriptionId = getDefaultSubscriptionId(state) } = input;
    activeCalls.forEach((call) => call.dropPendingCall());

    // Android hands an emergency call to the screening service only.
    if (isEmergencyNumber(number)) {
      if (!isGranted(state, "callScreening")) return createUnseenResult(number, subscriptionId);
      device.setState({ lastEmergencyCallAt: getDeviceEpochMs(state) });
      return redirectCall(number, subscriptionId, "emergency");
    }
    if (!isGranted(state, "callRedirection")) return createUnseenResult(number, subscriptionId);

    const token = consumeRedialToken(toDeliveredNumber(number, state.region));
    if (token) {
      return { ...createUnseenResult(token.dialedNumber, token.subscriptionId), responseCount: 1 };
    }
    const bypassReason = hasActiveRule(state, "outgoing") ? null : "noActiveRules";
    return redirectCall(number, subscriptionId, bypassReason);
  }

  /** Presses a button of the "Call not placed" notification. */
  async function placeUnplacedCall(reason: "placedHidden" | "placedWithoutRules") {
    const { unplacedCall, ruleMirror } = device.getState();
    if (!unplacedCall) throw new Error('placeUnplacedCall requires "Call not placed" to be shown');
    const { number, subscriptionId } = unplacedCall;
    activeCalls.forEach((call) => call.dropPendingCall());
    device.setState({ unplacedCall: null });

    const result = await redirectCall(number, subscriptionId, reason);
    const isHidden = reason === "placedHidden";
    return {
      ...result,
      dialedNumber: isHidden ? applyHiddenDialRewrites(number, ruleMirror) : number,
    };
  }

  return { placeCall, placeUnplacedCall };
}
