import { format } from "date-fns/format";

import { MAX_BACKUP_FILE_BYTES } from "@/constants/limits";
import type { Rule } from "@/lib/rules/types";
import type { Services } from "@/lib/services/types";
import type { SpamEntry } from "@/lib/spam/types";
import type { Lists } from "@/lib/storage/types";
import { DOCUMENT_VALIDATORS } from "@/lib/storage/validators";
import { UserError } from "@/lib/user-error";

import { EXPORT_FORMAT, EXPORT_VERSION, FILE_LIMIT_LABEL } from "./format";

/** A typed pattern can hold thousands of separators, which would fill the file. */
const MAX_TYPED_PATTERN_LENGTH = 100;

function serializeRule(rule: Rule) {
  const { name, direction, enabled, matchMode, stopAfterMatch } = rule;
  const { sourcePackId, dependentPackIds } = rule;
  return {
    name,
    direction,
    enabled,
    matchMode,
    stopAfterMatch,
    conditions: rule.conditions.map(({ id, ...condition }) => condition),
    actions: rule.actions.map(({ id, ...action }) => action),
    sourcePackId,
    dependentPackIds,
  };
}

function serializeSpamEntry({ id, isRange, ...entry }: SpamEntry) {
  const isTooLong = entry.pattern.length > MAX_TYPED_PATTERN_LENGTH;
  return isTooLong ? { ...entry, pattern: entry.normalized } : entry;
}

/** Throws a `UserError` instead of returning a file that is too large to import. */
export function serializeExportFile({ rules, spamEntries }: Lists, epochMs: number): string {
  const file = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(epochMs).toISOString(),
    rules: rules.map(serializeRule),
    spamEntries: spamEntries.map(serializeSpamEntry),
  };
  const text = `${JSON.stringify(file, null, 2)}\n`;
  if (new TextEncoder().encode(text).length <= MAX_BACKUP_FILE_BYTES) return text;
  throw new UserError(
    `The export would be over ${FILE_LIMIT_LABEL}. Use groups in place of long lists of contacts.`,
  );
}

export async function shareExportFile({ database, documents, clock }: Services): Promise<void> {
  const { rules } = await database.loadConfiguration();
  const spamEntries = await database.loadSpamEntries(DOCUMENT_VALIDATORS.spamEntries);
  if (rules.length === 0 && spamEntries.length === 0) {
    throw new UserError("Nothing to export yet. Add a rule or a spam number first.");
  }
  const epochMs = clock.getEpochMs();
  const fileName = `ringrule-${format(epochMs, "yyyy-MM-dd")}.json`;
  await documents.shareJsonFile(fileName, serializeExportFile({ rules, spamEntries }, epochMs));
}
