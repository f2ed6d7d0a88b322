import type { CallDirection } from "@/lib/services/call-control";

export const DIRECTION_LABELS: Record<CallDirection, string> = {
  incoming: "Incoming",
  outgoing: "Outgoing",
};

export const DIRECTION_OPTIONS = [
  { value: "incoming", label: DIRECTION_LABELS.incoming, icon: "call-received" },
  { value: "outgoing", label: DIRECTION_LABELS.outgoing, icon: "call-made" },
] as const satisfies readonly { value: CallDirection; label: string; icon: string }[];

/** Reads a route parameter, which a link can set to anything. */
export function parseDirection(param: string | undefined): CallDirection | undefined {
  return DIRECTION_OPTIONS.find(({ value }) => value === param)?.value;
}
