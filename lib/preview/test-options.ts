import { listActiveRules } from "@/lib/rules/rule-list";
import type { ConditionType, Rule } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

export interface NamedOption {
  id: string;
  name: string;
}

export interface QuestionOption {
  conditionId: string;
  text: string;
}

/** The environment values that the test form offers. */
export interface TestOptions {
  ssids: string[];
  devices: NamedOption[];
  calendars: NamedOption[];
  questions: QuestionOption[];
  usesMeetingTitle: boolean;
  usesTime: boolean;
  usesVerification: boolean;
  usesHistory: boolean;
}

function listNamedOptions(names: Map<string, string>): NamedOption[] {
  return [...names].map(([id, name]) => ({ id, name }));
}

/** Lists what can change the result, because an enabled rule reads it. */
export function listTestOptions(rules: readonly Rule[], direction: CallDirection): TestOptions {
  const activeRules = listActiveRules(rules, direction);
  const conditions = activeRules.flatMap((rule) => rule.conditions);
  const usesCondition = (type: ConditionType) => conditions.some((item) => item.type === type);

  const ssids = new Set<string>();
  const deviceNames = new Map<string, string>();
  const calendarNames = new Map<string, string>();
  const questions: QuestionOption[] = [];

  for (const { id, type, params, displayNames = {} } of conditions) {
    if (type === "wifiConnected") {
      for (const ssid of params.ssids) ssids.add(ssid);
    } else if (type === "bluetoothConnected") {
      for (const key of params.deviceAddresses) deviceNames.set(key, displayNames[key] ?? key);
    } else if (type === "calendarBusy") {
      for (const key of params.calendarIds) calendarNames.set(key, displayNames[key] ?? key);
    } else if (type === "question") {
      questions.push({ conditionId: id, text: params.text });
    }
  }

  return {
    ssids: [...ssids],
    devices: listNamedOptions(deviceNames),
    calendars: listNamedOptions(calendarNames),
    questions,
    usesMeetingTitle: conditions.some(
      (item) => item.type === "calendarBusy" && item.params.keyword,
    ),
    usesTime: usesCondition("timeWindow"),
    usesVerification: usesCondition("callerVerificationFailed"),
    usesHistory: usesCondition("repeatCaller") || usesCondition("recentlyDialed"),
  };
}

/** Offers the phone's first network, device or calendar where no rule names one. */
export function addDeviceOptions(
  options: TestOptions,
  device: Pick<TestOptions, "ssids" | "devices" | "calendars">,
): TestOptions {
  const selectOptions = <Option>(fromRules: Option[], fromDevice: Option[]) =>
    fromRules.length > 0 ? fromRules : fromDevice.slice(0, 1);

  return {
    ...options,
    ssids: selectOptions(options.ssids, device.ssids),
    devices: selectOptions(options.devices, device.devices),
    calendars: selectOptions(options.calendars, device.calendars),
  };
}
