import { getTrialEndMs } from "@/lib/license/status";
import { getHiddenDialRewrites } from "@/lib/phone/hide-prefix";
import { listActiveRules } from "@/lib/rules/rule-list";
import type { ActivePeriod, CallDirection, RuleMirror } from "@/lib/services/call-control";
import type { Settings } from "@/lib/settings/types";

import type { Configuration } from "./types";

type DirectionMirror = RuleMirror[CallDirection];

function listUnpausedPeriods(until: number | null, pause: Settings["pause"]): ActivePeriod[] {
  if (!pause) return [{ from: null, until }];
  const limit = until ?? Infinity;
  const resumeMs = Date.parse(pause.until);
  const beforePause = { from: null, until: Math.min(Date.parse(pause.from), limit) };
  return resumeMs < limit ? [beforePause, { from: resumeMs, until }] : [beforePause];
}

export function buildRuleMirror({ rules, settings, license }: Configuration): RuleMirror {
  const until = license.unlockToken === null ? getTrialEndMs(settings.firstRunAt) : null;
  const listRuleIds = (direction: CallDirection) =>
    listActiveRules(rules, direction).map(({ id }) => id);

  return {
    version: 1,
    incoming: {
      ruleIds: listRuleIds("incoming"),
      activePeriods: listUnpausedPeriods(until, settings.pause),
    },
    outgoing: { ruleIds: listRuleIds("outgoing"), activePeriods: [{ from: null, until }] },
    hiddenDialRewrites: getHiddenDialRewrites(settings.hidePrefix, settings.homeRegion),
  };
}

function coversPeriod(outer: ActivePeriod, inner: ActivePeriod): boolean {
  return (
    (outer.from ?? -Infinity) <= (inner.from ?? -Infinity) &&
    (outer.until ?? Infinity) >= (inner.until ?? Infinity)
  );
}

/** Returns `current` itself when it already covers `next`. */
function widenDirection(current: DirectionMirror, next: DirectionMirror): DirectionMirror {
  const currentIds = new Set(current.ruleIds);
  const addedIds = next.ruleIds.filter((id) => !currentIds.has(id));
  const addedPeriods = next.activePeriods.filter(
    (period) => !current.activePeriods.some((outer) => coversPeriod(outer, period)),
  );
  if (addedIds.length === 0 && addedPeriods.length === 0) return current;
  return {
    ruleIds: [...current.ruleIds, ...addedIds],
    activePeriods: [...current.activePeriods, ...addedPeriods],
  };
}

/**
 * The mirror to write before a commit. It is active wherever either mirror is, so it is safe
 * whether or not the commit happens. Null when `next` activates nothing.
 */
export function buildTransitionMirror(current: RuleMirror, next: RuleMirror): RuleMirror | null {
  const incoming = widenDirection(current.incoming, next.incoming);
  const outgoing = widenDirection(current.outgoing, next.outgoing);
  const isUnchanged = incoming === current.incoming && outgoing === current.outgoing;
  return isUnchanged ? null : { ...current, incoming, outgoing };
}
