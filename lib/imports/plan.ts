import { MAX_RULE_COUNT, MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import { getRuleFingerprint } from "@/lib/rules/fingerprint";
import type { Lists } from "@/lib/storage/types";
import { formatCount } from "@/lib/text";

import type { ImportBatch, ImportPlan } from "./types";

function splitDuplicates<Item>(
  items: Item[],
  storedKeys: string[],
  getKey: (item: Item) => string,
  keepsRepeatedItems = false,
) {
  const seenKeys = new Set(storedKeys);
  const additions: Item[] = [];
  const duplicates: Item[] = [];
  for (const item of items) {
    const key = getKey(item);
    (seenKeys.has(key) ? duplicates : additions).push(item);
    if (!keepsRepeatedItems) seenKeys.add(key);
  }
  return { additions, duplicates };
}

function findLimitMessage(lists: Lists, { rules, spamEntries }: ImportBatch): string | null {
  const excessRuleCount = lists.rules.length + rules.length - MAX_RULE_COUNT;
  if (rules.length > 0 && excessRuleCount > 0) {
    const excess = formatCount(excessRuleCount, "rule");
    return `You can have up to ${MAX_RULE_COUNT} rules. This import is ${excess} over the limit.`;
  }
  const excessEntryCount = lists.spamEntries.length + spamEntries.length - MAX_SPAM_ENTRY_COUNT;
  if (spamEntries.length > 0 && excessEntryCount > 0) {
    const limit = formatCount(MAX_SPAM_ENTRY_COUNT, "entry", "entries");
    const excess = formatCount(excessEntryCount, "entry", "entries");
    return `Your spam list holds up to ${limit}. This import is ${excess} over the limit.`;
  }
  return null;
}

export function planImport(lists: Lists, batch: ImportBatch): ImportPlan {
  const rules = splitDuplicates(
    batch.rules,
    lists.rules.map(getRuleFingerprint),
    (rule) => getRuleFingerprint(rule.definition),
    batch.keepsRepeatedRules,
  );
  const getPattern = (entry: { normalized: string }) => entry.normalized;
  const entries = splitDuplicates(batch.spamEntries, lists.spamEntries.map(getPattern), getPattern);

  const additions = { rules: rules.additions, spamEntries: entries.additions };
  return {
    additions,
    duplicates: { rules: rules.duplicates, spamEntries: entries.duplicates },
    limitMessage: findLimitMessage(lists, additions),
  };
}
