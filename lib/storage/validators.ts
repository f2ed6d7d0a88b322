import * as z from "zod";

import { CALL_NOTES, CALL_OUTCOMES, type CallEvent } from "@/lib/history/types";
import type { License } from "@/lib/license/types";
import { HIDE_PREFIXES } from "@/lib/phone/hide-prefix";
import { regionCodeSchema } from "@/lib/rules/condition-schema";
import { ruleFieldsSchema } from "@/lib/rules/schema";
import { PERMISSION_NAMES } from "@/lib/services/permissions";
import { RETENTION_DAY_OPTIONS, type Settings } from "@/lib/settings/types";
import type { SpamEntry } from "@/lib/spam/types";

import type { DocumentValidators, Validator } from "./types";

const dateSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const nullableTextSchema = z.string().nullable();

const ruleSchema = ruleFieldsSchema.extend({
  id: z.string(),
  enabled: z.boolean(),
  priority: z.int(),
  createdAt: dateSchema,
  updatedAt: dateSchema,
  sourcePackId: nullableTextSchema,
  dependentPackIds: z.array(z.string()).optional(),
  needsReview: z.boolean(),
});

const settingsSchema = z.object({
  homeRegion: regionCodeSchema,
  homeCountryCode: z.string(),
  autoFormat: z.boolean(),
  retentionDays: z.literal(RETENTION_DAY_OPTIONS),
  firstRunAt: dateSchema,
  onboarded: z.boolean(),
  onboardingStepIndex: z.int(),
  hidePrefix: z.enum(HIDE_PREFIXES),
  pause: z.object({ from: dateSchema, until: dateSchema }).nullable(),
  notifyBlockedCalls: z.boolean(),
  hasSuggestedTestCall: z.boolean(),
  reportedMissingPermissions: z.array(z.enum(PERMISSION_NAMES)),
}) satisfies z.ZodType<Settings>;

const licenseSchema = z.object({
  unlockToken: nullableTextSchema,
  unlockedAt: dateSchema.nullable(),
}) satisfies z.ZodType<License>;

const spamEntrySchema = z.object({
  id: z.string(),
  pattern: z.string(),
  normalized: z.string(),
  isRange: z.boolean(),
  note: nullableTextSchema,
  hits: z.number(),
  lastHitAt: dateSchema.nullable(),
  createdAt: dateSchema,
  sourcePackId: nullableTextSchema,
  dependentPackIds: z.array(z.string()).optional(),
}) satisfies z.ZodType<SpamEntry>;

const labelsSchema = z.array(z.object({ label: z.string() }));

/** Covers the fields that the screens dereference. */
const eventSchema = z.object({
  id: z.string(),
  direction: z.enum(["incoming", "outgoing"]),
  number: nullableTextSchema,
  contactName: nullableTextSchema,
  simName: nullableTextSchema,
  at: dateSchema,
  outcome: z.enum(CALL_OUTCOMES),
  ruleName: z.string(),
  trace: z.object({
    rules: z.array(
      z.object({ ruleName: z.string(), conditions: labelsSchema, actions: labelsSchema }),
    ),
  }),
  notes: z.array(z.enum(CALL_NOTES)),
  dialedNumber: nullableTextSchema,
  environment: z.object({}),
} satisfies Partial<Record<keyof CallEvent, z.ZodType>>);

function createValidator(schema: z.ZodType): Validator {
  return (value) => schema.safeParse(value).success;
}

export const DOCUMENT_VALIDATORS: DocumentValidators = {
  settings: createValidator(settingsSchema),
  license: createValidator(licenseSchema),
  rules: createValidator(z.array(ruleSchema)),
  spamEntries: createValidator(z.array(spamEntrySchema)),
};

export const isValidEvent = createValidator(eventSchema);
