import { seedRules } from "@/dev/seed-data";
import type { RuleDefinition } from "@/lib/rules/types";
import { renderApp, type RenderAppOptions } from "@/tests/screens/support/render-app";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

export const UNKNOWN_NUMBER = "+31705550119";

export function renderWithDefinitions(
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
