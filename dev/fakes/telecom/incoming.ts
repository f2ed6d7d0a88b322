import { QUESTION_TIMEOUT_MS } from "@/constants/limits";
import { isEmergencyNumber } from "@/lib/phone/exempt-numbers";
import type { BypassReason, CallResponse } from "@/lib/services/call-control";

import { findDeviceContacts } from "../contacts";
import { createDeferred } from "../delay";
import {
  type Device,
  type DeviceState,
  getDeviceEpochMs,
  isGranted,
  listEnabledSims,
} from "../device-state";
import { hasActiveRule } from "./dialing";
import type { CallSession, IncomingCallInput, IncomingCallResult, RunTask } from "./types";

const INCOMING_DEADLINE_MS = 4_000;
const EMERGENCY_CALLBACK_WINDOW_MS = 2 * 60 * 60 * 1_000;

type IncomingStatus = IncomingCallResult["status"];

function toIncomingStatus({ action }: CallResponse): IncomingStatus {
  if (action === "allow") return "rang";
  if (action === "silence") return "silenced";
  if (action === "reject") return "rejected";
  if (action === "block") return "blocked";
  throw new Error(`An incoming call cannot take the action "${action}"`);
}

function createIncomingSession(device: Device, isBypassed: boolean) {
  const decisionTimeout = createDeferred();
  const questionTimeout = createDeferred();
  const timers = [setTimeout(applyFallback, INCOMING_DEADLINE_MS)];
  let status: IncomingStatus | null = null;
  let fallbackStatus: IncomingStatus = "rang";
  let isHeld = false;
  let isRinging = true;

  function applyFallback(): void {
    status ??= fallbackStatus;
    decisionTimeout.resolve();
  }

  const session: CallSession = {
    decisionTimeout: decisionTimeout.promise,
    questionTimeout: questionTimeout.promise,
    applyFallback,
    respond(response) {
      const responseStatus = toIncomingStatus(response);
      if (status === null) {
        status = responseStatus;
        return "applied";
      }
      const endsCall = responseStatus === "rejected" || responseStatus === "blocked";
      if (!endsCall || !isHeld || !isRinging) return "fallbackApplied";
      status = "endedWhileRinging";
      return "endedWhileRinging";
    },
    holdForQuestion(defaultResponse) {
      const state = device.getState();
      if (status !== null || state.isCarMode || state.isOnAnotherCall) return false;
      if (!isGranted(state, "phone")) return false;
      isHeld = true;
      fallbackStatus = defaultResponse.action === "allow" ? "rang" : "silenced";
      timers.push(setTimeout(questionTimeout.resolve, QUESTION_TIMEOUT_MS));
      return true;
    },
    expireQuestion() {
      applyFallback();
      questionTimeout.resolve();
    },
    finish() {
      session.expireQuestion();
      timers.forEach(clearTimeout);
    },
  };

  function stopRinging(): void {
    isRinging = false;
    questionTimeout.resolve();
  }

  if (isBypassed) applyFallback();
  return { session, stopRinging, getStatus: () => status ?? fallbackStatus };
}

function isScreened(state: DeviceState, number: string | null): boolean {
  if (!isGranted(state, "callScreening")) return false;
  // Android screens a contact's call only for an app that may read contacts.
  if (isGranted(state, "contacts") || number === null) return true;
  return findDeviceContacts(state, number).length === 0;
}

function getBypassReason(state: DeviceState, number: string | null): BypassReason | null {
  if (number !== null && isEmergencyNumber(number)) return "emergency";
  const elapsedMs = getDeviceEpochMs(state) - (state.lastEmergencyCallAt ?? -Infinity);
  if (elapsedMs >= 0 && elapsedMs < EMERGENCY_CALLBACK_WINDOW_MS) return "emergencyCallback";
  return hasActiveRule(state, "incoming") ? null : "noActiveRules";
}

/**
 * Android's call screening, with the native service behind it. That service joins a second delivery
 * of a call to the first, so each call starts one task.
 */
export function createIncomingCalls(device: Device, runTask: RunTask) {
  const ringingCalls = new Set<ReturnType<typeof createIncomingSession>>();

  async function screenCall(input: IncomingCallInput, subscriptionId: number | null) {
    const state = device.getState();
    const bypassReason = getBypassReason(state, input.number);
    const isSimKnown = state.canDetectRingingSim && isGranted(state, "phone");
    const call = createIncomingSession(device, bypassReason !== null);

    ringingCalls.add(call);
    const respondCount = await runTask(
      {
        direction: "incoming",
        number: input.number,
        subscriptionId: isSimKnown ? subscriptionId : null,
        verificationStatus: input.verificationStatus ?? "notVerified",
        bypassReason,
      },
      call.session,
    );
    ringingCalls.delete(call);
    return { status: call.getStatus(), responseCount: Math.max(1, respondCount) };
  }

  async function receiveCall(input: IncomingCallInput): Promise<IncomingCallResult> {
    const state = device.getState();
    const { subscriptionId = listEnabledSims(state)[0]?.subscriptionId ?? null } = input;
    if (!isScreened(state, input.number)) {
      return { direction: "incoming", status: "rang", subscriptionId, responseCount: 0 };
    }
    return { direction: "incoming", subscriptionId, ...(await screenCall(input, subscriptionId)) };
  }

  return { receiveCall, hangUp: () => ringingCalls.forEach((call) => call.stopRinging()) };
}
