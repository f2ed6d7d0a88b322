import { toNestErrors } from "@hookform/resolvers";
import type { FieldError, Resolver } from "react-hook-form";

import type { RegionCode } from "@/lib/phone/region";
import { createRuleSchema } from "@/lib/rules/schema";
import type { RuleDefinition } from "@/lib/rules/types";

/**
 * Reports the first issue of each field. Not `zodResolver`: Metro resolves its entry to CommonJS,
 * which bundles a second copy of react-hook-form.
 */
export function createRuleResolver(homeRegion: RegionCode): Resolver<RuleDefinition> {
  return (values, _context, options) => {
    const result = createRuleSchema(homeRegion).safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join(".")] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
