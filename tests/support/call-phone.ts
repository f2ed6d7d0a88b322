import { afterEach, beforeEach, vi } from "vitest";

import { createFakePhone } from "@/dev/fakes/phone";
import { createAppStores } from "@/lib/storage/app-stores";

import { buildAction, buildCondition, buildRule } from "./builders";
import { MONDAY_10_00 } from "./call-context";

export const CLIENT_A = {
  id: "client-a",
  name: "Client A",
  numbers: ["06 1234 5678"],
  groupIds: ["work"],
};
export const CLIENT_A_NUMBER = "+31612345678";
export const UNKNOWN_NUMBER = "+31205550142";

/** Runs each test of the file on fake timers that start on a Monday at 10:00. */
export function installFakeTimers() {
  beforeEach(() => {
    vi.useFakeTimers({ now: MONDAY_10_00 });
  });
  afterEach(() => {
    vi.useRealTimers();
  });
}

/** Advances the fake timers until `promise` settles. */
export async function runUntilSettled(promise) {
  await vi.runAllTimersAsync();
  return promise;
}

export function buildIncomingRule(conditions, actionType, overrides = {}) {
  return buildRule({ conditions, actions: [buildAction(actionType)], ...overrides });
}

export function buildOutgoingRule(conditions, actionType, overrides = {}) {
  return buildIncomingRule(conditions, actionType, { direction: "outgoing", ...overrides });
}

export function buildHideRule(conditions = [buildCondition("contactIs")]) {
  return buildOutgoingRule(conditions, "addHidePrefix", { name: "Hide my number" });
}

export const CONTACTS_ONLY_RULE = buildIncomingRule([buildCondition("notInContacts")], "reject");
export const BLOCK_ALL_RULE = buildIncomingRule([buildCondition("anyCall")], "block");

/** A fake phone that has Client A in its address book, and `rules` stored in the order given. */
export async function setUpPhone({
  rules = [],
  spamPatterns = [],
  settings = {},
  device = {},
  ...phoneOptions
} = {}) {
  const phone = createFakePhone({ device: { contacts: [CLIENT_A], ...device }, ...phoneOptions });
  const stores = await createAppStores(phone.services);
  const { database } = phone.services;
  await database.updateSettings(settings);
  await database.updateRules(() => rules.map((rule, priority) => ({ ...rule, priority })));
  for (const pattern of spamPatterns)
    await stores.spam.getState().addEntry({ pattern, note: null });

  return {
    phone,
    stores,
    placeCall: (number, options = {}) => runUntilSettled(phone.placeCall({ number, ...options })),
    receiveCall: (number, options = {}) =>
      runUntilSettled(phone.receiveCall({ number, ...options })),
    /** Newest first. */
    listEvents: async () =>
      (await phone.services.database.readHistoryPage(null, 1_000, () => true)).events,
  };
}
