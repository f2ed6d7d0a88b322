import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useServices } from "@/lib/services/context";
import { getValueOrDefault } from "@/lib/services/reading";
import { listCoveredContactNames, normalizeContacts } from "@/lib/spam/covered-contacts";

import { DEVICE_QUERY_KEY } from "./use-device-queries";
import { useSettingsStore } from "./use-stores";

/** The saved contacts that the normalized `patterns` match. Keep `patterns` stable across renders. */
export function useCoveredContacts(patterns: readonly string[]) {
  const { contacts } = useServices();
  const homeRegion = useSettingsStore((state) => state.settings.homeRegion);

  const { data, isPending } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, "normalizedContacts", homeRegion],
    queryFn: async () =>
      normalizeContacts(getValueOrDefault(await contacts.listContacts(), []), homeRegion),
    // Contacts are edited in another app, and returning from it invalidates every device query.
    staleTime: Infinity,
    structuralSharing: false,
  });

  const names = useMemo(() => listCoveredContactNames(data ?? [], patterns), [data, patterns]);
  return { names, isChecking: isPending };
}
