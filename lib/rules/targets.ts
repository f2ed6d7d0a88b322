import type { ActionDefinition, ConditionDefinition, RuleDefinition } from "./types";

export type TargetKind = "contact" | "group" | "calendar" | "sim";

/** What exists on the phone now. A kind is null while it cannot be read. */
export interface DeviceTargets {
  /** Maps a stored contact id to the contact's current id. */
  contact: Record<string, string> | null;
  /** This and the other kinds map an id to its name. */
  group: Record<string, string> | null;
  calendar: Record<string, string> | null;
  sim: Record<string, string> | null;
}

/** The contacts, groups, calendars or SIM that a condition or action refers to by id. */
export function getTargetReference(
  item: ConditionDefinition | ActionDefinition,
): { kind: TargetKind; ids: string[] } | null {
  switch (item.type) {
    case "contactIs":
      return { kind: "contact", ids: item.params.contactIds };
    case "inGroup":
      return { kind: "group", ids: item.params.groupIds };
    case "calendarBusy":
      return { kind: "calendar", ids: item.params.calendarIds };
    case "simIs":
    case "chooseSim":
      return { kind: "sim", ids: [String(item.params.subscriptionId)] };
    default:
      return null;
  }
}

/**
 * Replaces stored group, calendar and SIM names with the current ones. An id from another phone can
 * belong to something else here, and the editor must show what the rule really refers to.
 */
export function applyCurrentNames(rule: RuleDefinition, targets: DeviceTargets): RuleDefinition {
  function renameTargets<Item extends ConditionDefinition | ActionDefinition>(item: Item): Item {
    const reference = getTargetReference(item);
    if (!reference || reference.kind === "contact") return item;

    const displayNames = { ...item.displayNames };
    for (const id of reference.ids) {
      const currentName = targets[reference.kind]?.[id];
      if (currentName !== undefined) displayNames[id] = currentName;
    }
    return { ...item, displayNames };
  }

  return {
    ...rule,
    conditions: rule.conditions.map(renameTargets),
    actions: rule.actions.map(renameTargets),
  };
}
