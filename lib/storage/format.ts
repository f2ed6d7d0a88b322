import { NewerFormatError } from "./errors";

const FORMAT_VERSION = 1;

/** A UTF-16 unit takes at most 3 bytes in UTF-8, which keeps every row below 1 MB. */
const MAX_ROW_LENGTH = 300_000;

export type Row = [key: string, text: string];

/** A value is stored in `data`, or its encoded text continues in `chunkCount` further rows. */
export interface Envelope {
  data?: unknown;
  chunkCount?: number;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns an empty envelope for corrupt text. Throws `NewerFormatError`. */
export function decodeEnvelope(text: string): Envelope {
  const parsed = parseJson(text);
  if (!isRecord(parsed) || typeof parsed.version !== "number") return {};
  if (parsed.version > FORMAT_VERSION) throw new NewerFormatError(parsed.version);
  if (parsed.version !== FORMAT_VERSION) return {};
  const { data, chunkCount } = parsed;
  const isChunked = typeof chunkCount === "number" && chunkCount > 0 && chunkCount < 1_000;
  return isChunked ? { chunkCount } : { data };
}

export function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}/chunk/${index}`);
}

/** SQLite stores UTF-8, which cannot represent half of a surrogate pair. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_ROW_LENGTH;
    const end = /[\uD800-\uDBFF]/.test(text.charAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** The first row has `key`; any others are its chunks. */
export function encodeRows(key: string, data: unknown): Row[] {
  const text = encodeValue(data);
  if (text.length <= MAX_ROW_LENGTH) return [[key, text]];

  const chunks = splitText(text);
  const chunkKeys = listChunkKeys(key, chunks.length);
  return [
    [key, JSON.stringify({ version: FORMAT_VERSION, chunkCount: chunks.length })],
    ...chunkKeys.map((chunkKey, index): Row => [chunkKey, chunks[index] ?? ""]),
  ];
}
