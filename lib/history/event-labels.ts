import { formatPhoneNumber } from "@/lib/phone/format";
import type { CallDirection } from "@/lib/services/call-control";

import type { CallEvent } from "./types";

export const HIDDEN_CALLER_LABEL = "Hidden";

export const DIRECTION_LABELS: Record<CallDirection, string> = {
  incoming: "Incoming",
  outgoing: "Outgoing",
};

export function formatEventNumber({ number }: CallEvent): string {
  return number === null ? HIDDEN_CALLER_LABEL : formatPhoneNumber(number);
}
