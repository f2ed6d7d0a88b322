import * as z from "zod";

import { MAX_RULE_NAME_LENGTH } from "@/constants/limits";
import type { RuleDefinition } from "@/lib/rules/types";
import { isRecord } from "@/lib/storage/format";
import { truncateText } from "@/lib/text";

export const packIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

const PHONE_SPECIFIC_TYPES = new Set([
  "contactIs",
  "inGroup",
  "calendarBusy",
  "simIs",
  "chooseSim",
]);

/** Whether `rule` names contacts, groups, calendars or SIMs, whose ids differ between phones. */
export function hasPhoneSpecificIds({ conditions, actions }: RuleDefinition): boolean {
  return [...conditions, ...actions].some(({ type }) => PHONE_SPECIFIC_TYPES.has(type));
}

/** Null for an invalid `value`. `safeParse` would first collect every issue, of which there can be millions. */
export function parseOrNull<Output>(schema: z.ZodType<Output>, value: unknown): Output | null {
  return z.validate(schema, value) ? schema.parse(value) : null;
}

function getItemLabel(item: unknown, index: number): string {
  const label = isRecord(item) ? (item.name ?? item.normalized ?? item.pattern) : item;
  const hasLabel = typeof label === "string" && label.trim() !== "";
  return hasLabel ? truncateText(label, MAX_RULE_NAME_LENGTH) : `Item ${index + 1}`;
}

/** Parses each item on its own, so that an invalid one (null from `parseItem`) affects no other. */
export function parseItems<Item>(items: unknown[], parseItem: (item: unknown) => Item | null) {
  const validItems: Item[] = [];
  const invalidLabels: string[] = [];
  items.forEach((item, index) => {
    const parsedItem = parseItem(item);
    if (parsedItem === null) invalidLabels.push(getItemLabel(item, index));
    else validItems.push(parsedItem);
  });
  return { validItems, invalidLabels };
}
