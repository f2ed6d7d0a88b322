import type { CallNote } from "@/lib/history/types";
import { addHidePrefix, splitCallerIdPrefix } from "@/lib/phone/hide-prefix";
import type { CallContext } from "@/lib/rules/engine/call-context";
import { type Decision, UNCHANGED_DECISION } from "@/lib/rules/engine/decision";
import { evaluateRules } from "@/lib/rules/engine/evaluate-rules";
import type { CallResponse, IncomingResponse } from "@/lib/services/call-control";
import type { Configuration } from "@/lib/storage/types";

import { findExemption } from "./exemptions";

export interface DecidedCall {
  context: CallContext;
  configuration: Configuration;
  decision: Decision;
  /** Why the rules did not run; null when they did. */
  exemption: CallNote | null;
}

export async function decideCall(
  context: CallContext,
  configuration: Configuration,
): Promise<DecidedCall> {
  const exemption = findExemption(context.call, configuration);
  const decision = exemption
    ? UNCHANGED_DECISION
    : await evaluateRules(configuration.rules, context);
  return { context, configuration, decision, exemption };
}

const INCOMING_ACTIONS: Record<Decision["outcome"], IncomingResponse["action"]> = {
  allowed: "allow",
  modified: "allow",
  silenced: "silence",
  rejected: "reject",
  blocked: "block",
};

export function buildResponse({ context, configuration, decision }: DecidedCall): CallResponse {
  const { direction, dialString, homeRegion } = context.call;
  if (direction === "incoming") return { action: INCOMING_ACTIONS[decision.outcome] };
  if (decision.outcome === "allowed") {
    const hasTypedPrefix = splitCallerIdPrefix(dialString, homeRegion).prefix !== null;
    return hasTypedPrefix ? { action: "proceed", dialString } : { action: "proceed" };
  }
  if (decision.outcome !== "modified") return { action: "cancel" };

  return {
    action: "redirect",
    dialString: decision.shouldHideNumber
      ? addHidePrefix(dialString, configuration.settings.hidePrefix, homeRegion)
      : dialString,
    subscriptionId: decision.subscriptionId,
  };
}
