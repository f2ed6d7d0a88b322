import { formatPhoneNumber } from "@/lib/phone/format";

import type { CallEvent } from "./types";

export const HIDDEN_CALLER_LABEL = "Hidden";

export function formatEventNumber({ number }: CallEvent): string {
  return number === null ? HIDDEN_CALLER_LABEL : formatPhoneNumber(number);
}
