import { EMPTY_NUMBER_ACTIVITY } from "@/lib/history/number-activity";
import { isInternationalNumber } from "@/lib/phone/region";
import { mayHaveLostPrefixSymbols } from "@/lib/phone/typed-prefix";
import type { Call } from "@/lib/rules/engine/call-context";
import type { FactReaders } from "@/lib/rules/engine/facts";
import { listActiveRules } from "@/lib/rules/rule-list";
import type { Rule, RuleDefinition } from "@/lib/rules/types";
import { createReading, createUnavailableReading, mapReading } from "@/lib/services/reading";
import type { CallServices } from "@/lib/services/types";

export function listNamedContactIds(rules: readonly RuleDefinition[]): string[] {
  const contactIds = new Set<string>();
  for (const { conditions } of rules) {
    for (const condition of conditions) {
      if (condition.type !== "contactIs") continue;
      for (const id of condition.params.contactIds) contactIds.add(id);
    }
  }
  return [...contactIds];
}

function listIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** Reads the facts of `call` from the phone and the stored data. */
export function createFactReaders(
  call: Call,
  rules: readonly Rule[],
  services: CallServices,
): FactReaders {
  const { number } = call;
  const { database, contacts, calendar } = services;

  return {
    isInternational: async () =>
      createReading(number !== null && isInternationalNumber(number, call.homeRegion)),
    spamPattern: async () =>
      createReading(number === null ? null : await database.findSpamPattern(number)),
    activity: async () =>
      createReading(
        number === null ? EMPTY_NUMBER_ACTIVITY : await database.getNumberActivity(number),
      ),
    isDialingTracked: async () =>
      createReading((await services.permissions.getStatuses()).callRedirection === "granted"),
    contacts: async () =>
      number === null ? createReading([]) : contacts.findContactsByNumber(number),
    currentContactIds: () =>
      contacts.resolveContactIds(listNamedContactIds(listActiveRules(rules, call.direction))),
    existingGroupIds: async () => mapReading(await contacts.listGroups(), listIds),
    existingCalendarIds: async () => mapReading(await calendar.listCalendars(), listIds),
    busyEvents: () => calendar.listBusyEvents(call.startedAt),
    bluetoothAddresses: () => services.bluetooth.listConnectedAddresses(),
    wifiSsid: () => services.wifi.getConnectedSsid(),
    // Moving such a call to another SIM would drop a hide prefix that could not be restored.
    sims: async () =>
      mayHaveLostPrefixSymbols(call.dialString)
        ? createUnavailableReading("unsupported")
        : services.sims.listSims(),
  };
}
