import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { DEVICE_QUERY_KEY } from "@/hooks/use-device-queries";
import { useServices } from "@/lib/services/context";

function createQueryClient() {
  // Device reads and stored data work offline, so nothing waits for a connection.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Provides TanStack Query, and rereads the device when the user returns to the app. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { lifecycle } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribeToFocus(() => {
      void queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY] });
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [lifecycle, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
