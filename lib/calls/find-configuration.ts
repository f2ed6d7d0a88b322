import type { Configuration, Database } from "@/lib/storage/types";

import { resolveBeforeReadTimeout } from "./timeouts";

/** For logging, which goes on without the settings: resolves with null if the load fails or hangs. */
export function findConfiguration(database: Database): Promise<Configuration | null> {
  const loadConfiguration = async () => database.loadConfiguration();
  return resolveBeforeReadTimeout(loadConfiguration());
}
