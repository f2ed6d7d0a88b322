import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { downloadResource, readCachedResource } from "@/lib/packs/client";
import { getImportedPackIds } from "@/lib/packs/imported-packs";
import type { PackResource } from "@/lib/packs/resources";
import { useServices } from "@/lib/services/context";

import { useSpamList } from "./use-spam-list";
import { useRulesStore } from "./use-stores";

/** Shows the cached copy at once, and replaces it when the download succeeds. */
export function usePackResource<Value>(resource: PackResource<Value>) {
  const services = useServices();
  const cached = useQuery({
    queryKey: ["packServer", "cached", resource.path],
    queryFn: () => readCachedResource(services, resource),
  });
  const remote = useQuery({
    queryKey: ["packServer", "remote", resource.path],
    queryFn: () => downloadResource(services, resource),
  });

  return {
    download: remote.data ?? cached.data ?? null,
    isFetching: remote.isFetching || cached.isPending,
    isUnreachable: remote.isError && !remote.isFetching,
    retry: () => void remote.refetch(),
  };
}

/** The stored rules and spam entries, and the packs that they belong to. */
export function useImportedPacks() {
  const rules = useRulesStore((state) => state.rules);
  const { entries: spamEntries, status } = useSpamList();

  const lists = useMemo(() => ({ rules, spamEntries }), [rules, spamEntries]);
  const importedPackIds = useMemo(() => getImportedPackIds(lists), [lists]);
  return { lists, importedPackIds, isLoading: status === "loading" };
}
