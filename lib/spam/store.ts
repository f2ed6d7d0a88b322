import { createStore } from "zustand/vanilla";

import { MAX_NOTE_LENGTH, MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import { parsePattern } from "@/lib/phone/pattern";
import type { RegionCode } from "@/lib/phone/region";
import { CorruptDataError, throwSaveError } from "@/lib/storage/errors";
import { getTimestamp, saveWithResult, type StoreServices } from "@/lib/storage/store-services";
import { DOCUMENT_VALIDATORS } from "@/lib/storage/validators";
import { formatCount } from "@/lib/text";
import { UserError } from "@/lib/user-error";

import type { SpamEntry, SpamEntryInput, SpamState } from "./types";

function parseNote(input: SpamEntryInput): string | null {
  const note = input.note?.trim() || null;
  if (note === null || note.length <= MAX_NOTE_LENGTH) return note;
  throw new UserError(`A note can have at most ${MAX_NOTE_LENGTH} characters`);
}

function parsePatternFields({ pattern }: SpamEntryInput, homeRegion: RegionCode) {
  const result = parsePattern(pattern, homeRegion);
  if (!result.isValid) throw new UserError(result.message);
  return { pattern: pattern.trim(), normalized: result.normalized, isRange: result.isRange };
}

function getEntry(entries: SpamEntry[], id: string): SpamEntry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw new UserError("This number is no longer in the list.");
  return entry;
}

function checkUniqueness(entries: SpamEntry[], { id, normalized }: SpamEntry): void {
  const isDuplicate = entries.some((entry) => entry.normalized === normalized && entry.id !== id);
  if (isDuplicate) throw new UserError("Already in list");
}

function insertEntry(entries: SpamEntry[], entry: SpamEntry, index: number): SpamEntry[] {
  checkUniqueness(entries, entry);
  if (entries.length >= MAX_SPAM_ENTRY_COUNT) {
    const limit = formatCount(MAX_SPAM_ENTRY_COUNT, "entry", "entries");
    throw new UserError(`Your spam list is full (${limit}). Delete one to make room.`);
  }
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

export function createSpamStore({ database, clock, ids }: StoreServices) {
  /** By id: how many older entries a deleted entry had, which later additions do not change. */
  const olderEntryCounts = new Map<string, number>();

  const readEntries = () => database.loadSpamEntries(DOCUMENT_VALIDATORS.spamEntries);
  const getHomeRegion = async () => (await database.loadConfiguration()).settings.homeRegion;

  async function saveEntry(
    update: (entries: SpamEntry[]) => [entries: SpamEntry[], result: SpamEntry],
  ): Promise<SpamEntry> {
    await readEntries().catch(throwSaveError);
    return saveWithResult(database.updateLists, ({ rules, spamEntries }) => {
      const [nextEntries, entry] = update(spamEntries);
      return [{ rules, spamEntries: nextEntries }, entry];
    });
  }

  const store = createStore<SpamState>((set, get) => ({
    status: "loading",
    isCorrupt: false,
    entries: [],

    async loadEntries() {
      if (get().status === "ready") return;
      set({ status: "loading" });
      try {
        set({ status: "ready", entries: await readEntries() });
      } catch (error) {
        set({ status: "error", isCorrupt: error instanceof CorruptDataError });
      }
    },

    async addEntry(input) {
      const entry: SpamEntry = {
        id: ids.createId(),
        ...parsePatternFields(input, await getHomeRegion()),
        note: parseNote(input),
        hits: 0,
        lastHitAt: null,
        createdAt: getTimestamp(clock),
        sourcePackId: null,
      };
      return saveEntry((entries) => [insertEntry(entries, entry, 0), entry]);
    },

    async updateEntry(id, input) {
      const homeRegion = await getHomeRegion();
      return saveEntry((entries) => {
        const current = getEntry(entries, id);
        // An unchanged pattern keeps its meaning after the home country has changed.
        const isSamePattern = input.pattern.trim() === current.pattern.trim();
        const patternFields = isSamePattern ? {} : parsePatternFields(input, homeRegion);
        const entry = { ...current, ...patternFields, note: parseNote(input) };
        checkUniqueness(entries, entry);
        return [entries.map((other) => (other === current ? entry : other)), entry];
      });
    },

    deleteEntry: (id) =>
      saveEntry((entries) => {
        const entry = getEntry(entries, id);
        olderEntryCounts.set(id, entries.length - entries.indexOf(entry) - 1);
        return [entries.filter((other) => other !== entry), entry];
      }),

    async restoreEntry(entry) {
      await saveEntry((entries) => {
        if (entries.some(({ id }) => id === entry.id)) return [entries, entry];
        const index = entries.length - (olderEntryCounts.get(entry.id) ?? entries.length);
        return [insertEntry(entries, entry, Math.max(index, 0)), entry];
      });
    },
  }));

  database.subscribe((event) => {
    if (event.type !== "spamEntriesChanged") return;
    store.setState({ status: "ready", isCorrupt: false, entries: event.entries });
  });
  return store;
}
