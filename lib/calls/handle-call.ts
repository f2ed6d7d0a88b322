import type { CallRequest } from "@/lib/services/call-control";
import type { CallServices } from "@/lib/services/types";

import { notifyMissingPermissions, notifyStoppedCall } from "./call-notifications";
import { type CallResult, createFailedResult } from "./call-result";
import { createCallEvent } from "./create-call-event";
import { respondToRequest } from "./respond-to-request";
import { respondWithoutRules } from "./respond-without-rules";
import { resolveBeforeReadTimeout } from "./timeouts";

/** An exception is handled as a timeout: an incoming call rings, an outgoing one is not sent. */
async function respondOrFallBack(request: CallRequest, services: CallServices) {
  try {
    return await (respondWithoutRules(request, services) ?? respondToRequest(request, services));
  } catch {
    services.callControl.applyFallback(request.requestId);
    return createFailedResult(request.direction, null, null);
  }
}

/** The steps are independent: a full disk does not stop a notification, nor the reverse. */
async function logCall(request: CallRequest, result: CallResult, services: CallServices) {
  const { database } = services;
  const event = await createCallEvent(request, result, services);
  await Promise.allSettled([
    database.recordCall(event, result.decision.hitSpamPattern),
    database.runMaintenance(),
    resolveBeforeReadTimeout(notifyStoppedCall(event, services)),
    resolveBeforeReadTimeout(notifyMissingPermissions(services)),
  ]);
}

/** The headless task: decides one call, responds, and then logs it. */
export async function handleCall(request: CallRequest, services: CallServices): Promise<void> {
  try {
    await logCall(request, await respondOrFallBack(request, services), services);
  } finally {
    services.callControl.finishCall(request.requestId);
  }
}
