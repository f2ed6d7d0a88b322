import { seedRules } from "@/dev/seed-data";
import type { RuleDefinition } from "@/lib/rules/types";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

import { renderApp, type RenderAppOptions } from "../render-app";

export const STRANGER = "+31705550119";

export function renderWithRules(
  route: string,
  rules: RuleDefinition[],
  options: RenderAppOptions = {},
) {
  return renderApp({ route, seed: ({ services }) => seedRules(services, rules), ...options });
}

export function buildRejectRule(condition: RuleDefinition["conditions"][number]) {
  return buildRuleDefinition({
    name: "Reject",
    conditions: [condition],
    actions: [buildAction("reject")],
  });
}

export const HIDE_RULE = buildRuleDefinition({
  name: "Hide from clients",
  direction: "outgoing",
  conditions: [buildCondition("contactIs")],
  actions: [buildAction("addHidePrefix")],
});
