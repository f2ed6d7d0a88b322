import type { RuleDefinition } from "@/lib/rules/types";
import type { SpamEntry } from "@/lib/spam/types";

export interface ImportedRule {
  definition: RuleDefinition;
  enabled: boolean;
  needsReview: boolean;
  sourcePackId: string | null;
  dependentPackIds?: string[];
}

export type ImportedSpamEntry = Omit<SpamEntry, "id">;

/** Validated items from a pack, an export file or a blocklist. */
export interface ImportBatch {
  rules: ImportedRule[];
  spamEntries: ImportedSpamEntry[];
  /** Compares rules only with stored ones. An export may hold one rule twice, one copy turned off. */
  keepsRepeatedRules?: boolean;
}

/** A batch, and the names of the items that were left out of it because they are invalid. */
export interface ParsedImport {
  batch: ImportBatch;
  invalidLabels: { rules: string[]; spamEntries: string[] };
}

/** A batch split against the stored data. An item that repeats within the batch is a duplicate. */
export interface ImportPlan {
  additions: ImportBatch;
  duplicates: ImportBatch;
  /** For the user: why the additions do not fit. Null when they do. */
  limitMessage: string | null;
}

export interface ImportResult extends ImportPlan {
  addedRuleIds: string[];
}

/** Each command changes the rules and the spam list in one transaction, or rejects with a `UserError`. */
export interface ImportCommands {
  /** Changes nothing. */
  previewImport(batch: ImportBatch): Promise<ImportPlan>;
  /** Appends the rules in batch order. Adds nothing when the batch exceeds a limit. */
  importBatch(batch: ImportBatch): Promise<ImportResult>;
  /** Keeps the items that the user added and those that another imported pack depends on. */
  removePack(packId: string): Promise<void>;
}
