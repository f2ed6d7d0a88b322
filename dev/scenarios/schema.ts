import * as z from "zod";

import { HIDE_PREFIXES } from "@/lib/phone/hide-prefix";
import { parsePattern } from "@/lib/phone/pattern";
import { isRegionCode, type RegionCode } from "@/lib/phone/region";
import { createRuleSchema } from "@/lib/rules/schema";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

const regionSchema = z.custom<RegionCode>(
  (value) => typeof value === "string" && isRegionCode(value),
  'Expected a region code such as "NL"',
);

/** A call inherits these from its scenario, and may override them. */
const environmentSchema = z
  .object({
    wifiSsid: z.string().nullable(),
    bluetoothAddresses: z.array(z.string()),
    meeting: z.object({ calendarId: z.string(), title: z.string().default("") }).nullable(),
  })
  .partial();

const callFieldsSchema = environmentSchema.extend({
  subscriptionId: z.literal([1, 2]).nullish(),
  startedAt: z.iso
    .datetime({ local: true, offset: true, error: 'Expected a time such as "2027-01-11T10:00:00"' })
    .transform((text) => new Date(text).getTime())
    .optional(),
  answers: z.array(z.boolean()).default([]),
});

const callSchema = z.discriminatedUnion("direction", [
  callFieldsSchema.extend({ direction: z.literal("outgoing"), number: z.string().min(1) }),
  callFieldsSchema.extend({
    direction: z.literal("incoming"),
    number: z.string().nullable().default(null),
    verificationStatus: z.enum(["passed", "failed", "notVerified"]).optional(),
  }),
]);

const contactSchema = z.object({
  id: z.string(),
  name: z.string().default(""),
  numbers: z.array(z.string()).default([]),
  groupIds: z.array(z.string()).default([]),
});

function createScenarioSchema(homeRegion: RegionCode) {
  const patternSchema = z.string().transform((pattern, context) => {
    const result = parsePattern(pattern, homeRegion);
    if (result.isValid) return { pattern, normalized: result.normalized };
    context.addIssue({ code: "custom", message: result.message });
    return z.NEVER;
  });

  return environmentSchema.extend({
    homeRegion: regionSchema,
    hidePrefix: z.enum(HIDE_PREFIXES).optional(),
    deniedPermissions: z.array(z.enum(PERMISSION_NAMES)).default([]),
    contacts: z.array(contactSchema).default([]),
    spamPatterns: z.array(patternSchema).default([]),
    rules: z.array(createRuleSchema(homeRegion)).default([]),
    calls: z.array(callSchema),
  });
}

export type Scenario = z.output<ReturnType<typeof createScenarioSchema>>;
export type ScenarioCall = Scenario["calls"][number];

function parseOrThrow<Output>(schema: z.ZodType<Output>, json: unknown, subject: string): Output {
  const result = schema.safeParse(json);
  if (!result.success) throw new Error(`${subject} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Throws an error that names the scenario's index and the path of each invalid value. */
export function parseScenarios(json: unknown): Scenario[] {
  // Rules and patterns are validated for their scenario's region, so that is read first.
  const listSchema = z.array(z.looseObject({ homeRegion: regionSchema }));
  return parseOrThrow(listSchema, json, "The scenario list").map((scenario, index) =>
    parseOrThrow(createScenarioSchema(scenario.homeRegion), scenario, `Scenario [${index}]`),
  );
}
