import type { CallControl, CallRequest } from "@/lib/services/call-control";

import { waitForDelay } from "../delay";
import { type Device, getDeviceEpochMs } from "../device-state";
import { createIncomingCalls } from "./incoming";
import { createOutgoingCalls } from "./outgoing";
import type { CallSession, RunTask } from "./types";

interface ActiveRequest {
  session: CallSession;
  arrivedAt: number;
  respondCount: number;
}

/**
 * Android's Telecom and the native call services in one: it hands each call to `startTask`, and
 * `callControl` takes that task's commands. Deadlines run on `setTimeout`, not on the device clock.
 */
export function createFakeTelecom(
  device: Device,
  startTask: (request: CallRequest) => Promise<void>,
) {
  const activeRequests = new Map<string, ActiveRequest>();
  let requestCount = 0;

  function getActiveRequest(requestId: string): ActiveRequest {
    const activeRequest = activeRequests.get(requestId);
    if (!activeRequest) throw new Error(`requestId "${requestId}" is unknown or finished`);
    return activeRequest;
  }

  const runTask: RunTask = async (fields, session) => {
    const state = device.getState();
    const startedAt = getDeviceEpochMs(state);
    const requestId = `request-${startedAt}-${++requestCount}`;
    const activeRequest = { session, arrivedAt: Date.now(), respondCount: 0 };
    activeRequests.set(requestId, activeRequest);

    try {
      await waitForDelay(state.taskStartDelayMs);
      await startTask({ ...fields, requestId, startedAt });
    } finally {
      // Native code ends a task that crashed or never called finishCall.
      session.finish();
      activeRequests.delete(requestId);
    }
    return activeRequest.respondCount;
  };

  const callControl: CallControl = {
    respondToCall(requestId, response) {
      const activeRequest = getActiveRequest(requestId);
      activeRequest.respondCount += 1;
      const status = activeRequest.session.respond(response);
      return { status, elapsedMs: Date.now() - activeRequest.arrivedAt };
    },
    applyFallback: (requestId) => getActiveRequest(requestId).session.applyFallback(),
    holdForQuestion: (requestId, defaultResponse) =>
      getActiveRequest(requestId).session.holdForQuestion(defaultResponse),
    waitForDecisionTimeout: (requestId) => getActiveRequest(requestId).session.decisionTimeout,
    waitForQuestionTimeout: (requestId) => getActiveRequest(requestId).session.questionTimeout,
    finishCall: (requestId) => getActiveRequest(requestId).session.finish(),
    writeRuleMirror: async (ruleMirror) => device.setState({ ruleMirror }),
  };

  return {
    callControl,
    /** Leaves the open question unanswered, without waiting for its 10 seconds. */
    expireQuestion: () => activeRequests.forEach(({ session }) => session.expireQuestion()),
    ...createIncomingCalls(device, runTask),
    ...createOutgoingCalls(device, runTask),
  };
}
