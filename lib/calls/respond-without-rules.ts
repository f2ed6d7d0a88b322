import { addHidePrefix } from "@/lib/phone/hide-prefix";
import type { BypassReason, CallRequest } from "@/lib/services/call-control";
import type { CallServices } from "@/lib/services/types";

import { type CallResult, createFailedResult, createUnchangedResult } from "./call-result";
import { findExemption, findNumberExemption } from "./exemptions";
import { findConfiguration } from "./find-configuration";
import { parseCall } from "./parse-call";

/** Describes a call that native code has already let through. */
async function createBypassedResult(
  request: CallRequest,
  reason: BypassReason,
  services: CallServices,
): Promise<CallResult> {
  const result = createUnchangedResult(reason === "noActiveRules" ? [] : [reason]);
  const configuration = await findConfiguration(services.database);
  if (!configuration) return result;

  const { homeRegion, hidePrefix } = configuration.settings;
  const call = parseCall(request, homeRegion);
  if (reason === "placedHidden") {
    const dialedNumber = addHidePrefix(call.dialString, hidePrefix, homeRegion);
    return { ...result, decision: { ...result.decision, outcome: "modified" }, dialedNumber };
  }
  const exemption = reason === "noActiveRules" ? findExemption(call, configuration) : null;
  return exemption ? createUnchangedResult([exemption]) : result;
}

/** Handles a call that needs no evaluation. Returns null for any other call. */
export function respondWithoutRules(
  request: CallRequest,
  services: CallServices,
): Promise<CallResult> | CallResult | null {
  if (request.bypassReason) return createBypassedResult(request, request.bypassReason, services);

  const exemption = findNumberExemption(request);
  if (!exemption) return null;
  const { status } = services.callControl.respondToCall(request.requestId, {
    action: request.direction === "incoming" ? "allow" : "proceed",
  });
  return status === "notPlaced"
    ? createFailedResult(request.direction, null, null)
    : createUnchangedResult([exemption]);
}
