import { countItems, describeItems } from "@/lib/imports/describe-import";
import { isRemovedWithPack, listPackIds, type PackItem } from "@/lib/imports/pack-membership";
import type { Rule } from "@/lib/rules/types";
import type { Lists } from "@/lib/storage/types";
import { capitalizeText } from "@/lib/text";

import type { PackSummary } from "./schema";

/** A pack counts as imported while a rule or a spam entry belongs to it. */
export function getImportedPackIds({ rules, spamEntries }: Lists): Set<string> {
  return new Set([...rules, ...spamEntries].flatMap(listPackIds));
}

export function listPackRules(rules: Rule[], packId: string): Rule[] {
  return rules.filter((rule) => listPackIds(rule).includes(packId));
}

/** A placeholder for an imported pack that the catalogue does not list, so that it can be removed. */
export function summarizeUnlistedPack(packId: string, rules: Rule[]): PackSummary {
  return {
    id: packId,
    title: capitalizeText(packId.replaceAll("-", " ")),
    description: "A pack that you imported earlier.",
    version: 0,
    ruleCount: listPackRules(rules, packId).length,
  };
}

/** For the user: what "Remove pack" deletes and what it keeps. */
export function describePackRemoval(lists: Lists, packId: string): string {
  const selectItems = (isSelected: (item: PackItem) => boolean) => ({
    rules: lists.rules.filter(isSelected),
    spamEntries: lists.spamEntries.filter(isSelected),
  });
  const removed = selectItems((item) => isRemovedWithPack(item, packId));
  const kept = selectItems(
    (item) => listPackIds(item).includes(packId) && !isRemovedWithPack(item, packId),
  );
  const sentences = [
    countItems(removed) > 0 && `This deletes ${describeItems(removed)}, with any changes you made.`,
    countItems(kept) > 0 && `It keeps ${describeItems(kept)} that you added or another pack uses.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
