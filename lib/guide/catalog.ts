import { ACTIONS_PAGE } from "./pages/actions";
import { CONDITIONS_PAGE } from "./pages/conditions";
import { GETTING_STARTED_PAGE } from "./pages/getting-started";
import { HOW_RULES_WORK_PAGE } from "./pages/how-rules-work";
import { PERMISSIONS_PAGE, ROLES_PAGE } from "./pages/permissions";
import { PRIVACY_PAGE, TRIAL_PAGE } from "./pages/privacy-and-trial";
import { SPAM_LIST_PAGE } from "./pages/spam-list";
import { BATTERY_PAGE, HIDDEN_CALLERS_PAGE, TEST_HIDE_PREFIX_PAGE } from "./pages/troubleshooting";
import type { GuidePage } from "./types";

/** Keyed by the slug in `/guide/[slug]`, which other screens link to. */
export const GUIDE_GROUPS: readonly { title: string; pages: Record<string, GuidePage> }[] = [
  {
    title: "Basics",
    pages: {
      "getting-started": GETTING_STARTED_PAGE,
      "how-rules-work": HOW_RULES_WORK_PAGE,
      conditions: CONDITIONS_PAGE,
      actions: ACTIONS_PAGE,
      "spam-list": SPAM_LIST_PAGE,
    },
  },
  {
    title: "Troubleshooting",
    pages: {
      roles: ROLES_PAGE,
      permissions: PERMISSIONS_PAGE,
      battery: BATTERY_PAGE,
      "hidden-callers": HIDDEN_CALLERS_PAGE,
      "test-hide-prefix": TEST_HIDE_PREFIX_PAGE,
    },
  },
  { title: "About Ringrule", pages: { trial: TRIAL_PAGE, privacy: PRIVACY_PAGE } },
];

const PAGES_BY_SLUG = new Map(GUIDE_GROUPS.flatMap(({ pages }) => Object.entries(pages)));

export function findGuidePage(slug: string): GuidePage | undefined {
  return PAGES_BY_SLUG.get(slug);
}
