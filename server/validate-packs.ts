import * as z from "zod";

import { MAX_PACK_COUNT, MAX_RESPONSE_LENGTH, packSchema } from "@/lib/packs/schema";
import { parseNormalizedPattern } from "@/lib/phone/pattern";
import { normalizedRuleSchema } from "@/lib/rules/schema";

const internationalPatternSchema = z
  .string()
  .refine(
    (pattern) => pattern.startsWith("+") && parseNormalizedPattern(pattern).isValid,
    "Expected an international number or range without separators, such as +1900*",
  );

/** Stricter than the app, which skips an invalid item: the server publishes none. */
const publishedPackSchema = packSchema
  .strict()
  .extend({
    rules: packSchema.shape.rules.pipe(z.array(normalizedRuleSchema)),
    spam: packSchema.shape.spam.pipe(z.array(internationalPatternSchema)),
  })
  .refine((pack) => pack.rules.length + pack.spam.length > 0, "Expected a rule or a number")
  .refine(
    (pack) => Buffer.byteLength(JSON.stringify(pack)) <= MAX_RESPONSE_LENGTH,
    `Expected at most ${MAX_RESPONSE_LENGTH} bytes of JSON`,
  );

export type PublishedPack = z.output<typeof publishedPackSchema>;

/** Throws an error that names the first invalid pack and each of its invalid fields. */
export function validatePacks(packFiles: readonly { id: string }[]): PublishedPack[] {
  if (packFiles.length > MAX_PACK_COUNT) {
    throw new Error(`Expected at most ${MAX_PACK_COUNT} packs, received ${packFiles.length}`);
  }
  return packFiles.map((file, index) => {
    if (packFiles.findIndex(({ id }) => id === file.id) !== index) {
      throw new Error(`Pack id "${file.id}" is used twice`);
    }
    const result = publishedPackSchema.safeParse(file);
    if (result.success) return result.data;
    throw new Error(`Pack "${file.id}" is invalid:\n${z.prettifyError(result.error)}`);
  });
}
