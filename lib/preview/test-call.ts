import { createAppliedResult } from "@/lib/calls/call-result";
import { createCallEvent } from "@/lib/calls/create-call-event";
import { buildResponse, decideCall } from "@/lib/calls/decide-call";
import { createFactReaders } from "@/lib/calls/fact-readers";
import { type CallDetails, parseCall } from "@/lib/calls/parse-call";
import type { CallEvent, RecordedEnvironment } from "@/lib/history/types";
import { toDeliveredNumber } from "@/lib/phone/delivered-number";
import type { CallContext } from "@/lib/rules/engine/call-context";
import { FactCache } from "@/lib/rules/engine/facts";
import type { PermissionName } from "@/lib/services/permissions";
import { createReading, createUnavailableReading, type Reading } from "@/lib/services/reading";
import type { CallServices } from "@/lib/services/types";

export interface TestCallInput extends CallDetails, Required<RecordedEnvironment> {
  /** Keyed by condition id. A question without an entry takes its default answer. */
  answers: Record<string, boolean>;
}

/**
 * Decides a simulated call with the stored rules, as a real one would be decided, and returns the
 * event that it would log. It places nothing and saves nothing.
 */
export async function testCall(input: TestCallInput, services: CallServices): Promise<CallEvent> {
  const configuration = await services.database.loadConfiguration();
  const statuses = await services.permissions.getStatuses();
  const { homeRegion } = configuration.settings;

  const details =
    input.direction === "outgoing"
      ? { ...input, number: toDeliveredNumber(input.number ?? "", homeRegion) }
      : input;
  const call = parseCall(details, homeRegion);

  /** A real call could not read the value without its permission, so neither does a test. */
  async function simulateRead<Value>(name: PermissionName, value: Value): Promise<Reading<Value>> {
    const isGranted = statuses[name] === "granted";
    return isGranted ? createReading(value) : createUnavailableReading("permissionDenied");
  }

  const context: CallContext = {
    call,
    facts: new FactCache({
      ...createFactReaders(call, configuration.rules, services),
      wifiSsid: () => simulateRead("location", input.wifiSsid),
      bluetoothAddresses: () => simulateRead("bluetooth", input.bluetoothAddresses),
      busyEvents: () => simulateRead("calendar", input.busyEvents),
    }),
    askQuestion: async ({ id }) => createReading(input.answers[id] ?? null),
  };

  const decided = await decideCall(context, configuration);
  return createCallEvent(details, createAppliedResult(decided, buildResponse(decided)), services);
}
