import { TRIAL_DAYS } from "@/constants/limits";

import type { GuidePage } from "../types";

export const TRIAL_PAGE: GuidePage = {
  slug: "trial",
  title: "Trial and unlock",
  summary: `${TRIAL_DAYS} days free, then pay once`,
  icon: "lock-open",
  tone: "primary",
  introduction: `Everything is free for ${TRIAL_DAYS} days from the first time you open Ringrule. One purchase unlocks it for good.`,
  sections: [
    {
      heading: "When the trial ends",
      paragraphs: [
        "All rules stop, including those that hide your number. Calls ring and go out as if Ringrule weren’t there.",
        "If notifications are on, you get a reminder three days before and on the day. Nothing is deleted: you can still view, edit and export your rules.",
      ],
    },
    {
      heading: "Unlocking",
      paragraphs: [
        "Your rules run again the moment you unlock. If the store isn’t available, an unlock code does the same. Enter it under “Restore with code”; that works offline.",
      ],
      control: { type: "route", label: "Open Purchase", route: "/purchase" },
    },
    {
      heading: "A reinstall or a new phone",
      paragraphs: [
        "There’s no account, so your code is your proof of purchase. Copy it from Purchase and keep it somewhere safe.",
      ],
    },
  ],
};

export const PRIVACY_PAGE: GuidePage = {
  slug: "privacy",
  title: "Privacy and your data",
  summary: "What stays on your phone",
  icon: "lock",
  tone: "success",
  introduction:
    "Your calls, contacts, calendar and rules stay on this phone. Ringrule has no account, no ads and no tracking, and it never hears a call.",
  sections: [
    {
      heading: "The one time it goes online",
      paragraphs: [
        "Ringrule uses the internet only to download rule packs when you browse them. The request holds no call data and no identifier for you or your phone.",
      ],
    },
    {
      heading: "History",
      paragraphs: [
        "Calls are kept for 30, 90 or 365 days, as you choose in Settings. You can clear History at any time. If Ringrule runs out of storage, the oldest calls go first.",
      ],
    },
    {
      heading: "The clipboard",
      paragraphs: [
        "With “Format copied numbers” on, Ringrule reads the clipboard when you open or return to it, and Android may tell you so. It remembers only the last number it offered. With the setting off, it never reads the clipboard.",
      ],
    },
    {
      heading: "Backups and a new phone",
      paragraphs: [
        "Android’s cloud backup and phone-to-phone transfer are off for Ringrule, because they would copy your call history. Export your rules and spam list from Settings instead.",
        "An import adds to what you have and never replaces it. A rule with the same conditions and actions as one of yours is skipped, whatever its name.",
        "Rules that name contacts, groups, calendars or SIMs arrive switched off and marked for review, because those differ between phones.",
      ],
      control: { type: "route", label: "Open Settings", route: "/settings" },
    },
  ],
};
