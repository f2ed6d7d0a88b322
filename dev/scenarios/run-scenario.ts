import type { CallEvent, CallOutcome } from "@/lib/history/types";
import { createAppStores } from "@/lib/storage/app-stores";
import { getTimestamp } from "@/lib/storage/store-services";

import { createFakePhone, type FakePhone } from "../fakes/phone";
import type { CallResult } from "../fakes/telecom/types";
import { seedRules } from "../seed-data";
import { buildCallEnvironment, buildDeviceState } from "./device";
import type { Scenario, ScenarioCall } from "./schema";

/** The gap before a call that has no `startedAt`. */
const DEFAULT_CALL_INTERVAL_MS = 60_000;

export interface CallReport {
  outcome: CallOutcome;
  ruleName: string;
  dialedNumber: string | null;
  simSubscriptionId: number | null;
}

export interface ScenarioReport {
  calls: CallReport[];
  spamEntries: { normalized: string; hits: number }[];
}

/** For a call that the app did not log, such as one that Android never passed to it. */
const UNLOGGED_OUTCOMES: Record<CallResult["status"], CallOutcome> = {
  rang: "allowed",
  silenced: "silenced",
  rejected: "rejected",
  blocked: "blocked",
  endedWhileRinging: "rejected",
  placed: "allowed",
  cancelled: "blocked",
  notPlaced: "blocked",
};

async function runCall(phone: FakePhone, call: ScenarioCall): Promise<CallReport> {
  const answers = [...call.answers];
  const events: CallEvent[] = [];
  const stopAnswering = phone.device.subscribe((state, previous) => {
    if (!state.question || state.question === previous.question) return;
    const answer = answers.shift();
    if (answer === undefined) phone.expireQuestion();
    else phone.answerQuestion(answer);
  });
  const stopListening = phone.services.database.subscribe((change) => {
    if (change.type === "eventsAdded") events.push(...change.events);
  });

  const result = await (call.direction === "outgoing"
    ? phone.placeCall(call)
    : phone.receiveCall(call));
  stopAnswering();
  stopListening();

  return {
    outcome: events[0]?.outcome ?? UNLOGGED_OUTCOMES[result.status],
    ruleName: events[0]?.ruleName ?? "",
    dialedNumber: result.direction === "outgoing" ? result.dialedNumber : null,
    simSubscriptionId: result.subscriptionId,
  };
}

export async function runScenario(scenario: Scenario): Promise<ScenarioReport> {
  const phone = createFakePhone({ device: buildDeviceState(scenario) });
  const { services } = phone;
  const stores = await createAppStores(services);

  await stores.license.getState().unlockLicense("simulated");
  await services.database.updateSettings({ onboarded: true, hidePrefix: scenario.hidePrefix });
  await seedRules(services, scenario.rules);
  await stores.imports.importBatch({
    rules: [],
    spamEntries: scenario.spamPatterns.map(({ pattern, normalized }) => ({
      pattern,
      normalized,
      isRange: normalized.endsWith("*"),
      note: null,
      hits: 0,
      lastHitAt: null,
      createdAt: getTimestamp(services.clock),
      sourcePackId: null,
    })),
  });

  const calls: CallReport[] = [];
  for (const [index, call] of scenario.calls.entries()) {
    const defaultEpochMs = services.clock.getEpochMs() + (index > 0 ? DEFAULT_CALL_INTERVAL_MS : 0);
    phone.device.setState({
      ...buildCallEnvironment(scenario, call),
      fixedEpochMs: call.startedAt ?? defaultEpochMs,
    });
    calls.push(await runCall(phone, call));
  }

  await stores.spam.getState().loadEntries();
  const { entries } = stores.spam.getState();
  return { calls, spamEntries: entries.map(({ normalized, hits }) => ({ normalized, hits })) };
}
