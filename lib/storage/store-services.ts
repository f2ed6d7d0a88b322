import type { Clock } from "@/lib/services/system";
import type { CallServices } from "@/lib/services/types";

export type StoreServices = Pick<CallServices, "database" | "clock" | "ids">;

/** The current time in the format of every stored date. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
