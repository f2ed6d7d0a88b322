import type { CallDirection } from "@/lib/services/call-control";
import type { PermissionName, PermissionStatuses } from "@/lib/services/permissions";

import type { ConditionType, RuleDefinition } from "./types";

export const ROLE_BY_DIRECTION = {
  incoming: "callScreening",
  outgoing: "callRedirection",
} as const satisfies Record<CallDirection, PermissionName>;

export const PERMISSIONS_BY_CONDITION_TYPE: Record<ConditionType, readonly PermissionName[]> = {
  anyCall: [],
  contactIs: ["contacts"],
  inGroup: ["contacts"],
  notInContacts: ["contacts"],
  inSpamList: [],
  numberMatches: [],
  anonymous: [],
  simIs: ["phone"],
  calendarBusy: ["calendar"],
  bluetoothConnected: ["bluetooth"],
  wifiConnected: ["location"],
  question: ["notifications", "phone"],
  timeWindow: [],
  repeatCaller: [],
  // Dialed numbers are seen only through the redirection role.
  recentlyDialed: ["callRedirection"],
  internationalNumber: [],
  regionIs: [],
  callerVerificationFailed: [],
};

/** A cancelled outgoing call is placed again with "phone", and reported with "notifications". */
const OUTGOING_PERMISSIONS: readonly PermissionName[] = ["phone", "notifications"];

/** The role and permissions that `rule` needs, the role first. */
export function listRequiredPermissions(rule: RuleDefinition): PermissionName[] {
  return [
    ...new Set([
      ROLE_BY_DIRECTION[rule.direction],
      ...rule.conditions.flatMap(({ type }) => PERMISSIONS_BY_CONDITION_TYPE[type]),
      ...(rule.direction === "outgoing" ? OUTGOING_PERMISSIONS : []),
    ]),
  ];
}

export function listMissingPermissions(
  rule: RuleDefinition,
  statuses: PermissionStatuses,
): PermissionName[] {
  return listRequiredPermissions(rule).filter((name) => statuses[name] !== "granted");
}
