import { create } from "zustand";

import type { CallDirection } from "@/lib/services/call-control";

import type { CallResult } from "../fakes/telecom/types";

interface SimulatedCall {
  direction: CallDirection;
  number: string | null;
  /** Null while the app is deciding. */
  result: CallResult | null;
}

interface CallFormState {
  direction: CallDirection;
  number: string;
  isHidden: boolean;
  /** Null is the default SIM of an outgoing call, and an unknown SIM of an incoming one. */
  subscriptionId: number | null;
  hasFailedVerification: boolean;
  lastCall: SimulatedCall | null;
}

/** Outside the components, because a narrow window unmounts the panel when it closes. */
export const useCallStore = create<CallFormState>(() => ({
  direction: "incoming",
  number: "+1 800 555 0100",
  isHidden: false,
  subscriptionId: 1,
  hasFailedVerification: false,
  lastCall: null,
}));

export async function trackCall(
  direction: CallDirection,
  number: string | null,
  pendingResult: Promise<CallResult>,
): Promise<void> {
  const call = { direction, number, result: null };
  useCallStore.setState({ lastCall: call });
  const result = await pendingResult;
  if (useCallStore.getState().lastCall === call) {
    useCallStore.setState({ lastCall: { ...call, result } });
  }
}
