import * as z from "zod";

import { MAX_QUESTION_LENGTH } from "@/constants/limits";
import { isRegionCode, type RegionCode } from "@/lib/phone/region";

const MAX_SELECTION_COUNT = 5_000;

/** Names of the contacts, groups, calendars, devices or SIM in `params`, keyed by their id. */
export const displayNamesSchema = z.record(z.string(), z.string().max(500)).optional();

export const subscriptionIdSchema = z.int("Choose a SIM").nonnegative("Choose a SIM");
export const emptyParamsSchema = z.object({}).default({});

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Use a time like 21:00");
export const regionCodeSchema = z.custom<RegionCode>(
  (value) => typeof value === "string" && isRegionCode(value),
  "Unknown country",
);

function defineSelection(emptyMessage: string) {
  return z
    .array(z.string().min(1).max(2_000))
    .min(1, emptyMessage)
    .max(MAX_SELECTION_COUNT, "Too many selected");
}

function defineCondition<Type extends string, Params extends z.ZodType>(
  type: Type,
  params: Params,
) {
  return z.object({
    type: z.literal(type),
    negate: z.boolean().default(false),
    params,
    displayNames: displayNamesSchema,
  });
}

export const conditionSchema = z.discriminatedUnion(
  "type",
  [
    defineCondition("anyCall", emptyParamsSchema),
    defineCondition(
      "contactIs",
      z.object({ contactIds: defineSelection("Choose at least one contact") }),
    ),
    defineCondition(
      "inGroup",
      z.object({ groupIds: defineSelection("Choose at least one group") }),
    ),
    defineCondition("notInContacts", emptyParamsSchema),
    defineCondition("inSpamList", emptyParamsSchema),
    // createRuleSchema validates and normalizes the pattern, which needs the home region.
    defineCondition("numberMatches", z.object({ pattern: z.string() })),
    defineCondition("anonymous", emptyParamsSchema),
    defineCondition("simIs", z.object({ subscriptionId: subscriptionIdSchema })),
    defineCondition(
      "calendarBusy",
      z.object({
        calendarIds: defineSelection("Choose at least one calendar"),
        keyword: z
          .string()
          .trim()
          .max(100, "At most 100 characters")
          .nullish()
          .transform((keyword) => keyword || null),
      }),
    ),
    defineCondition(
      "bluetoothConnected",
      z.object({ deviceAddresses: defineSelection("Choose at least one device") }),
    ),
    defineCondition(
      "wifiConnected",
      z.object({ ssids: defineSelection("Choose at least one network") }),
    ),
    defineCondition(
      "question",
      z.object({
        text: z
          .string()
          .trim()
          .min(1, "Enter a question")
          .max(MAX_QUESTION_LENGTH, `At most ${MAX_QUESTION_LENGTH} characters`),
        defaultAnswer: z.boolean(),
      }),
    ),
    defineCondition(
      "timeWindow",
      z.object({
        /** ISO numbering: Monday is 1. */
        daysOfWeek: z.array(z.int().min(1).max(7)).min(1, "Choose at least one day").max(7),
        startTime: timeSchema,
        /** Exclusive. An end at or before the start lies on the next day. */
        endTime: timeSchema,
      }),
    ),
    defineCondition(
      "repeatCaller",
      z.object({
        windowMinutes: z.int().min(1, "At least 1 minute").max(1_440, "At most 24 hours"),
      }),
    ),
    defineCondition(
      "recentlyDialed",
      z.object({ windowDays: z.int().min(1, "At least 1 day").max(365, "At most 365 days") }),
    ),
    defineCondition("internationalNumber", emptyParamsSchema),
    defineCondition(
      "regionIs",
      z.object({
        regionCodes: z.array(regionCodeSchema).min(1, "Choose at least one country").max(300),
      }),
    ),
    defineCondition("callerVerificationFailed", emptyParamsSchema),
  ],
  "Unknown condition",
);
