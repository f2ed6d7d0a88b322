import * as z from "zod";

import {
  MAX_BACKUP_FILE_BYTES,
  MAX_NOTE_LENGTH,
  MAX_PATTERN_INPUT_LENGTH,
  MAX_RULE_COUNT,
  MAX_SPAM_ENTRY_COUNT,
} from "@/constants/limits";
import {
  hasPhoneSpecificIds,
  packIdSchema,
  parseItems,
  parseOrNull,
} from "@/lib/imports/parse-items";
import type { ImportedRule, ImportedSpamEntry, ParsedImport } from "@/lib/imports/types";
import { parseNormalizedPattern } from "@/lib/phone/pattern";
import { normalizedRuleSchema } from "@/lib/rules/schema";
import type { PickedFile } from "@/lib/services/system";
import { isRecord } from "@/lib/storage/format";
import { formatCount } from "@/lib/text";
import { UserError } from "@/lib/user-error";

import { EXPORT_FORMAT, EXPORT_VERSION, FILE_LIMIT_LABEL } from "./format";

const WRONG_FILE_MESSAGE =
  "This file isn’t a Ringrule export. For a list of numbers, use Import on the Spam list.";
const DAMAGED_FILE_MESSAGE = "This export is incomplete or damaged. Export it again.";

const dateSchema = z.iso.datetime({ offset: true });
const packFields = {
  sourcePackId: packIdSchema.nullable().default(null),
  dependentPackIds: z.array(packIdSchema).max(MAX_RULE_COUNT).optional(),
};

const ruleStateSchema = z.object({ enabled: z.boolean().default(false), ...packFields });

const spamEntrySchema = z.object({
  pattern: z.string().max(MAX_PATTERN_INPUT_LENGTH).optional(),
  normalized: z.string(),
  note: z.string().max(MAX_NOTE_LENGTH).nullable().default(null),
  // Statistics do not affect blocking, so an unreadable one is reset and its number is kept.
  hits: z.int().nonnegative().catch(0),
  lastHitAt: dateSchema.nullable().catch(null),
  createdAt: dateSchema.optional().catch(undefined),
  ...packFields,
});

function parseRule(item: unknown): ImportedRule | null {
  const definition = parseOrNull(normalizedRuleSchema, item);
  const state = parseOrNull(ruleStateSchema, item);
  if (!definition || !state) return null;
  const needsReview = hasPhoneSpecificIds(definition);
  return { ...state, definition, needsReview, enabled: state.enabled && !needsReview };
}

function parseSpamEntry(item: unknown, importedAt: string): ImportedSpamEntry | null {
  const entry = parseOrNull(spamEntrySchema, item);
  const result = entry && parseNormalizedPattern(entry.normalized);
  if (!entry || !result?.isValid) return null;
  const { pattern = entry.normalized, createdAt = importedAt } = entry;
  return { ...entry, pattern, createdAt, isRange: result.isRange };
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === "") throw new UserError("This file is empty.");
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isExport = json.includes(EXPORT_FORMAT) || json.includes('"exportedAt"');
    throw new UserError(isExport ? DAMAGED_FILE_MESSAGE : WRONG_FILE_MESSAGE, { cause });
  }
}

function checkItemCount(count: number, maxCount: number, noun: string): void {
  if (count <= maxCount) return;
  const limit = formatCount(maxCount, noun);
  throw new UserError(`This file has ${formatCount(count, noun)}. Ringrule holds up to ${limit}.`);
}

function parseLists(text: string): { rules: unknown[]; spamEntries: unknown[] } {
  const file = parseJson(text);
  if (!isRecord(file) || file.format !== EXPORT_FORMAT) throw new UserError(WRONG_FILE_MESSAGE);

  const { version, rules, spamEntries } = file;
  if (typeof version === "number" && version > EXPORT_VERSION) {
    throw new UserError("This export is from a newer version of Ringrule. Update the app first.");
  }
  if (version !== EXPORT_VERSION || !Array.isArray(rules) || !Array.isArray(spamEntries)) {
    throw new UserError(DAMAGED_FILE_MESSAGE);
  }
  checkItemCount(rules.length, MAX_RULE_COUNT, "rule");
  checkItemCount(spamEntries.length, MAX_SPAM_ENTRY_COUNT, "spam number");
  return { rules, spamEntries };
}

/** Throws a `UserError` that names the cause when `text` as a whole is not a usable export. */
export function parseExportFile(text: string, importedAt: string): ParsedImport {
  const lists = parseLists(text);
  const rules = parseItems(lists.rules, parseRule);
  const entries = parseItems(lists.spamEntries, (item) => parseSpamEntry(item, importedAt));
  return {
    batch: { rules: rules.validItems, spamEntries: entries.validItems, keepsRepeatedRules: true },
    invalidLabels: { rules: rules.invalidLabels, spamEntries: entries.invalidLabels },
  };
}

export async function readExportFile(file: PickedFile, importedAt: string): Promise<ParsedImport> {
  if (file.sizeBytes > MAX_BACKUP_FILE_BYTES) {
    throw new UserError(`This file is over ${FILE_LIMIT_LABEL}, too large for a Ringrule export.`);
  }
  const text = await file.readText().catch((cause: unknown) => {
    throw new UserError("Couldn’t read this file. Save it on this phone and try again.", { cause });
  });
  return parseExportFile(text, importedAt);
}
