import { formatCount } from "@/lib/text";

interface ItemLists {
  rules: readonly unknown[];
  spamEntries: readonly unknown[];
}

export function countItems({ rules, spamEntries }: ItemLists): number {
  return rules.length + spamEntries.length;
}

/** "2 rules and 17 numbers", without a part that is empty. */
export function describeItems({ rules, spamEntries }: ItemLists): string {
  const parts = [
    rules.length > 0 && formatCount(rules.length, "rule"),
    spamEntries.length > 0 && formatCount(spamEntries.length, "number"),
  ];
  return parts.filter(Boolean).join(" and ");
}
