import * as z from "zod";

import { displayNamesSchema, emptyParamsSchema, subscriptionIdSchema } from "./condition-schema";

function defineAction<Type extends string, Params extends z.ZodType>(type: Type, params: Params) {
  return z.object({ type: z.literal(type), params, displayNames: displayNamesSchema });
}

export const actionSchema = z.discriminatedUnion(
  "type",
  [
    defineAction("addHidePrefix", emptyParamsSchema),
    defineAction("chooseSim", z.object({ subscriptionId: subscriptionIdSchema })),
    defineAction("chooseLastUsedSim", emptyParamsSchema),
    defineAction("block", emptyParamsSchema),
    defineAction("reject", emptyParamsSchema),
    defineAction("silence", emptyParamsSchema),
    defineAction("allow", emptyParamsSchema),
    defineAction("logOnly", emptyParamsSchema),
  ],
  "Unknown action",
);
