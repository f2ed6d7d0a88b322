import { PERMISSION_NAMES } from "@/lib/services/permissions";

import type { GuidePage } from "../types";

export const ROLES_PAGE: GuidePage = {
  slug: "roles",
  title: "Rules don’t run",
  summary: "Call screening and call redirection",
  icon: "phone-callback",
  tone: "primary",
  introduction:
    "Android shows your calls only to the apps you choose: one for incoming calls and one for outgoing calls.",
  sections: [
    {
      heading: "Check both roles",
      paragraphs: [
        "Without call screening, incoming rules do nothing. Without call redirection, outgoing rules do nothing and your number isn’t hidden.",
      ],
      control: { type: "permissions", names: ["callScreening", "callRedirection"] },
    },
    {
      heading: "If Android doesn’t ask",
      steps: [
        "Open your phone’s Settings, then Apps, then Default apps.",
        "Under “Caller ID & spam app”, choose Ringrule.",
        "Under “Call redirecting app”, choose Ringrule.",
      ],
      paragraphs: ["The names differ a little between phones."],
    },
    {
      heading: "Another app took over",
      paragraphs: [
        "Only one app can have each role. Setting up another call blocker, or an app such as Google Voice, takes it from Ringrule. Rules then shows a banner until you give it back.",
      ],
    },
    {
      heading: "Still not working?",
      paragraphs: [
        "Check that the rule is switched on, that rules aren’t paused and that your trial hasn’t ended. If the call is in History, tap it to see what each rule made of it.",
        "After a restart, rules run once you’ve unlocked your phone. Calls in apps such as WhatsApp don’t pass through Ringrule.",
      ],
      control: { type: "route", label: "Check battery settings", route: "/guide/battery" },
    },
  ],
};

export const PERMISSIONS_PAGE: GuidePage = {
  slug: "permissions",
  title: "Permissions",
  summary: "What each one is for",
  icon: "verified-user",
  tone: "success",
  introduction:
    "Every permission is optional. A condition whose permission is off is false, and its rule shows a warning.",
  sections: [
    { heading: "On this phone", control: { type: "permissions", names: PERMISSION_NAMES } },
    {
      heading: "What they’re for",
      paragraphs: [
        "Contacts: to recognize people and groups. Without it, Android doesn’t show Ringrule calls from your contacts at all.",
        "Phone: to see your SIMs, to dial a held call again, and to end a ringing call after your answer.",
        "Calendar: to see whether you’re in a meeting. Ringrule never changes an event.",
        "Bluetooth: to see which paired device is connected. Android calls it “Nearby devices”.",
        "Location: only to read the Wi-Fi name, which Android counts as a location. Choose precise location and “Allow all the time”, because calls come while the app is closed.",
        "Notifications: for Yes/No questions and warnings.",
      ],
    },
    {
      heading: "Outgoing rules need three",
      paragraphs: [
        "Turning on an outgoing rule asks for call redirection, phone access and notifications. With those, Ringrule can dial a held call again, or tell you that it couldn’t.",
      ],
    },
    {
      heading: "If one gets switched off",
      paragraphs: [
        "Android can take permissions from apps you haven’t opened in months. When Ringrule notices during a call that a rule has lost one, it sends you one notification.",
        "Once you’ve refused a permission twice, Android stops asking. Fix then opens the settings page where you can allow it.",
      ],
    },
  ],
};
