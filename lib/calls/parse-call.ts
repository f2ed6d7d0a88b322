import { isHiddenCallerId } from "@/lib/phone/caller-id";
import { splitCallerIdPrefix } from "@/lib/phone/hide-prefix";
import { parseNumber } from "@/lib/phone/library";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import { getCallingCode, type RegionCode } from "@/lib/phone/region";
import type { Call } from "@/lib/rules/engine/call-context";
import type { CallRequest } from "@/lib/services/call-control";
import { truncateText } from "@/lib/text";

export type CallDetails = Omit<CallRequest, "requestId" | "bypassReason">;

/** A caller ID is text from the network, and is stored with the call. */
const MAX_CALLER_ID_LENGTH = 64;

/**
 * Android may remove the symbols of a typed prefix, so that "#31#0612345678" arrives as
 * "310612345678". It delivers ordinary numbers with a "+", which this never matches.
 */
export function mayHaveLostPrefixSymbols(dialString: string): boolean {
  return /^(31|67)\d+$/.test(dialString);
}

/** Redirecting the bare digits would dial another number, and show the one that the user hid. */
function restoreTypedPrefix(delivered: string, homeRegion: RegionCode): string {
  if (!mayHaveLostPrefixSymbols(delivered)) return delivered;

  const digits = delivered.slice(2);
  const number = normalizePhoneNumber(digits, homeRegion);
  if (!parseNumber(number)?.isValid()) return delivered;

  const whole = parseNumber(delivered, homeRegion);
  const isNationalNumber = whole?.isValid() && whole.nationalNumber === delivered;
  if (isNationalNumber) return delivered;

  if (delivered.startsWith("31")) return `#31#${number}`;
  return getCallingCode(homeRegion) === "1" ? `*67${digits}` : delivered;
}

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
