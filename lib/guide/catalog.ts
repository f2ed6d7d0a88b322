import { ACTIONS_PAGE } from "./pages/actions";
import { CONDITIONS_PAGE } from "./pages/conditions";
import { GETTING_STARTED_PAGE } from "./pages/getting-started";
import { HOW_RULES_WORK_PAGE } from "./pages/how-rules-work";
import { PERMISSIONS_PAGE, ROLES_PAGE } from "./pages/permissions";
import { PRIVACY_PAGE, TRIAL_PAGE } from "./pages/privacy-and-trial";
import { SPAM_LIST_PAGE } from "./pages/spam-list";
import { BATTERY_PAGE, HIDDEN_CALLERS_PAGE, TEST_HIDE_PREFIX_PAGE } from "./pages/troubleshooting";
import type { GuidePage } from "./types";

export const GUIDE_GROUPS: readonly { title: string; pages: readonly GuidePage[] }[] = [
  {
    title: "Basics",
    pages: [
      GETTING_STARTED_PAGE,
      HOW_RULES_WORK_PAGE,
      CONDITIONS_PAGE,
      ACTIONS_PAGE,
      SPAM_LIST_PAGE,
    ],
  },
  {
    title: "Troubleshooting",
    pages: [ROLES_PAGE, PERMISSIONS_PAGE, BATTERY_PAGE, HIDDEN_CALLERS_PAGE, TEST_HIDE_PREFIX_PAGE],
  },
  { title: "About Ringrule", pages: [TRIAL_PAGE, PRIVACY_PAGE] },
];

/** In reading order. */
export const GUIDE_PAGES = GUIDE_GROUPS.flatMap(({ pages }) => pages);
