import { ignoreError } from "@/lib/ignore-error";
import { listCandidatePatterns } from "@/lib/phone/pattern";
import type { Change, StorageContext } from "@/lib/storage/context";
import { createDocument, type DocumentDefinition } from "@/lib/storage/document";
import { isRecord } from "@/lib/storage/format";
import { createLazyValue } from "@/lib/storage/lazy-value";
import { readValidValues } from "@/lib/storage/recovery";
import type { Validator } from "@/lib/storage/types";
import type { Write } from "@/lib/storage/value-store";

import type { SpamEntry } from "./types";

/** The normalized patterns alone, which is all that a call reads. */
const INDEX_KEY = "spam-index";

/** Hits since the list was last written. They have their own key so that a hit writes few bytes. */
interface NewHits {
  count: number;
  lastHitAt: string;
}

const HITS_KEY_PREFIX = "spam-hits/";

const getHitsKey = (pattern: string) => HITS_KEY_PREFIX + pattern;
const listPatterns = (entries: SpamEntry[]) => entries.map(({ normalized }) => normalized);
const isNewHits = (value: unknown) =>
  isRecord(value) && Number.isInteger(value.count) && typeof value.lastHitAt === "string";
const isPatternList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((pattern) => typeof pattern === "string");

const SPAM_DOCUMENT: DocumentDefinition<SpamEntry[]> = {
  key: "spam-list",
  isWellFormed: (value) =>
    Array.isArray(value) &&
    value.every((entry) => isRecord(entry) && typeof entry.normalized === "string"),
  createDefault: () => [],
  listDerivedWrites: (entries) => [[INDEX_KEY, listPatterns(entries)]],
};

function addHits(entry: SpamEntry, { count, lastHitAt }: NewHits): SpamEntry {
  return { ...entry, hits: entry.hits + count, lastHitAt };
}

/** Only `findPattern` and `loadIndex` may run outside the write queue. */
export function createSpamRepository(context: StorageContext) {
  const document = createDocument(context, SPAM_DOCUMENT);
  /** The list with all of its hits. Null until a screen needs it. */
  let cachedList: { entries: SpamEntry[]; hitsKeys: Set<string> } | null = null;

  const index = createLazyValue(async () => {
    const storedPatterns = (await context.values.readValue(INDEX_KEY))?.data;
    if (isPatternList(storedPatterns)) return new Set(storedPatterns);

    const patterns = listPatterns(await document.load());
    await context.values.commit([[INDEX_KEY, patterns]]).catch(ignoreError);
    return new Set(patterns);
  });

  function setCachedList(entries: SpamEntry[], hitsKeys: Iterable<string>): void {
    cachedList = { entries, hitsKeys: new Set(hitsKeys) };
    context.publish({ type: "spamEntriesChanged", entries });
  }

  async function loadEntries(isValid = SPAM_DOCUMENT.isWellFormed): Promise<SpamEntry[]> {
    if (cachedList) return cachedList.entries;

    await index.getValue();
    const storedEntries = await document.loadValidated(isValid);
    // Few entries have new hits, so listing the keys is quicker than reading one for each entry.
    const keys = await context.values.listKeys();
    const hitsKeys = keys.filter((key) => key.startsWith(HITS_KEY_PREFIX));
    const newHits = await readValidValues<NewHits>(context, hitsKeys, isNewHits);
    const entries = storedEntries.map((entry) => {
      const hits = newHits.get(getHitsKey(entry.normalized));
      return hits ? addHits(entry, hits) : entry;
    });
    index.setValue(new Set(listPatterns(entries)));
    setCachedList(entries, newHits.keys());
    return entries;
  }

  /** `entries` derive from `loadEntries` and so include the new hits, whose keys are deleted. */
  function stageEntries(entries: SpamEntry[]): Change {
    const change = document.stageValue(entries);
    const deletions = Array.from(cachedList?.hitsKeys ?? [], (key): Write => [key, null]);
    return {
      writes: [...change.writes, ...deletions],
      onCommit() {
        change.onCommit();
        index.setValue(new Set(listPatterns(entries)));
        setCachedList(entries, []);
      },
    };
  }

  /** Null when the entry was deleted during the call. */
  async function stageHit(pattern: string, lastHitAt: string): Promise<Change | null> {
    if (!(await index.getValue()).has(pattern)) return null;
    const key = getHitsKey(pattern);
    const earlierHits = (await readValidValues<NewHits>(context, [key], isNewHits)).get(key);
    return {
      writes: [[key, { count: (earlierHits?.count ?? 0) + 1, lastHitAt }]],
      onCommit() {
        if (!cachedList) return;
        const entries = cachedList.entries.map((entry) =>
          entry.normalized === pattern ? addHits(entry, { count: 1, lastHitAt }) : entry,
        );
        setCachedList(entries, [...cachedList.hitsKeys, key]);
      },
    };
  }

  return {
    loadIndex: index.getValue,
    loadEntries,
    stageEntries,
    stageHit,
    repairCopy: document.repairCopy,

    async findPattern(number: string): Promise<string | null> {
      const patterns = await index.getValue();
      return listCandidatePatterns(number).find((pattern) => patterns.has(pattern)) ?? null;
    },

    async quarantineIfCorrupt(isValid: Validator): Promise<void> {
      await document.quarantineIfCorrupt(isValid);
      await loadEntries(isValid);
    },
  };
}
