import type { CallDirection } from "@/lib/services/call-control";

import type { ActionType, ConditionType } from "./types";

/** In the order that the editor offers them. */
export const ACTION_TYPES_BY_DIRECTION: Record<CallDirection, readonly ActionType[]> = {
  incoming: ["block", "reject", "silence", "allow", "logOnly"],
  outgoing: ["addHidePrefix", "chooseSim", "chooseLastUsedSim", "block", "allow", "logOnly"],
};

const INCOMING_ONLY_CONDITION_TYPES: readonly ConditionType[] = [
  "anonymous",
  "repeatCaller",
  "callerVerificationFailed",
];

/** A rule may hold at most one action of each group. */
const EXCLUSIVE_ACTION_GROUPS: readonly (readonly ActionType[])[] = [
  ["block", "reject", "silence", "allow"],
  ["block", "chooseSim", "chooseLastUsedSim"],
  ["block", "addHidePrefix"],
];

export function isSimAction(type: ActionType): boolean {
  return type === "chooseSim" || type === "chooseLastUsedSim";
}

export function isConditionAllowed(type: ConditionType, direction: CallDirection): boolean {
  return direction === "incoming" || !INCOMING_ONLY_CONDITION_TYPES.includes(type);
}

export function isActionAllowed(type: ActionType, direction: CallDirection): boolean {
  return ACTION_TYPES_BY_DIRECTION[direction].includes(type);
}

/** Whether one rule cannot hold both actions. An action conflicts with a repeat of itself. */
export function areActionsConflicting(first: ActionType, second: ActionType): boolean {
  return (
    first === second ||
    EXCLUSIVE_ACTION_GROUPS.some((group) => group.includes(first) && group.includes(second))
  );
}
