import { yieldToEventLoop } from "@/lib/event-loop";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import { listCandidatePatterns } from "@/lib/phone/pattern";
import type { RegionCode } from "@/lib/phone/region";
import type { Contact } from "@/lib/services/device";
import { formatCount } from "@/lib/text";

const CHUNK_CONTACT_COUNT = 200;
const MAX_NAMED_CONTACT_COUNT = 3;

export interface NormalizedContact {
  name: string;
  normalizedNumbers: string[];
}

/** Works in chunks, because parsing a large address book takes seconds on a phone. */
export async function normalizeContacts(
  contacts: readonly Contact[],
  homeRegion: RegionCode,
): Promise<NormalizedContact[]> {
  const normalizedContacts: NormalizedContact[] = [];
  for (const { name, numbers } of contacts) {
    const normalizedNumbers = numbers.map((number) => normalizePhoneNumber(number, homeRegion));
    normalizedContacts.push({ name, normalizedNumbers });
    if (normalizedContacts.length % CHUNK_CONTACT_COUNT === 0) await yieldToEventLoop();
  }
  return normalizedContacts;
}

/** The names of the contacts that have a number matching one of the normalized `patterns`. */
export function listCoveredContactNames(
  contacts: readonly NormalizedContact[],
  patterns: readonly string[],
): string[] {
  if (patterns.length === 0) return [];
  const patternSet = new Set(patterns);
  const isCovered = (number: string) =>
    listCandidatePatterns(number).some((candidate) => patternSet.has(candidate));
  return contacts
    .filter(({ normalizedNumbers }) => normalizedNumbers.some(isCovered))
    .map(({ name }) => name);
}

/** "Covers 5 saved contacts: Client A, Dentist, Mum and 2 more." */
export function describeCoveredContacts(names: readonly string[]): string {
  const subject =
    names.length === 1 ? "a saved contact" : formatCount(names.length, "saved contact");
  const unnamedCount = names.length - MAX_NAMED_CONTACT_COUNT;
  const remainder = unnamedCount > 0 ? ` and ${formatCount(unnamedCount, "other")}` : "";
  return `Covers ${subject}: ${names.slice(0, MAX_NAMED_CONTACT_COUNT).join(", ")}${remainder}.`;
}
