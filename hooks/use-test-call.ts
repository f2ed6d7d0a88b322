import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { DEVICE_QUERY_KEY } from "@/hooks/use-device-queries";
import { testCall } from "@/lib/preview/test-call";
import { buildTestInput, type TestForm } from "@/lib/preview/test-form";
import { useServices } from "@/lib/services/context";

/** The event that the call in `form` would log. It follows the form, and permission changes. */
export function useTestCall(form: TestForm, subscriptionId: number | null) {
  const services = useServices();
  const isRingingSimUnknown =
    form.direction === "incoming" && !services.sims.getCapabilities().canDetectRingingSim;
  const deliveredId = isRingingSimUnknown ? null : subscriptionId;

  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, "testCall", form, deliveredId],
    queryFn: () =>
      testCall(buildTestInput(form, deliveredId, services.clock.getEpochMs()), services),
    placeholderData: keepPreviousData,
    // The rules, the spam list or the time may differ at the next test.
    gcTime: 0,
  });
}
