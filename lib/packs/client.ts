import * as z from "zod";

import { ignoreError } from "@/lib/ignore-error";
import { parseOrNull } from "@/lib/imports/parse-items";
import type { PackServer } from "@/lib/services/system";
import type { Services } from "@/lib/services/types";
import { UserError } from "@/lib/user-error";

import type { PackResource } from "./resources";
import { MAX_RESPONSE_LENGTH } from "./schema";

export const REQUEST_TIMEOUT_MS = 8_000;
export const UNREACHABLE_MESSAGE = "Can't reach rule packs – try again";

type ClientServices = Pick<Services, "packServer" | "database" | "clock">;

export interface Download<Value> {
  value: Value;
  savedAtMs: number;
}

const cacheEntrySchema = z.object({ body: z.unknown(), savedAtMs: z.number() });
const getCacheName = (path: string) => `pack-server${path}`;

function checkLength(length: number): void {
  if (length > MAX_RESPONSE_LENGTH) {
    throw new Error(`The body must be at most ${MAX_RESPONSE_LENGTH} long, received ${length}`);
  }
}

async function readBody(response: Response): Promise<unknown> {
  if (response.status !== 200) throw new Error(`Expected status 200, received ${response.status}`);
  checkLength(Number(response.headers.get("Content-Length")));
  const text = await response.text();
  checkLength(text.length);
  return JSON.parse(text.trim());
}

/** The timeout covers the body too, whether or not the transport honors the abort signal. */
async function fetchBody(packServer: PackServer, path: string): Promise<unknown> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`GET ${path} took more than ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([
      packServer.fetchPath(path, controller.signal).then(readBody),
      timeout,
    ]);
  } catch (cause) {
    controller.abort();
    throw new UserError(UNREACHABLE_MESSAGE, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Downloads and caches `resource`. Any failure rejects with a `UserError` and keeps the cache. */
export async function downloadResource<Value>(
  { packServer, database, clock }: ClientServices,
  { path, parseBody }: PackResource<Value>,
): Promise<Download<Value>> {
  const body = await fetchBody(packServer, path);
  const value = parseBody(body);
  if (value === null) {
    throw new UserError(UNREACHABLE_MESSAGE, { cause: new Error(`Malformed body of ${path}`) });
  }
  const savedAtMs = clock.getEpochMs();
  // The cache only serves a later offline visit, so a failed write does not fail the download.
  await database.writeCachedValue(getCacheName(path), { body, savedAtMs }).catch(ignoreError);
  return { value, savedAtMs };
}

export async function readCachedResource<Value>(
  { database }: ClientServices,
  { path, parseBody }: PackResource<Value>,
): Promise<Download<Value> | null> {
  const entry = parseOrNull(cacheEntrySchema, await database.readCachedValue(getCacheName(path)));
  if (entry === null) return null;
  const value = parseBody(entry.body);
  return value === null ? null : { value, savedAtMs: entry.savedAtMs };
}

/** Falls back on the cached copy when the download fails. */
export async function loadResource<Value>(
  services: ClientServices,
  resource: PackResource<Value>,
): Promise<Value> {
  try {
    return (await downloadResource(services, resource)).value;
  } catch (error) {
    const cached = await readCachedResource(services, resource);
    if (cached === null) throw error;
    return cached.value;
  }
}
