import { parseItems, parseOrNull } from "@/lib/imports/parse-items";

import {
  MAX_PACK_COUNT,
  type Pack,
  packSchema,
  type PackSummary,
  packSummarySchema,
} from "./schema";

/** A route of the pack server. */
export interface PackResource<Value> {
  path: string;
  /** Returns null for a malformed body. */
  parseBody(body: unknown): Value | null;
}

export interface Catalogue {
  packs: PackSummary[];
  invalidPackCount: number;
}

export const CATALOGUE_RESOURCE: PackResource<Catalogue> = {
  path: "/packs",
  parseBody(body) {
    if (!Array.isArray(body) || body.length > MAX_PACK_COUNT) return null;
    const { validItems } = parseItems(body, (item) => parseOrNull(packSummarySchema, item));
    const packs = [...new Map(validItems.map((pack) => [pack.id, pack])).values()];
    if (packs.length === 0 && body.length > 0) return null;
    return { packs, invalidPackCount: body.length - packs.length };
  },
};

export function definePackResource(packId: string): PackResource<Pack> {
  return {
    path: `/packs/${encodeURIComponent(packId)}`,
    parseBody(body) {
      const pack = parseOrNull(packSchema, body);
      return pack?.id === packId ? pack : null;
    },
  };
}
