import type { CallEvent, NumberActivity } from "@/lib/history/types";
import type { License } from "@/lib/license/types";
import type { Rule } from "@/lib/rules/types";
import type { Settings, SettingsUpdate } from "@/lib/settings/types";

export type LoadStatus = "loading" | "ready" | "error";

export interface Configuration {
  settings: Settings;
  license: License;
  /** Both directions, each in priority order. */
  rules: Rule[];
}

/** The stored data behind one serialized write queue. */
export interface Database {
  /** Cached after the first read. Rejects when the rules can be neither read nor restored. */
  loadConfiguration(): Promise<Configuration>;
  /** The normalized pattern of the most specific spam entry that matches `number`. */
  findSpamPattern(number: string): Promise<string | null>;
  getNumberActivity(number: string): Promise<NumberActivity>;
  /** Appends the event, updates the number's activity and counts the hit, in one transaction. */
  recordCall(event: CallEvent, hitSpamPattern: string | null): Promise<void>;
  updateSettings(update: SettingsUpdate): Promise<void>;
  /** Repairs the rule mirror, and purges expired history if a day has passed since the last purge. */
  runMaintenance(): Promise<void>;
  /** Replaceable data, such as the pack catalogue. Resolves with null when absent or corrupt. */
  readCachedValue(name: string): Promise<unknown>;
  writeCachedValue(name: string, value: unknown): Promise<void>;
}
