import {
  MAX_NOTE_LENGTH,
  MAX_PATTERN_DIGIT_COUNT,
  MAX_SPAM_ENTRY_COUNT,
  MIN_RANGE_DIGIT_COUNT,
} from "@/constants/limits";
import { formatCount } from "@/lib/text";

import type { GuidePage } from "../types";

export const SPAM_LIST_PAGE: GuidePage = {
  slug: "spam-list",
  title: "The spam list",
  summary: "Numbers, ranges and imports",
  icon: "block",
  tone: "danger",
  introduction:
    "The spam list holds the numbers you don’t want to hear from. A rule decides what happens to them.",
  sections: [
    {
      heading: "It needs a rule",
      paragraphs: [
        "The list blocks nothing by itself. While no working rule uses it, the Spam list says so and offers one: IF in spam list AND not in contacts THEN block.",
        "Without contacts access it offers IF in spam list THEN block. Android then keeps your contacts’ calls away from Ringrule, so they still ring.",
      ],
      control: { type: "route", label: "Open the spam list", route: "/spam" },
    },
    {
      heading: "Numbers and ranges",
      paragraphs: [
        `Enter a whole number, or end with * for a range: +1900* matches every number that starts with +1900. A range needs at least ${MIN_RANGE_DIGIT_COUNT} digits before the *.`,
        "Spaces, dashes, dots and brackets are ignored. A number without a country code gets your home country’s, and you see the result before you save. Changing your home country later doesn’t change saved entries.",
      ],
    },
    {
      heading: "If the wrong call is blocked",
      paragraphs: [
        "Open the call in History and tap “Always allow this caller”. That puts an Allow rule above your other rules. You can also edit or delete the spam entry from there.",
        "Before you save or import a range, Ringrule names the saved contacts that it covers.",
      ],
      control: { type: "route", label: "Open History", route: "/history" },
    },
    {
      heading: "Hits",
      paragraphs: [
        "An entry gains a hit each time a matching rule uses it. When several entries fit a call, the most specific one gets the hit.",
      ],
    },
    {
      heading: "Lists and packs",
      paragraphs: [
        "You can import a CSV or text file, or paste a list. A preview shows what will be added, what you already have and what is skipped.",
        "Imported numbers, including those from a rule pack, take effect as soon as a rule that uses the spam list is on. Removing a pack removes its rules and its numbers, except those that another pack of yours also has.",
      ],
    },
    {
      heading: "Limits",
      paragraphs: [
        `The list holds ${formatCount(MAX_SPAM_ENTRY_COUNT, "entry", "entries")}. An entry can have ${MAX_PATTERN_DIGIT_COUNT} digits and a note of ${MAX_NOTE_LENGTH} characters.`,
      ],
    },
  ],
};
