import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

import { MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import type { CallEvent } from "@/lib/history/types";
import type { Rule } from "@/lib/rules/types";
import type { SpamEntry } from "@/lib/spam/types";

import type { DeviceContact, DeviceState } from "./fakes/device-state";
import type { FakePhone } from "./fakes/phone";
import { generateEvent } from "./data/full-data-events";
import { generateRules } from "./data/full-data-rules";
import { createRandom, type Random } from "./data/random";
import { completeOnboarding } from "./seed-data";

export const FULL_DATA_SIZES = {
  spamEntryCount: MAX_SPAM_ENTRY_COUNT,
  ruleCount: 200,
  contactCount: 5_000,
  eventCount: 20_000,
};

const GROUP_COUNT = 20;
/** Inside the default retention of 90 days. */
const HISTORY_SPAN_MS = hoursToMilliseconds(80 * 24);
const CONTACT_KINDS = ["Client", "Supplier", "Office", "Colleague", "Neighbour", "Garage"];
const SPAM_NOTES = [null, "Robocall", "Survey", "Fake bank call", "Telemarketing"];

export interface FullData {
  contacts: DeviceContact[];
  groups: DeviceState["groups"];
  spamEntries: SpamEntry[];
  rules: Rule[];
  /** Oldest first. */
  events: CallEvent[];
}

function generateContact(index: number, random: Random): DeviceContact {
  return {
    id: `contact-${index}`,
    name: `${random.pickItem(CONTACT_KINDS)} ${index + 1}`,
    numbers: [`+316${10_000_000 + index}`],
    groupIds: [`group-${index % GROUP_COUNT}`],
  };
}

function generateSpamEntry(index: number, random: Random, createdAt: string): SpamEntry {
  const isRange = index % 5 === 0;
  const normalized = isRange ? `+3316${10_000 + index}*` : `+3120${5_000_000 + index}`;
  const hits = random.pickInteger(10);
  return {
    id: `spam-${index}`,
    pattern: normalized,
    normalized,
    isRange,
    note: random.pickItem(SPAM_NOTES),
    hits,
    lastHitAt: hits > 0 ? createdAt : null,
    createdAt,
    sourcePackId: null,
  };
}

/** Data at the sizes that the app must handle. The same arguments give the same data. */
export function generateFullData(
  seed: number,
  sizes: Partial<typeof FULL_DATA_SIZES> = {},
  nowMs = Date.now(),
): FullData {
  const { spamEntryCount, ruleCount, contactCount, eventCount } = { ...FULL_DATA_SIZES, ...sizes };
  const random = createRandom(seed);
  const startMs = nowMs - HISTORY_SPAN_MS;
  const createdAt = new Date(startMs).toISOString();

  const groups = Array.from({ length: GROUP_COUNT }, (_, index) => ({
    id: `group-${index}`,
    name: `Group ${index + 1}`,
  }));
  const contacts = Array.from({ length: contactCount }, (_, index) =>
    generateContact(index, random),
  );
  const spamEntries = Array.from({ length: spamEntryCount }, (_, index) =>
    generateSpamEntry(index, random, createdAt),
  );
  const rules = generateRules(ruleCount, groups, random, createdAt);
  const events = Array.from({ length: eventCount }, (_, index) => {
    const epochMs = startMs + ((index + 1) * HISTORY_SPAN_MS) / eventCount;
    return generateEvent(`event-${index}`, epochMs, { contacts, rules }, random);
  });
  return { contacts, groups, spamEntries, rules, events };
}

/** Replaces the address book, the rules and the spam list, and appends the events. */
export async function loadFullData(phone: FakePhone, data: FullData): Promise<void> {
  const { contacts, groups, rules, spamEntries, events } = data;
  const { database } = phone.services;
  phone.device.setState({ contacts, groups });
  await completeOnboarding(phone.services);
  await database.updateLists(() => ({ rules, spamEntries }));
  await database.appendEvents(events);
}
