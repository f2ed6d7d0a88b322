import { findNumberExemption } from "@/lib/calls/exemptions";
import { createFactReaders } from "@/lib/calls/fact-readers";
import { addCallToActivity, EMPTY_NUMBER_ACTIVITY } from "@/lib/history/number-activity";
import type { CallEvent, NumberActivity } from "@/lib/history/types";
import type { RegionCode } from "@/lib/phone/region";
import { isSimAction } from "@/lib/rules/compatibility";
import type { Call, CallContext } from "@/lib/rules/engine/call-context";
import { FactCache, type FactName, type FactReaders } from "@/lib/rules/engine/facts";
import type { Rule } from "@/lib/rules/types";
import { createReading, createUnavailableReading, type Reading } from "@/lib/services/reading";
import type { CallServices } from "@/lib/services/types";

export interface ReplaySource {
  /** The whole history, newest first. Earlier calls decide the history-based conditions. */
  history: readonly CallEvent[];
  rules: readonly Rule[];
  homeRegion: RegionCode;
  services: CallServices;
}

export function isReplayable(event: CallEvent): boolean {
  const isEmergency =
    event.notes.includes("emergency") || event.notes.includes("emergencyCallback");
  return !isEmergency && findNumberExemption(event) === null;
}

async function readRecorded<Value>(value: Value | undefined): Promise<Reading<Value>> {
  return value === undefined ? createUnavailableReading("notRecorded") : createReading(value);
}

/** The activity of each event's number just before that event. */
function computeActivities(events: readonly CallEvent[], history: readonly CallEvent[]) {
  const numbers = new Set(events.map(({ number }) => number));
  const latestByNumber = new Map<string, NumberActivity>();
  const activityByEvent = new Map<CallEvent, NumberActivity>();

  for (const event of history.filter(({ number }) => numbers.has(number)).reverse()) {
    if (event.number === null) continue;
    const activity = latestByNumber.get(event.number) ?? EMPTY_NUMBER_ACTIVITY;
    activityByEvent.set(event, activity);
    latestByNumber.set(event.number, addCallToActivity(activity, event));
  }
  return activityByEvent;
}

function toCall(event: CallEvent, homeRegion: RegionCode): Call {
  // The event holds the SIM that a redirected call left on, not the one that it started on.
  const wasSimChosen = event.trace.rules.some(({ actions }) =>
    actions.some(({ type, isApplied }) => isApplied && isSimAction(type)),
  );
  return {
    direction: event.direction,
    number: event.number,
    dialString: event.direction === "outgoing" ? (event.number ?? "") : "",
    subscriptionId: wasSimChosen ? null : event.simSubscriptionId,
    startedAt: Date.parse(event.at),
    verificationStatus: event.verificationStatus,
    homeRegion,
  };
}

/**
 * Builds the context of each past call: today's contacts and spam list, the call's own time and
 * earlier calls, and the environment values only where the call recorded them.
 */
export function createReplayContexts(
  events: readonly CallEvent[],
  { history, rules, homeRegion, services }: ReplaySource,
): { event: CallEvent; context: CallContext }[] {
  let activities: Map<CallEvent, NumberActivity> | undefined;
  let sharedFacts: FactCache | undefined;

  return events.map((event) => {
    const call = toCall(event, homeRegion);
    const readers = createFactReaders(call, rules, services);
    // Facts that do not depend on the call are read once for all of them.
    const shared = (sharedFacts ??= new FactCache(readers));
    const readShared =
      <Name extends FactName>(name: Name) =>
      () =>
        shared.load(name);

    const replayReaders: FactReaders = {
      ...readers,
      isDialingTracked: readShared("isDialingTracked"),
      currentContactIds: readShared("currentContactIds"),
      existingGroupIds: readShared("existingGroupIds"),
      existingCalendarIds: readShared("existingCalendarIds"),
      sims: readShared("sims"),
      activity: async () => {
        activities ??= computeActivities(events, history);
        return createReading(activities.get(event) ?? EMPTY_NUMBER_ACTIVITY);
      },
      wifiSsid: () => readRecorded(event.environment.wifiSsid),
      bluetoothAddresses: () => readRecorded(event.environment.bluetoothAddresses),
      busyEvents: () => readRecorded(event.environment.busyEvents),
    };
    const askQuestion = async () => createUnavailableReading("notRecorded");
    return { event, context: { call, facts: new FactCache(replayReaders), askQuestion } };
  });
}
