import type { Action, ActionDefinition, Rule } from "@/lib/rules/types";
import { getValueOrDefault } from "@/lib/services/reading";

import type { CallContext } from "./call-context";

export interface RuleAction {
  rule: Rule;
  action: Action;
}

/** The winning action of each kind among the rules that have matched so far. */
export interface Resolution {
  /** A block or reject, which ends the evaluation. */
  stop?: RuleAction;
  silence?: RuleAction;
  allow?: RuleAction;
  hide?: RuleAction;
  sim?: RuleAction & { subscriptionId: number };
}

/** Whether `action` can still change the call after the actions in `resolution`. */
export function canActionTakeEffect(resolution: Resolution, action: ActionDefinition): boolean {
  switch (action.type) {
    case "block":
    case "reject":
    case "allow":
      return !resolution.allow;
    case "silence":
      return !resolution.allow && !resolution.silence;
    case "addHidePrefix":
      return !resolution.hide;
    case "chooseSim":
    case "chooseLastUsedSim":
      return !resolution.sim;
    case "logOnly":
      return true;
  }
}

export async function addAction(
  resolution: Resolution,
  ruleAction: RuleAction,
  context: CallContext,
): Promise<Resolution> {
  const { action } = ruleAction;
  if (!canActionTakeEffect(resolution, action)) return resolution;

  switch (action.type) {
    case "block":
    case "reject":
      return { stop: ruleAction };
    case "silence":
      return { ...resolution, silence: ruleAction };
    case "allow":
      return { ...resolution, allow: ruleAction };
    case "addHidePrefix":
      return { ...resolution, hide: ruleAction };
    case "chooseSim":
      return { ...resolution, sim: { ...ruleAction, ...action.params } };
    case "chooseLastUsedSim": {
      // Without an earlier call there is nothing to choose, so a later SIM rule can still win.
      const activity = await context.facts.load("activity");
      const subscriptionId = activity.isAvailable ? activity.value.lastSubscriptionId : null;
      if (subscriptionId === null) return resolution;
      return { ...resolution, sim: { ...ruleAction, subscriptionId } };
    }
    case "logOnly":
      return resolution;
  }
}

/** The chosen SIM, unless it is absent or off. */
export async function findActiveSim(
  { sim }: Resolution,
  { facts }: CallContext,
): Promise<Resolution["sim"]> {
  if (!sim) return undefined;
  const sims = getValueOrDefault(await facts.load("sims"), []);
  return sims.some(({ subscriptionId }) => subscriptionId === sim.subscriptionId) ? sim : undefined;
}
