import type { CallEvent, RecordedEnvironment } from "@/lib/history/types";
import { buildTrace } from "@/lib/rules/engine/build-trace";
import type { Call } from "@/lib/rules/engine/call-context";
import type { FactCache } from "@/lib/rules/engine/facts";
import type { ContactMatch, Sim } from "@/lib/services/device";
import { truncateText } from "@/lib/text";

import type { CallResult } from "./call-result";

const MAX_NAME_LENGTH = 100;
const MAX_RECORDED_EVENTS_LENGTH = 500;

export interface EventSource {
  id: string;
  call: Omit<Call, "homeRegion" | "dialString">;
  result: CallResult;
  contacts: ContactMatch[];
  sims: Sim[];
}

function recordEnvironment(facts: FactCache | undefined): RecordedEnvironment {
  const wifiSsid = facts?.find("wifiSsid");
  const addresses = facts?.find("bluetoothAddresses");
  const busyEvents = facts?.find("busyEvents");
  // A shortened list could replay wrongly, so a long one is left unknown.
  const fitsEvent = (value: unknown) => JSON.stringify(value).length <= MAX_RECORDED_EVENTS_LENGTH;
  return {
    ...(wifiSsid?.isAvailable && { wifiSsid: wifiSsid.value }),
    ...(addresses?.isAvailable && { bluetoothAddresses: addresses.value }),
    ...(busyEvents?.isAvailable && fitsEvent(busyEvents.value) && { busyEvents: busyEvents.value }),
  };
}

export function buildEvent({ id, call, result, contacts, sims }: EventSource): CallEvent {
  const { decision } = result;
  const simSubscriptionId = decision.subscriptionId ?? call.subscriptionId;
  const contactName = contacts[0]?.name;
  return {
    id,
    direction: call.direction,
    number: call.number,
    contactName: contactName ? truncateText(contactName, MAX_NAME_LENGTH) : null,
    simSubscriptionId,
    simName: sims.find((sim) => sim.subscriptionId === simSubscriptionId)?.name ?? null,
    at: new Date(call.startedAt).toISOString(),
    outcome: decision.outcome,
    ruleId: decision.rule?.id ?? null,
    ruleName: decision.rule?.name ?? "",
    trace: buildTrace(decision),
    notes: result.notes,
    dialedNumber: result.dialedNumber,
    verificationStatus: call.verificationStatus,
    environment: recordEnvironment(result.decided?.context.facts),
    decisionTimeMs: result.decisionTimeMs,
  };
}
