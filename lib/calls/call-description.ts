import { formatPhoneNumber } from "@/lib/phone/format";
import type { CallDirection } from "@/lib/services/call-control";

/** "Call to Client A", "Call from +31 6 1234 5678". */
export function describeCall(call: {
  direction: CallDirection;
  number: string | null;
  contactName: string | null;
}): string {
  const party =
    call.contactName ?? (call.number === null ? "a hidden number" : formatPhoneNumber(call.number));
  return `Call ${call.direction === "incoming" ? "from" : "to"} ${party}`;
}
