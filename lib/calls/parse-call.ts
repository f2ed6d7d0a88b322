import { isHiddenCallerId } from "@/lib/phone/caller-id";
import { splitCallerIdPrefix } from "@/lib/phone/hide-prefix";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import type { RegionCode } from "@/lib/phone/region";
import { restoreTypedPrefix } from "@/lib/phone/typed-prefix";
import type { Call } from "@/lib/rules/engine/call-context";
import type { CallRequest } from "@/lib/services/call-control";
import { truncateText } from "@/lib/text";

export type CallDetails = Omit<CallRequest, "requestId" | "bypassReason">;

/** A caller ID is text from the network, and is stored with the call. */
const MAX_CALLER_ID_LENGTH = 64;

export function limitCallerId(callerId: string | null): string | null {
  if (callerId === null || isHiddenCallerId(callerId)) return null;
  return truncateText(callerId, MAX_CALLER_ID_LENGTH);
}

export function parseCall(details: CallDetails, homeRegion: RegionCode): Call {
  const { direction, subscriptionId, startedAt, verificationStatus } = details;
  const isOutgoing = direction === "outgoing";
  const dialString = isOutgoing ? restoreTypedPrefix(details.number ?? "", homeRegion) : "";
  const callerId = limitCallerId(
    isOutgoing ? splitCallerIdPrefix(dialString, homeRegion).number : details.number,
  );
  const number = callerId === null ? null : normalizePhoneNumber(callerId, homeRegion);
  return {
    direction,
    number,
    dialString,
    subscriptionId,
    startedAt,
    verificationStatus,
    homeRegion,
  };
}
