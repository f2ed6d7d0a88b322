import { foldToAscii } from "@/lib/phone/characters";

/** What Android and carriers deliver in place of a withheld number, in lower case. */
const HIDDEN_CALLER_IDS = new Set([
  "",
  "-1",
  "-2",
  "-3",
  "anonymous",
  "anonymous@anonymous.invalid",
  "hidden",
  "no caller id",
  "private",
  "private number",
  "restricted",
  "unavailable",
  "unknown",
  "unknown number",
  "withheld",
]);

export function isHiddenCallerId(callerId: string | null): boolean {
  return callerId === null || HIDDEN_CALLER_IDS.has(foldToAscii(callerId).toLowerCase());
}
