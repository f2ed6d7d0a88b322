import type { CallEvent } from "@/lib/history/types";
import type {
  Action,
  ActionType,
  Condition,
  ConditionOfType,
  ConditionType,
  Rule,
  RuleDefinition,
} from "@/lib/rules/types";

const CREATED_AT = "2027-01-04T09:00:00.000Z";

const DEFAULT_CONDITION_PARAMS: { [Type in ConditionType]?: ConditionOfType<Type>["params"] } = {
  contactIs: { contactIds: ["client-a"] },
  inGroup: { groupIds: ["family"] },
  numberMatches: { pattern: "+31900*" },
  simIs: { subscriptionId: 1 },
  calendarBusy: { calendarIds: ["work"], keyword: null },
  bluetoothConnected: { deviceAddresses: ["00:11:22:33:44:55"] },
  wifiConnected: { ssids: ["Office"] },
  question: { text: "Hide your number?", defaultAnswer: true },
  timeWindow: { daysOfWeek: [1, 2, 3, 4, 5], startTime: "09:00", endTime: "17:00" },
  repeatCaller: { windowMinutes: 5 },
  recentlyDialed: { windowDays: 7 },
  regionIs: { regionCodes: ["FR"] },
};

let idCount = 0;

function createId(prefix: string): string {
  return `${prefix}-${++idCount}`;
}

export function buildCondition<Type extends ConditionType>(
  type: Type,
  overrides: Partial<ConditionOfType<Type> & { id: string }> = {},
): Condition {
  const params = DEFAULT_CONDITION_PARAMS[type] ?? {};
  return { id: createId("condition"), type, negate: false, params, ...overrides } as Condition;
}

export function buildAction(type: ActionType, params?: Action["params"]): Action {
  const defaultParams = type === "chooseSim" ? { subscriptionId: 2 } : {};
  return { id: createId("action"), type, params: params ?? defaultParams } as Action;
}

/** "IF in spam list THEN block", for incoming calls. */
export function buildRuleDefinition(overrides: Partial<RuleDefinition> = {}): RuleDefinition {
  return {
    name: "Block spam",
    direction: "incoming",
    matchMode: "all",
    stopAfterMatch: false,
    conditions: [buildCondition("inSpamList")],
    actions: [buildAction("block")],
    ...overrides,
  };
}

export function buildRule(overrides: Partial<Rule> = {}): Rule {
  return {
    ...(buildRuleDefinition() as Rule),
    id: createId("rule"),
    enabled: true,
    priority: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    sourcePackId: null,
    needsReview: false,
    ...overrides,
  };
}

/** An incoming call that no rule matched. */
export function buildCallEvent(overrides: Partial<CallEvent> = {}): CallEvent {
  return {
    id: createId("event"),
    direction: "incoming",
    number: "+31612345678",
    contactName: null,
    simSubscriptionId: 1,
    simName: "Personal",
    at: new Date().toISOString(),
    outcome: "allowed",
    ruleId: null,
    ruleName: "",
    trace: { rules: [], omittedRuleCount: 0, skippedRuleCount: 0 },
    notes: [],
    dialedNumber: null,
    verificationStatus: "notVerified",
    environment: {},
    decisionTimeMs: null,
    ...overrides,
  };
}
