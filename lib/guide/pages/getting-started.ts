import type { GuidePage } from "../types";

export const GETTING_STARTED_PAGE: GuidePage = {
  slug: "getting-started",
  title: "Getting started",
  summary: "Your first rule in two minutes",
  icon: "flag",
  tone: "success",
  introduction:
    "A rule says IF something is true, THEN do something with the call. Ringrule works in the background, so you can close it once your rules are set.",
  sections: [
    {
      heading: "Let Ringrule see your calls",
      paragraphs: ["Incoming rules need call screening. Outgoing rules need call redirection."],
      control: { type: "permissions", names: ["callScreening", "callRedirection"] },
    },
    {
      heading: "Make your first rule",
      steps: [
        "On Rules, tap New rule.",
        "Choose incoming or outgoing calls.",
        "Add a condition, such as Hidden caller.",
        "Add an action, such as Reject.",
        "Keep the suggested name or type your own, and save.",
      ],
      control: { type: "route", label: "New rule", route: "/rule/new" },
    },
    {
      heading: "Or start from a pack",
      paragraphs: [
        "Rule packs are ready-made rules and spam numbers. Their rules arrive switched off, so you can read them before you turn them on.",
      ],
      control: { type: "route", label: "Browse rule packs", route: "/packs" },
    },
    {
      heading: "Try it before you trust it",
      paragraphs: [
        "Test a call shows what your rules would do with any number. It places no call and saves nothing. While you edit a rule, Ringrule also shows what it would have done to your past calls.",
      ],
      control: { type: "route", label: "Test a call", route: "/test-call" },
    },
    {
      heading: "See what happened",
      paragraphs: [
        "History lists every call that Ringrule saw, whether or not a rule matched. Tap a call to see which rules acted and why, or to add the caller to your spam list. The Blocked filter includes rejected calls.",
        "A call keeps its explanation after you edit or delete the rule.",
      ],
    },
    {
      heading: "Add country codes to numbers",
      paragraphs: [
        "Copy a number without a country code and open Ringrule, or share the number to it. Ringrule offers it back with your home country’s code. Each copied number is offered once, and your clipboard changes only when you tap Copy.",
      ],
    },
  ],
};
