import { assignPriorities } from "@/lib/rules/rule-list";
import type { Rule } from "@/lib/rules/types";

import { advanceTime } from "./editor-driver";
import { renderApp, type RenderAppOptions, type TestPhone } from "./render-app";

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

export const listStoredRules = (phone: TestPhone) => phone.stores.rules.getState().rules;
