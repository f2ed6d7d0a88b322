import { handleCall } from "@/lib/calls/handle-call";
import type { CallRequest } from "@/lib/services/call-control";
import { NativeCallControl } from "@/modules/call-control";

import { callServices } from "./call-services";

const activeRequestIds = new Set<string>();

/** `finishCall` applies the fallback if the call has had no response. */
function abortCall(requestId: string): void {
  if (activeRequestIds.delete(requestId)) NativeCallControl.finishCall(requestId);
}

// Metro reports an exception in a module's top-level code to this handler instead of throwing it.
// React Native's handler then ends the process, so each call gets its fallback first.
const defaultErrorHandler = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  if (isFatal) activeRequestIds.forEach(abortCall);
  defaultErrorHandler(error, isFatal);
});

/** The headless task. Metro's inlineRequires loads `handleCall` and its services in the `try`. */
export async function runCallTask(request: CallRequest): Promise<void> {
  activeRequestIds.add(request.requestId);
  try {
    await handleCall(request, callServices);
    activeRequestIds.delete(request.requestId);
  } catch (error) {
    abortCall(request.requestId);
    console.error(`The call task failed for requestId ${request.requestId}`, error);
  }
}
