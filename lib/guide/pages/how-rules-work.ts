import { MAX_CONDITIONS_PER_RULE, MAX_QUESTION_LENGTH, MAX_RULE_COUNT } from "@/constants/limits";

import type { GuidePage } from "../types";

export const HOW_RULES_WORK_PAGE: GuidePage = {
  slug: "how-rules-work",
  title: "How rules work",
  summary: "Order, conflicts and safety nets",
  icon: "rule",
  tone: "primary",
  introduction:
    "When in doubt, Ringrule lets a call ring rather than lose it, and holds a call rather than show a number you hid.",
  sections: [
    {
      heading: "From top to bottom",
      paragraphs: [
        "On each call, the rules that are switched on for that direction run in order. Drag a rule to move it.",
        "A rule matches when all of its conditions are true, or any of them, as you choose. Then its actions run and the next rule gets its turn, unless “Stop after this rule” is on. That starts off, so that a SIM rule can’t cut off a rule that hides your number.",
        "A new rule goes last. An incoming Allow rule, and a SIM rule for contacts or groups, go first.",
      ],
    },
    {
      heading: "When rules disagree",
      paragraphs: [
        "The first Block or Reject wins, and no more rules run. It overrides an earlier Silence.",
        "An Allow overrides any Block, Reject or Silence below it, but not a Silence above it.",
        "The first rule that chooses a SIM wins, even while that SIM is off.",
        "A rule that can never act, because one above it always decides first, shows a warning.",
      ],
    },
    {
      heading: "When something can’t be checked",
      paragraphs: [
        "A condition is false when Ringrule can’t check it, even with NOT. That happens when a permission is off, or when all of its contacts, groups or calendars were deleted. The rule shows a warning, and History gives the reason.",
        "So a rule that hides your number from a contact does nothing while contacts access is off.",
      ],
      control: { type: "route", label: "About permissions", route: "/guide/permissions" },
    },
    {
      heading: "Calls that no rule touches",
      paragraphs: [
        "Calls to and from emergency numbers always go through unchanged. That means exactly 112, 911 and your local emergency numbers, not numbers that start the same way.",
        "Short codes you dial, such as voicemail, and codes like *#06# are left alone too.",
      ],
    },
    {
      heading: "If time runs out",
      paragraphs: [
        "Android gives Ringrule a few seconds for each call. If that isn’t enough, an incoming call rings and History says “Timeout”.",
        "An outgoing call is ended instead, and dialed again once your rules have finished. The same happens when a rule that hides your number hits an error, such as contacts that won’t load.",
        "If the call can’t go out within 15 seconds, a “Call not placed” notification lets you call hidden or without rules. Dialing another call drops the one that was waiting.",
      ],
    },
    {
      heading: "Pausing",
      paragraphs: [
        "Expecting a call? On Rules, pause incoming rules for 15 minutes, an hour or until tomorrow. They resume by themselves. Outgoing rules keep running, so a pause never shows your number.",
      ],
    },
    {
      heading: "Limits",
      paragraphs: [
        `A rule needs a name, a condition and an action. You can have ${MAX_RULE_COUNT} rules with up to ${MAX_CONDITIONS_PER_RULE} conditions each, and a question can be ${MAX_QUESTION_LENGTH} characters long.`,
      ],
    },
  ],
};
