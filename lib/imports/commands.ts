import { assignPriorities, createRule } from "@/lib/rules/rule-list";
import { throwSaveError } from "@/lib/storage/errors";
import { getTimestamp, saveWithResult, type StoreServices } from "@/lib/storage/store-services";
import type { Lists } from "@/lib/storage/types";
import { DOCUMENT_VALIDATORS } from "@/lib/storage/validators";
import { UserError } from "@/lib/user-error";

import { addDependentPacks, removePackItems } from "./pack-membership";
import { planImport } from "./plan";
import type { ImportCommands } from "./types";

export function createImportCommands({ database, clock, ids }: StoreServices): ImportCommands {
  async function loadLists(): Promise<Lists> {
    try {
      const spamEntries = await database.loadSpamEntries(DOCUMENT_VALIDATORS.spamEntries);
      return { rules: (await database.loadConfiguration()).rules, spamEntries };
    } catch (cause) {
      throw new UserError("Couldn’t read your spam list. Please try again.", { cause });
    }
  }

  async function saveLists<Result>(update: (lists: Lists) => [Lists, Result]): Promise<Result> {
    await loadLists();
    return saveWithResult(database.updateLists, update);
  }

  return {
    previewImport: async (batch) => planImport(await loadLists(), batch),

    importBatch: (batch) =>
      saveLists((storedLists) => {
        const plan = planImport(storedLists, batch);
        if (plan.limitMessage !== null) throw new UserError(plan.limitMessage);

        const { rules, spamEntries } = addDependentPacks(storedLists, plan.duplicates);
        const createdAt = getTimestamp(clock);
        const newRules = plan.additions.rules.map(({ definition, ...state }) => ({
          ...createRule(definition, ids, createdAt),
          ...state,
        }));
        const newEntries = plan.additions.spamEntries.map((entry) => ({
          ...entry,
          id: ids.createId(),
        }));
        const lists = {
          rules: newRules.length > 0 ? assignPriorities([...rules, ...newRules]) : rules,
          spamEntries: newEntries.length > 0 ? [...newEntries, ...spamEntries] : spamEntries,
        };
        return [lists, { ...plan, addedRuleIds: newRules.map(({ id }) => id) }];
      }),

    async removePack(packId) {
      await loadLists();
      await database
        .updateLists(({ rules, spamEntries }) => ({
          rules: assignPriorities(removePackItems(rules, packId)),
          spamEntries: removePackItems(spamEntries, packId),
        }))
        .catch(throwSaveError);
    },
  };
}
