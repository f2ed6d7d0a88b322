import type { CallEvent } from "@/lib/history/types";
import { FactCache } from "@/lib/rules/engine/facts";
import { getValueOrDefault } from "@/lib/services/reading";
import type { CallServices } from "@/lib/services/types";

import { buildEvent } from "./build-event";
import type { CallResult } from "./call-result";
import { createFactReaders } from "./fact-readers";
import { findConfiguration } from "./find-configuration";
import { type CallDetails, limitCallerId, parseCall } from "./parse-call";
import { resolveBeforeReadTimeout } from "./timeouts";

/** Parses a call that was not evaluated. Resolves with null when the settings are unreadable. */
async function loadContext(details: CallDetails, services: CallServices) {
  const configuration = await findConfiguration(services.database);
  if (!configuration) return null;
  const call = parseCall(details, configuration.settings.homeRegion);
  return { call, facts: new FactCache(createFactReaders(call, [], services)) };
}

/** Builds the event of a call, with the contact and SIM names that can be read in time. */
export async function createCallEvent(
  details: CallDetails,
  result: CallResult,
  services: CallServices,
): Promise<CallEvent> {
  const context = result.decided?.context ?? (await loadContext(details, services));
  if (context) {
    await resolveBeforeReadTimeout(
      Promise.all([context.facts.load("contacts"), context.facts.load("sims")]),
    );
  }
  return buildEvent({
    id: services.ids.createId(),
    call: context?.call ?? { ...details, number: limitCallerId(details.number) },
    result,
    contacts: getValueOrDefault(context?.facts.find("contacts"), []),
    sims: getValueOrDefault(context?.facts.find("sims"), []),
  });
}
