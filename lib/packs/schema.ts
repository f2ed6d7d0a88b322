import * as z from "zod";

import { MAX_RULE_COUNT, MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import { packIdSchema } from "@/lib/imports/parse-items";

export const MAX_PACK_COUNT = 500;
export const MAX_RESPONSE_LENGTH = 1_000_000;

const packFields = {
  id: packIdSchema,
  title: z.string().trim().min(1).max(80),
  description: z.string().trim().max(500),
  version: z.int().nonnegative(),
};

export const packSummarySchema = z.object({ ...packFields, ruleCount: z.int().nonnegative() });

/** Rules and numbers are validated one by one, so that an invalid one does not void its pack. */
export const packSchema = z.object({
  ...packFields,
  rules: z.array(z.unknown()).max(MAX_RULE_COUNT),
  spam: z.array(z.unknown()).max(MAX_SPAM_ENTRY_COUNT),
});

export type PackSummary = z.output<typeof packSummarySchema>;
export type Pack = z.output<typeof packSchema>;
