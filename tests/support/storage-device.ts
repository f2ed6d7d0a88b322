import { createMemoryFiles, createMemoryStorage } from "@/dev/fakes/storage";
import type { ImportBatch } from "@/lib/imports/types";
import type { RuleMirror } from "@/lib/services/call-control";
import { createAppStores } from "@/lib/storage/app-stores";
import { createDatabase } from "@/lib/storage/database";
import type { Database } from "@/lib/storage/types";
import { DOCUMENT_VALIDATORS, isValidEvent } from "@/lib/storage/validators";
import { buildCallEvent, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

export const START_MS = Date.parse("2027-01-11T10:00:00.000Z");

export type WriteKind = "multiSet" | "multiRemove" | "writeFile" | "writeRuleMirror";

/** The state that outlives a process. Each `start…` call stands for a new process. */
export function createTestDevice(storageOptions = {}) {
  let idCount = 0;
  const device = {
    storage: createMemoryStorage(storageOptions),
    files: createMemoryFiles(),
    mirror: null as RuleMirror | null,
    region: "NL" as string | null,
    epochMs: START_MS,
    /** Runs before each write. Throw to fail the write, or return a promise to delay it. */
    beforeWrite: (_kind: WriteKind): unknown => undefined,
    writtenLength: 0,
    readKeys: [] as string[],

    startDatabase() {
      return createDatabase({
        clock,
        getDefaultRegion: async () => device.region,
        storage: {
          getAllKeys: () => device.storage.getAllKeys(),
          multiGet(keys) {
            device.readKeys.push(...keys);
            return device.storage.multiGet(keys);
          },
          async multiSet(entries) {
            await device.beforeWrite("multiSet");
            for (const [key, text] of entries) device.writtenLength += key.length + text.length;
            await device.storage.multiSet(entries);
          },
          async multiRemove(keys) {
            await device.beforeWrite("multiRemove");
            await device.storage.multiRemove(keys);
          },
        },
        files: {
          readFile: (fileName) => device.files.readFile(fileName),
          async writeFile(fileName, text) {
            await device.beforeWrite("writeFile");
            device.writtenLength += text.length;
            await device.files.writeFile(fileName, text);
          },
        },
        async writeRuleMirror(mirror) {
          await device.beforeWrite("writeRuleMirror");
          device.mirror = mirror;
        },
      });
    },

    async startApp() {
      const database = device.startDatabase();
      const ids = { createId: () => `id-${++idCount}` };
      const stores = await createAppStores({ database, clock, ids });
      await database.runStartupMaintenance();
      return { database, stores };
    },

    failWrites(kind: WriteKind, message = "disk I/O error") {
      device.beforeWrite = (currentKind) => {
        if (currentKind === kind) throw new Error(message);
      };
    },

    allowWrites() {
      device.beforeWrite = () => undefined;
    },

    /** Holds every write until the returned function is called. */
    blockWrites() {
      let release!: () => void;
      const released = new Promise<void>((resolve) => (release = resolve));
      device.beforeWrite = () => released;
      return release;
    },

    /** What AsyncStorage does when it cannot open its database. */
    deleteStorage() {
      device.storage = createMemoryStorage();
    },

    async readRows(keyPrefix = "") {
      const keys = (await device.storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      return Object.fromEntries(await device.storage.multiGet(keys)) as Record<string, string>;
    },
  };
  const clock = { getEpochMs: () => device.epochMs };
  return device;
}

export async function startTestApp(storageOptions = {}) {
  const device = createTestDevice(storageOptions);
  return { device, ...(await device.startApp()) };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

export async function readAllEvents(database: Database) {
  return (await database.readHistoryPage(null, Infinity, isValidEvent)).events;
}

export function readSpamEntries(database: Database) {
  return database.loadSpamEntries(DOCUMENT_VALIDATORS.spamEntries);
}

export function buildEventAt(epochMs: number, overrides = {}) {
  return buildCallEvent({ at: new Date(epochMs).toISOString(), ...overrides });
}

/** Oldest first, a minute apart, each from another number. */
export function buildEvents(count: number, lastMs = START_MS) {
  return Array.from({ length: count }, (_, index) =>
    buildEventAt(lastMs - (count - 1 - index) * 60_000, { number: `+3161${1_000_000 + index}` }),
  );
}

/** Rules with different indexes are not duplicates. */
export function buildDistinctRule(index: number, overrides = {}) {
  const conditions = [buildCondition("wifiConnected", { params: { ssids: [`Network ${index}`] } })];
  return buildRuleDefinition({ name: `Rule ${index}`, conditions, ...overrides });
}

export function buildPatterns(count: number) {
  return Array.from({ length: count }, (_, index) => `+3120${1_000_000 + index}`);
}

export function buildBatch({
  definitions = [] as ReturnType<typeof buildRuleDefinition>[],
  patterns = [] as string[],
  sourcePackId = null as string | null,
}): ImportBatch {
  return {
    rules: definitions.map((definition) => ({
      definition,
      enabled: true,
      needsReview: false,
      sourcePackId,
    })),
    spamEntries: patterns.map((pattern) => ({
      pattern,
      normalized: pattern,
      isRange: pattern.endsWith("*"),
      note: null,
      hits: 0,
      lastHitAt: null,
      createdAt: new Date(START_MS).toISOString(),
      sourcePackId,
    })),
  };
}
