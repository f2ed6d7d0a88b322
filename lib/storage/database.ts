import { readActivity } from "@/lib/history/activity-index";
import { addCallToActivity } from "@/lib/history/number-activity";
import { evictSegments, isPurgeDue, purgeHistory } from "@/lib/history/purge";
import { clearHistory, readHistoryPage, stageEvents } from "@/lib/history/repository";
import type { CallEvent } from "@/lib/history/types";
import { ignoreError } from "@/lib/ignore-error";
import type { CallControl } from "@/lib/services/call-control";
import type { KeyValueStorage, PrivateFiles } from "@/lib/services/storage";
import type { Clock } from "@/lib/services/system";
import { applySettingsUpdate, defineSettingsDocument } from "@/lib/settings/document";
import { createSpamRepository } from "@/lib/spam/repository";

import { createConfigurationRepository } from "./configuration-repository";
import { commitChanges, type StorageContext } from "./context";
import { isStorageFullError } from "./errors";
import { createNotices } from "./notices";
import type { Database, DatabaseEvent } from "./types";
import { createValueStore } from "./value-store";
import { createWriteQueue } from "./write-queue";

export interface DatabaseOptions {
  storage: KeyValueStorage;
  files: PrivateFiles;
  clock: Clock;
  writeRuleMirror: CallControl["writeRuleMirror"];
  /** The home region of a first run, as an ISO 3166 code. */
  getDefaultRegion(): Promise<string | null>;
}

const getCacheKey = (name: string) => `cache/${name}`;

/** Everything that this module imports loads on the call path: no zod, zustand or React. */
export function createDatabase(options: DatabaseOptions): Database {
  const { storage, files, clock, writeRuleMirror, getDefaultRegion } = options;
  const listeners = new Set<(event: DatabaseEvent) => void>();
  const publish = (event: DatabaseEvent) => listeners.forEach((listener) => listener(event));
  const values = createValueStore(storage);
  const notices = createNotices(values, publish);
  const context: StorageContext = { values, files, notices, publish };

  const enqueue = createWriteQueue();
  const settingsDefinition = defineSettingsDocument(clock, getDefaultRegion);
  const repository = createConfigurationRepository(context, settingsDefinition, writeRuleMirror);
  const spam = createSpamRepository(context);
  const queuedEvents = new Set<CallEvent>();

  /** While storage is full, evicts the oldest history and runs `task` again. */
  function enqueueWithEviction(task: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      for (let segmentCount = 1; ; segmentCount *= 2) {
        try {
          return await task();
        } catch (error) {
          const canRetry =
            isStorageFullError(error) && (await evictSegments(context, segmentCount));
          if (!canRetry) throw error;
        }
      }
    });
  }

  async function writeCall(event: CallEvent, hitSpamPattern: string | null): Promise<void> {
    const changes = [await stageEvents(context, [event])];
    const hit = hitSpamPattern === null ? null : await spam.stageHit(hitSpamPattern, event.at);
    await commitChanges(values, hit ? [...changes, hit] : changes);
  }

  async function purgeExpiredHistory(): Promise<void> {
    const { settings } = await repository.loadConfiguration();
    await purgeHistory(context, settings.retentionDays, clock.getEpochMs());
  }

  async function purgeIfDue(): Promise<void> {
    if (await isPurgeDue(context, clock.getEpochMs())) await purgeExpiredHistory();
  }

  async function runSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
    for (const step of steps) await enqueue(step).catch(ignoreError);
  }

  const repairSteps = [
    repository.repairMirror,
    repository.repairCopies,
    spam.repairCopy,
    values.sweepTombstones,
    notices.saveActiveNotices,
  ];

  return {
    loadConfiguration: repository.loadConfiguration,
    findSpamPattern: spam.findPattern,

    async getNumberActivity(number) {
      const events = [...queuedEvents].filter((event) => event.number === number);
      // An event that commits during the read is applied twice, which gives the same activity.
      return events.reduce(addCallToActivity, await readActivity(context, number));
    },

    async recordCall(event, hitSpamPattern) {
      queuedEvents.add(event);
      try {
        await enqueueWithEviction(() => writeCall(event, hitSpamPattern));
      } catch (error) {
        await notices.saveNotice("callNotLogged");
        throw error;
      } finally {
        queuedEvents.delete(event);
      }
    },

    updateSettings: (update) =>
      enqueueWithEviction(async () => {
        const { settings } = await repository.loadConfiguration();
        await repository.saveConfiguration({
          settings: applySettingsUpdate(settings, update),
        });
        if (update.retentionDays !== undefined) await purgeExpiredHistory().catch(ignoreError);
      }),

    updateLicense: (license) =>
      enqueueWithEviction(() => repository.saveConfiguration({ license })),

    updateRules: (update) =>
      enqueueWithEviction(async () => {
        await repository.saveConfiguration({
          rules: update((await repository.loadConfiguration()).rules),
        });
      }),

    updateLists: (update) =>
      enqueueWithEviction(async () => {
        const { rules } = await repository.loadConfiguration();
        const spamEntries = await spam.loadEntries();
        const next = update({ rules, spamEntries });
        const changes =
          next.spamEntries === spamEntries ? [] : [spam.stageEntries(next.spamEntries)];
        await repository.saveConfiguration({ rules: next.rules }, changes);
        await spam.repairCopy().catch(ignoreError);
      }),

    runMaintenance: () => runSteps([...repairSteps, purgeIfDue]),
    // Loading the index restores a lost spam list together with the other documents.
    runStartupMaintenance: () => runSteps([...repairSteps, spam.loadIndex, purgeExpiredHistory]),

    loadValidatedConfiguration: (validators) => enqueue(() => repository.loadValidated(validators)),
    loadSpamEntries: (isValid) => enqueue(() => spam.loadEntries(isValid)),
    quarantineCorruptData: (validators) =>
      enqueueWithEviction(async () => {
        await repository.quarantineIfCorrupt(validators);
        await spam.quarantineIfCorrupt(validators.spamEntries);
      }),

    readHistoryPage: (cursor, size, isValid) => readHistoryPage(context, cursor, size, isValid),
    appendEvents: (events) =>
      enqueue(async () => commitChanges(values, [await stageEvents(context, events)])),
    clearHistory: () => enqueue(() => clearHistory(context)),

    readCachedValue: (name) =>
      enqueue(() => values.readValue(getCacheKey(name))).then(
        (stored) => stored?.data ?? null,
        () => null,
      ),
    writeCachedValue: (name, value) =>
      enqueue(async () => {
        // The read rejects for a newer format, and finds the chunks that the write replaces.
        await values.readValue(getCacheKey(name));
        await values.commit([[getCacheKey(name), value ?? null]]);
      }),

    listNotices: notices.listNotices,
    dismissNotice: notices.dismissNotice,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
