import { assignPriorities } from "@/lib/rules/rule-list";
import type { Rule } from "@/lib/rules/types";
import { advanceTime } from "@/tests/screens/support/app-commands";
import { renderApp, type RenderAppOptions } from "@/tests/screens/support/render-app";

/** Starts the app with `rules` stored under their own ids, in the order given. */
export async function renderWithRules(rules: Rule[], options: RenderAppOptions = {}) {
  const phone = await renderApp({
    ...options,
    async seed(testPhone) {
      await testPhone.services.database.updateRules(() => assignPriorities(rules));
      await options.seed?.(testPhone);
    },
  });
  await advanceTime();
  return phone;
}
