import type { CallEvent, NumberActivity } from "@/lib/history/types";
import type { License } from "@/lib/license/types";
import type { Rule } from "@/lib/rules/types";
import type { Settings, SettingsUpdate } from "@/lib/settings/types";
import type { SpamEntry } from "@/lib/spam/types";

export type LoadStatus = "loading" | "ready" | "error";

export interface Configuration {
  settings: Settings;
  license: License;
  /** Both directions, each in priority order. */
  rules: Rule[];
}

export interface Lists {
  rules: Rule[];
  spamEntries: SpamEntry[];
}

export type Validator = (value: unknown) => boolean;

/** Full validation, which the screens pass in so that the call path loads no schema library. */
export type DocumentValidators = Record<keyof Configuration | "spamEntries", Validator>;

export interface HistoryPage {
  /** Most recently logged first. */
  events: CallEvent[];
  /** Null on the last page. */
  nextCursor: number | null;
}

export const NOTICE_IDS = [
  "storageRestored",
  "valueRestored",
  "valueUnreadable",
  "historyEvicted",
  "callNotLogged",
] as const;
export type NoticeId = (typeof NOTICE_IDS)[number];

export interface StorageNoticesState {
  notices: { id: NoticeId; message: string }[];
  dismissNotice(id: NoticeId): Promise<void>;
}

/** Published after the commit, whether a screen or the call task made the change. */
export type DatabaseEvent =
  | { type: "configurationChanged"; configuration: Configuration }
  | { type: "spamEntriesChanged"; entries: SpamEntry[] }
  | { type: "eventsAdded"; events: CallEvent[] }
  | { type: "eventsRemoved"; ids: string[] }
  | { type: "historyCleared" }
  | { type: "noticesChanged"; ids: NoticeId[] };

/**
 * The stored data behind one serialized write queue. The first three reads bypass the queue.
 * An `update` callback receives the latest value, may throw to cancel, and may run more than once.
 */
export interface Database {
  /** Cached after the first read. Rejects when the rules can be neither read nor restored. */
  loadConfiguration(): Promise<Configuration>;
  /** The normalized pattern of the most specific spam entry that matches `number`. */
  findSpamPattern(number: string): Promise<string | null>;
  /** Includes calls whose `recordCall` is still queued. */
  getNumberActivity(number: string): Promise<NumberActivity>;
  /**
   * Appends the event, updates the number's activity and counts the hit, in one transaction.
   * A failure also leaves a notice for the user.
   */
  recordCall(event: CallEvent, hitSpamPattern: string | null): Promise<void>;
  updateSettings(update: SettingsUpdate): Promise<void>;
  /**
   * Repairs the rule mirror, and purges expired history if a day has passed since the last purge.
   * Never rejects: a step that fails is repeated by the next run.
   */
  runMaintenance(): Promise<void>;
  /** Replaceable data, such as the pack catalogue. Resolves with null when absent or corrupt. */
  readCachedValue(name: string): Promise<unknown>;
  writeCachedValue(name: string, value: unknown): Promise<void>;

  /** `runMaintenance`, with a purge regardless of when the last one ran. */
  runStartupMaintenance(): Promise<void>;
  /** Restores a value that fails validation from its file copy, or rejects with `CorruptDataError`. */
  loadValidatedConfiguration(validators: DocumentValidators): Promise<Configuration>;
  /** Newest first. Handles a value that fails validation like `loadValidatedConfiguration`. */
  loadSpamEntries(isValid: Validator): Promise<SpamEntry[]>;
  /** Moves what cannot be read or restored to recovery keys, and continues with the remainder. */
  quarantineCorruptData(validators: DocumentValidators): Promise<void>;
  updateLicense(license: License): Promise<void>;
  updateRules(update: (rules: Rule[]) => Rule[]): Promise<void>;
  /** Changes the rules and the spam list in one transaction. An unchanged list is not written. */
  updateLists(update: (lists: Lists) => Lists): Promise<void>;
  /** Starts at the latest event when `cursor` is null. Omits events that fail validation. */
  readHistoryPage(cursor: number | null, size: number, isValid: Validator): Promise<HistoryPage>;
  /** Logs `events`, oldest first, in one transaction. Counts no spam hits. */
  appendEvents(events: CallEvent[]): Promise<void>;
  clearHistory(): Promise<void>;
  listNotices(): Promise<NoticeId[]>;
  dismissNotice(id: NoticeId): Promise<void>;
  subscribe(listener: (event: DatabaseEvent) => void): () => void;
}
