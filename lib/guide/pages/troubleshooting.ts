import type { GuidePage } from "../types";

export const BATTERY_PAGE: GuidePage = {
  slug: "battery",
  title: "Battery savers",
  summary: "When rules work only sometimes",
  icon: "battery-alert",
  tone: "warning",
  introduction:
    "Ringrule runs only during a call. Some phones are slow to wake it, and then your rules can’t finish in time.",
  sections: [
    {
      heading: "How to recognize it",
      paragraphs: [
        "History shows “Timeout”, spam rings now and then, questions don’t appear, or an outgoing call ends and dials again.",
      ],
    },
    {
      heading: "Let Ringrule wake up",
      steps: [
        "Open battery settings with the button below.",
        "Find Ringrule. You may have to show all apps first.",
        "Choose “Unrestricted” or “Don’t optimize”.",
      ],
      control: { type: "batterySettings" },
    },
    {
      heading: "Phones with their own battery manager",
      paragraphs: [
        "On Samsung phones, take Ringrule off the lists of sleeping apps. On Xiaomi, Oppo, OnePlus, Vivo and Huawei phones, also allow it to start automatically.",
      ],
    },
  ],
};

export const HIDDEN_CALLERS_PAGE: GuidePage = {
  slug: "hidden-callers",
  title: "Hidden callers",
  summary: "Stopping calls without a number",
  icon: "no-accounts",
  tone: "accent",
  introduction:
    "A call without a number, or marked private or unavailable, shows as “Hidden” in History.",
  sections: [
    {
      heading: "Stop them",
      paragraphs: [
        "Make an incoming rule: IF Hidden caller THEN Reject. The spam list can’t stop them, because there’s no number to match. A rule with Not in contacts catches them too.",
      ],
      control: { type: "route", label: "New rule", route: "/rule/new" },
    },
    {
      heading: "Some are calls you want",
      paragraphs: [
        "Hospitals, doctors and the police often hide their number. Choose Silence instead of Reject to still see those calls, or pause your rules while you’re expecting one.",
      ],
    },
    {
      heading: "If they still ring",
      paragraphs: [
        "Look for the call in History. If it’s there, tap it to see why your rule didn’t match.",
        "If it isn’t, your phone doesn’t pass hidden calls to apps like Ringrule. Use your phone app’s own setting for blocking unknown numbers, or ask your carrier.",
      ],
    },
  ],
};

export const TEST_HIDE_PREFIX_PAGE: GuidePage = {
  slug: "test-hide-prefix",
  title: "Test hiding your number",
  summary: "Check the prefix with your carrier",
  icon: "visibility-off",
  tone: "primary",
  introduction:
    "Ringrule adds the prefix, but your carrier does the hiding. Only a real call shows that it works.",
  sections: [
    {
      heading: "Make a test call",
      steps: [
        "Pick a phone you can look at: your second phone or a friend’s.",
        "Make sure that a Hide my number rule covers its number.",
        "Call it from your usual phone app.",
        "Check that it shows “Private” or “Unknown” instead of your number.",
      ],
      paragraphs: ["Test each SIM, and test again abroad or after you change carriers."],
    },
    {
      heading: "If your number shows or the call fails",
      paragraphs: [
        "Open the call in History. If it doesn’t say “Modified”, the rule didn’t match and the details tell you why.",
        "If it does, try another hide prefix in Settings: #31# on most mobile networks, *67 in the United States and Canada, 141 in the United Kingdom and Ireland. Some carriers have to switch on per-call hiding for you first.",
      ],
      control: { type: "route", label: "Open Settings", route: "/settings" },
    },
    {
      heading: "What a prefix can’t hide",
      paragraphs: [
        "Emergency services always see your number, and toll-free lines may. Text messages and calls in other apps aren’t hidden, and neither are calls before you first unlock your phone after a restart.",
        "Rules that hide your number stop when the trial ends.",
      ],
    },
  ],
};
