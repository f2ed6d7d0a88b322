import { useQuery } from "@tanstack/react-query";

import { downloadResource, readCachedResource } from "@/lib/packs/client";
import type { PackResource } from "@/lib/packs/resources";
import { useServices } from "@/lib/services/context";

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
