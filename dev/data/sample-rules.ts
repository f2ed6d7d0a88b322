import type * as z from "zod";

import type { ruleFieldsSchema } from "@/lib/rules/schema";
import type { SpamEntryInput } from "@/lib/spam/types";

import { CAR_AUDIO } from "../sample-device";

type SampleRule = z.input<typeof ruleFieldsSchema> & { enabled?: boolean };

const IN_FAMILY = {
  type: "inGroup",
  params: { groupIds: ["family"] as string[] },
  displayNames: { family: "Family" },
} as const;

export const SAMPLE_RULES: SampleRule[] = [
  {
    name: "Family always rings",
    direction: "incoming",
    stopAfterMatch: true,
    conditions: [IN_FAMILY],
    actions: [{ type: "allow" }],
  },
  {
    name: "Block spam",
    direction: "incoming",
    conditions: [{ type: "inSpamList" }, { type: "notInContacts" }],
    actions: [{ type: "block" }],
  },
  {
    name: "No hidden callers",
    direction: "incoming",
    conditions: [{ type: "anonymous" }],
    actions: [{ type: "reject" }],
  },
  {
    name: "Quiet in meetings",
    direction: "incoming",
    conditions: [
      {
        type: "calendarBusy",
        params: { calendarIds: ["work"] },
        displayNames: { work: "Work calendar" },
      },
      { ...IN_FAMILY, negate: true },
    ],
    actions: [{ type: "silence" }],
  },
  {
    name: "Driving",
    direction: "incoming",
    enabled: false,
    conditions: [
      {
        type: "bluetoothConnected",
        params: { deviceAddresses: [CAR_AUDIO.address] },
        displayNames: { [CAR_AUDIO.address]: CAR_AUDIO.name },
      },
      { type: "notInContacts" },
    ],
    actions: [{ type: "reject" }],
  },
  {
    name: "Hide my number",
    direction: "outgoing",
    conditions: [
      { type: "inGroup", params: { groupIds: ["clients"] }, displayNames: { clients: "Clients" } },
    ],
    actions: [{ type: "addHidePrefix" }],
  },
  {
    name: "Work calls on the work SIM",
    direction: "outgoing",
    conditions: [
      { type: "inGroup", params: { groupIds: ["work"] }, displayNames: { work: "Work" } },
    ],
    actions: [{ type: "chooseSim", params: { subscriptionId: 2 }, displayNames: { 2: "Work" } }],
  },
  {
    name: "Ask for strangers",
    direction: "outgoing",
    conditions: [
      { type: "notInContacts" },
      { type: "question", params: { text: "Hide your number?", defaultAnswer: true } },
    ],
    actions: [{ type: "addHidePrefix" }],
  },
];

/** Oldest first. */
export const SAMPLE_SPAM_ENTRIES: SpamEntryInput[] = [
  { pattern: "010 555 0163", note: "Survey" },
  { pattern: "+881*", note: "Satellite one-ring calls" },
  { pattern: "070 555 0119", note: "Fake bank call" },
  { pattern: "+4470*", note: "Personal numbers, premium rate" },
  { pattern: "020 555 0177", note: "“Energy contract”" },
  { pattern: "+33162*", note: "Telemarketing from France" },
  { pattern: "+1800*", note: "Toll-free robocalls" },
];
