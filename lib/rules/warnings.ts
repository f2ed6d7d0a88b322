import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { isSimAction } from "@/lib/rules/compatibility";
import type { PermissionName, PermissionStatuses } from "@/lib/services/permissions";

import { listMissingPermissions, ROLE_BY_DIRECTION } from "./required-permissions";
import { findShadowingRule } from "./shadowing";
import { type DeviceTargets, getTargetReference, type TargetKind } from "./targets";
import type { Rule } from "./types";

export const SIM_CHOICE_UNSUPPORTED_MESSAGE = "Choosing a SIM needs Android 11 or later";

type SimCapabilities = Pick<DeviceStatus, "canChooseSim" | "canDetectRingingSim">;

/** Why this Android version cannot tell the SIM of a call, or null when it can. */
export function findSimDetectionLimit(
  direction: Rule["direction"],
  { canChooseSim, canDetectRingingSim }: SimCapabilities,
): string | null {
  if (direction === "incoming") {
    return canDetectRingingSim ? null : "Telling which SIM rings needs Android 12 or later";
  }
  return canChooseSim ? null : "Telling which SIM you call on needs Android 11 or later";
}

/** What the warning's button does: request a permission, or open location settings or the editor. */
export type WarningRemedy = PermissionName | "locationSettings" | "editor";

export interface RuleWarning {
  message: string;
  remedy: WarningRemedy | null;
}

export interface DeviceStatus {
  /** Null while loading. */
  permissions: PermissionStatuses | null;
  targets: DeviceTargets;
  isLocationOff: boolean;
  canChooseSim: boolean;
  canDetectRingingSim: boolean;
}

const MISSING_TARGET_MESSAGES: Record<TargetKind, string> = {
  contact: "A contact in this rule was deleted",
  group: "A group in this rule was deleted",
  calendar: "A calendar in this rule was deleted",
  sim: "A SIM in this rule is off or removed",
};

function listAccessWarnings(rule: Rule, { permissions, isLocationOff }: DeviceStatus) {
  const warnings: RuleWarning[] = (permissions ? listMissingPermissions(rule, permissions) : [])
    // The direction's role has one banner for all of its rules.
    .filter((name) => name !== ROLE_BY_DIRECTION[rule.direction])
    .map((name) => ({ message: `Needs ${PERMISSION_LABELS[name].requirement}`, remedy: name }));

  if (isLocationOff && rule.conditions.some(({ type }) => type === "wifiConnected")) {
    warnings.push({ message: "Needs location switched on", remedy: "locationSettings" });
  }
  return warnings;
}

function listVersionWarnings(rule: Rule, device: DeviceStatus): RuleWarning[] {
  const choosesSim = rule.actions.some(({ type }) => isSimAction(type));
  if (choosesSim && !device.canChooseSim) {
    return [{ message: SIM_CHOICE_UNSUPPORTED_MESSAGE, remedy: null }];
  }
  const readsSim = rule.conditions.some(({ type }) => type === "simIs");
  const message = readsSim ? findSimDetectionLimit(rule.direction, device) : null;
  return message === null ? [] : [{ message, remedy: null }];
}

function listTargetWarnings(rule: Rule, targets: DeviceTargets): RuleWarning[] {
  const missingKinds = [...rule.conditions, ...rule.actions]
    .flatMap((item) => getTargetReference(item) ?? [])
    .filter(({ kind, ids }) => {
      const existingTargets = targets[kind];
      return existingTargets !== null && ids.some((id) => !(id in existingTargets));
    })
    .map(({ kind }) => kind);

  return [...new Set(missingKinds)].map((kind) => ({
    message: MISSING_TARGET_MESSAGES[kind],
    remedy: "editor",
  }));
}

function listShadowingWarnings(rule: Rule, rules: readonly Rule[]): RuleWarning[] {
  // A draft without conditions or actions would count as shadowed by any rule.
  if (!rule.enabled || rule.conditions.length === 0 || rule.actions.length === 0) return [];
  const shadowingRule = findShadowingRule(rule, rules);
  if (!shadowingRule) return [];
  return [{ message: `Never acts: “${shadowingRule.name}” always decides first`, remedy: null }];
}

/** Why `rule` may not work, most serious first. `rules` is in priority order and holds `rule`. */
export function listRuleWarnings(
  rule: Rule,
  rules: readonly Rule[],
  device: DeviceStatus,
): RuleWarning[] {
  if (rule.needsReview) return [{ message: "Imported: needs review", remedy: "editor" }];
  return [
    ...listVersionWarnings(rule, device),
    ...listAccessWarnings(rule, device),
    ...listTargetWarnings(rule, device.targets),
    ...listShadowingWarnings(rule, rules),
  ];
}
