import { parse } from "date-fns/parse";
import { subDays } from "date-fns/subDays";

import { createRuleSchema } from "@/lib/rules/schema";
import { createSpamStore } from "@/lib/spam/store";

import { SAMPLE_CALLS_BY_DAY } from "./data/sample-calls";
import { SAMPLE_RULES, SAMPLE_SPAM_ENTRIES } from "./data/sample-rules";
import { DEFAULT_DEVICE_STATE } from "./fakes/device-state";
import { createFakePhone, type FakePhone } from "./fakes/phone";
import { SAMPLE_DEVICE_STATE, SAMPLE_MEETING } from "./sample-device";
import { completeOnboarding, seedRules } from "./seed-data";

async function seedLists({ services }: FakePhone): Promise<void> {
  const ruleSchema = createRuleSchema(DEFAULT_DEVICE_STATE.region);
  await completeOnboarding(services);
  await seedRules(
    services,
    SAMPLE_RULES.map((rule) => ({ ...ruleSchema.parse(rule), enabled: rule.enabled })),
  );
  const spamStore = createSpamStore(services);
  for (const entry of SAMPLE_SPAM_ENTRIES) await spamStore.getState().addEntry(entry);
}

async function runSampleCalls(phone: FakePhone, nowMs: number): Promise<void> {
  for (const [dayIndex, calls] of SAMPLE_CALLS_BY_DAY.entries()) {
    const day = subDays(nowMs, SAMPLE_CALLS_BY_DAY.length - 1 - dayIndex);
    for (const [time, direction, number, situation] of calls) {
      const fixedEpochMs = parse(time, "HH:mm", day).getTime();
      if (fixedEpochMs > nowMs) return;
      const meeting = situation === "inMeeting" ? SAMPLE_MEETING : null;
      phone.device.setState({ fixedEpochMs, meeting });
      if (direction === "outgoing" && number) await phone.placeCall({ number });
      else await phone.receiveCall({ number });
    }
  }
}

/**
 * Gives a phone with no app data a week of use. The calls run through `handleCall`, on a second
 * phone over the same storage, so that the state of `phone.device` cannot change their outcome.
 */
export async function loadSampleData(phone: FakePhone): Promise<void> {
  const nowMs = phone.services.clock.getEpochMs();
  const fixedEpochMs = subDays(nowMs, SAMPLE_CALLS_BY_DAY.length).getTime();
  const { storage, files } = phone;
  const pastPhone = createFakePhone({
    storage,
    files,
    device: { ...SAMPLE_DEVICE_STATE, fixedEpochMs },
  });

  await seedLists(pastPhone);
  await runSampleCalls(pastPhone, nowMs);
  await phone.restart().database.runMaintenance();
}
