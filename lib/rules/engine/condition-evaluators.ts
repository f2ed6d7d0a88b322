import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { MIN_REPEAT_INTERVAL_MS } from "@/constants/limits";
import { isNumeric } from "@/lib/phone/characters";
import { matchesPattern } from "@/lib/phone/pattern";
import { isNumberFromRegion } from "@/lib/phone/region";
import type { ConditionOfType, ConditionType } from "@/lib/rules/types";
import {
  createReading,
  createUnavailableReading,
  mapReading,
  type Reading,
} from "@/lib/services/reading";

import type { CallContext } from "./call-context";
import type { FactName } from "./facts";
import { isInsideTimeWindow } from "./time-window";

/** A question is not among these: it waits for the user instead of a fact. */
export type FactConditionType = Exclude<ConditionType, "question">;
export type ConditionParams = { [Type in FactConditionType]: ConditionOfType<Type>["params"] };

export interface ConditionEvaluator<Params> {
  /** Loaded before `evaluate` runs. */
  factNames: readonly FactName[];
  /** Returns the result before negation. */
  evaluate(params: Params, context: CallContext): Reading<boolean>;
}

/** A list matches on the targets that still exist, and is unavailable only when none does. */
function requireExistingTarget(
  isMatch: Reading<boolean>,
  hasExistingTarget: Reading<boolean>,
): Reading<boolean> {
  if (isMatch.isAvailable && isMatch.value) return isMatch;
  if (!hasExistingTarget.isAvailable) return hasExistingTarget;
  return hasExistingTarget.value ? isMatch : createUnavailableReading("targetDeleted");
}

function hasCommonItem(first: readonly string[], second: readonly string[]): boolean {
  return first.some((item) => second.includes(item));
}

export const CONDITION_EVALUATORS: {
  [Type in FactConditionType]: ConditionEvaluator<ConditionParams[Type]>;
} = {
  anyCall: { factNames: [], evaluate: () => createReading(true) },

  contactIs: {
    factNames: ["contacts", "currentContactIds"],
    evaluate({ contactIds }, { facts }) {
      const idMap = facts.get("currentContactIds");
      const getCurrentId = (id: string) => (idMap.isAvailable ? idMap.value[id] : id);
      return requireExistingTarget(
        mapReading(facts.get("contacts"), (contacts) =>
          contacts.some((contact) => contactIds.some((id) => getCurrentId(id) === contact.id)),
        ),
        mapReading(idMap, (currentIds) => contactIds.some((id) => id in currentIds)),
      );
    },
  },

  inGroup: {
    factNames: ["contacts", "existingGroupIds"],
    evaluate: ({ groupIds }, { facts }) =>
      requireExistingTarget(
        mapReading(facts.get("contacts"), (contacts) =>
          contacts.some((contact) => hasCommonItem(groupIds, contact.groupIds)),
        ),
        mapReading(facts.get("existingGroupIds"), (ids) => hasCommonItem(groupIds, ids)),
      ),
  },

  notInContacts: {
    factNames: ["contacts"],
    evaluate: (_, { facts }) => mapReading(facts.get("contacts"), ({ length }) => length === 0),
  },

  inSpamList: {
    factNames: ["spamPattern"],
    evaluate: (_, { facts }) => mapReading(facts.get("spamPattern"), (pattern) => pattern !== null),
  },

  numberMatches: {
    factNames: [],
    evaluate: ({ pattern }, { call }) =>
      createReading(call.number !== null && matchesPattern(pattern, call.number)),
  },

  anonymous: { factNames: [], evaluate: (_, { call }) => createReading(call.number === null) },

  simIs: {
    factNames: [],
    evaluate: ({ subscriptionId }, { call }) =>
      call.subscriptionId === null
        ? createUnavailableReading("unknownSim")
        : createReading(call.subscriptionId === subscriptionId),
  },

  calendarBusy: {
    factNames: ["busyEvents", "existingCalendarIds"],
    evaluate: ({ calendarIds, keyword }, { facts }) =>
      requireExistingTarget(
        mapReading(facts.get("busyEvents"), (events) =>
          events.some(
            ({ calendarId, title }) =>
              calendarIds.includes(calendarId) &&
              (keyword === null || title.toLowerCase().includes(keyword.toLowerCase())),
          ),
        ),
        mapReading(facts.get("existingCalendarIds"), (ids) => hasCommonItem(calendarIds, ids)),
      ),
  },

  bluetoothConnected: {
    factNames: ["bluetoothAddresses"],
    evaluate: ({ deviceAddresses }, { facts }) =>
      mapReading(facts.get("bluetoothAddresses"), (connectedAddresses) =>
        hasCommonItem(deviceAddresses, connectedAddresses),
      ),
  },

  wifiConnected: {
    factNames: ["wifiSsid"],
    evaluate: ({ ssids }, { facts }) =>
      mapReading(facts.get("wifiSsid"), (ssid) => ssid !== null && ssids.includes(ssid)),
  },

  timeWindow: {
    factNames: [],
    evaluate: (window, { call }) => createReading(isInsideTimeWindow(window, call.startedAt)),
  },

  repeatCaller: {
    factNames: ["activity"],
    evaluate: ({ windowMinutes }, { call, facts }) =>
      mapReading(facts.get("activity"), ({ incomingTimes }) =>
        incomingTimes.some((time) => {
          const ageMs = call.startedAt - time;
          return ageMs >= MIN_REPEAT_INTERVAL_MS && ageMs <= windowMinutes * millisecondsInMinute;
        }),
      ),
  },

  recentlyDialed: {
    factNames: ["activity", "isDialingTracked"],
    evaluate({ windowDays }, { call, facts }) {
      const wasDialed = mapReading(
        facts.get("activity"),
        ({ lastDialedAt }) =>
          lastDialedAt !== null && call.startedAt - lastDialedAt <= windowDays * millisecondsInDay,
      );
      if (!wasDialed.isAvailable || wasDialed.value) return wasDialed;
      const isTracked = facts.get("isDialingTracked");
      if (!isTracked.isAvailable) return isTracked;
      return isTracked.value ? wasDialed : createUnavailableReading("permissionDenied");
    },
  },

  internationalNumber: {
    factNames: ["isInternational"],
    evaluate: (_, { facts }) => facts.get("isInternational"),
  },

  regionIs: {
    factNames: ["isInternational"],
    // A range that several countries share, such as +1 800, is from the home country.
    evaluate: ({ regionCodes }, { call: { number, homeRegion }, facts }) =>
      mapReading(facts.get("isInternational"), (isInternational) => {
        if (number === null || !isNumeric(number)) return false;
        if (!isInternational) return regionCodes.includes(homeRegion);
        return regionCodes.some((region) => isNumberFromRegion(number, region));
      }),
  },

  callerVerificationFailed: {
    factNames: [],
    evaluate: (_, { call }) => createReading(call.verificationStatus === "failed"),
  },
};

export function evaluateCondition<Type extends FactConditionType>(
  condition: { type: Type; params: ConditionParams[Type] },
  context: CallContext,
): Reading<boolean> {
  return CONDITION_EVALUATORS[condition.type].evaluate(condition.params, context);
}
