import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { DEVICE_QUERY_KEY } from "@/hooks/use-device-queries";
import { useHomeRegion } from "@/hooks/use-stores";
import { useServices } from "@/lib/services/context";
import { getValueOrDefault } from "@/lib/services/reading";
import { listCoveredContactNames, normalizeContacts } from "@/lib/spam/covered-contacts";

/** The address book with normalized numbers, which takes seconds to build when it is large. */
export function useNormalizedContacts() {
  const { contacts } = useServices();
  const homeRegion = useHomeRegion();

  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, "normalizedContacts", homeRegion],
    queryFn: async () =>
      normalizeContacts(getValueOrDefault(await contacts.listContacts(), []), homeRegion),
    // Contacts are edited in another app, and returning from it invalidates every device query.
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** The saved contacts that the normalized `patterns` match. Keep `patterns` stable across renders. */
export function useCoveredContacts(patterns: readonly string[]) {
  const { data, isPending } = useNormalizedContacts();

  const names = useMemo(() => listCoveredContactNames(data ?? [], patterns), [data, patterns]);
  return { names, isChecking: isPending };
}
