import { ignoreError } from "@/lib/ignore-error";
import { LICENSE_DOCUMENT } from "@/lib/license/document";
import { RULES_DOCUMENT } from "@/lib/rules/document";
import type { CallControl } from "@/lib/services/call-control";
import type { Settings } from "@/lib/settings/types";

import { type Change, commitChanges, type StorageContext } from "./context";
import { createDocument, type DocumentDefinition } from "./document";
import { buildRuleMirror, buildTransitionMirror } from "./rule-mirror";
import type { Configuration, DocumentValidators } from "./types";

/** The settings, license and rules, and the native mirror that derives from them. */
export function createConfigurationRepository(
  context: StorageContext,
  settingsDefinition: DocumentDefinition<Settings>,
  writeRuleMirror: CallControl["writeRuleMirror"],
) {
  const documents = {
    settings: createDocument(context, settingsDefinition),
    license: createDocument(context, LICENSE_DOCUMENT),
    rules: createDocument(context, RULES_DOCUMENT),
  };

  async function loadConfiguration(): Promise<Configuration> {
    const [settings, license, rules] = await Promise.all([
      documents.settings.load(),
      documents.license.load(),
      documents.rules.load(),
    ]);
    return { settings, license, rules };
  }

  function stageDifferences(current: Configuration, next: Configuration): Change[] {
    return [
      next.settings !== current.settings && documents.settings.stageValue(next.settings),
      next.license !== current.license && documents.license.stageValue(next.license),
      next.rules !== current.rules && documents.rules.stageValue(next.rules),
    ].filter((change) => change !== false);
  }

  async function repairCopies(): Promise<void> {
    await Promise.allSettled(Object.values(documents).map((document) => document.repairCopy()));
  }

  /** Commits `update` and `otherChanges` in one transaction. */
  async function saveConfiguration(
    update: Partial<Configuration>,
    otherChanges: Change[] = [],
  ): Promise<void> {
    const current = await loadConfiguration();
    const next = { ...current, ...update };
    const changes = stageDifferences(current, next);
    if (changes.length === 0) return commitChanges(context.values, otherChanges);

    const mirror = buildRuleMirror(next);
    const transitionMirror = buildTransitionMirror(buildRuleMirror(current), mirror);
    if (transitionMirror) await writeRuleMirror(transitionMirror);

    await commitChanges(context.values, [...changes, ...otherChanges]);
    context.publish({ type: "configurationChanged", configuration: next });

    // If this fails, the mirror only says "active" too often until maintenance repairs it.
    await writeRuleMirror(mirror).catch(ignoreError);
    await repairCopies();
  }

  return {
    loadConfiguration,
    saveConfiguration,
    repairCopies,
    repairMirror: async () => writeRuleMirror(buildRuleMirror(await loadConfiguration())),

    async loadValidated(validators: DocumentValidators): Promise<Configuration> {
      await loadConfiguration();
      return {
        settings: await documents.settings.loadValidated(validators.settings),
        license: await documents.license.loadValidated(validators.license),
        rules: await documents.rules.loadValidated(validators.rules),
      };
    },

    async quarantineIfCorrupt(validators: DocumentValidators): Promise<void> {
      await documents.settings.quarantineIfCorrupt(validators.settings);
      await documents.license.quarantineIfCorrupt(validators.license);
      await documents.rules.quarantineIfCorrupt(validators.rules);
    },
  };
}
