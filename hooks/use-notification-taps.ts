import { useEffect } from "react";

import { useOpenRoute } from "@/hooks/use-open-route";
import { useServices } from "@/lib/services/context";

export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const openRoute = useOpenRoute();

  useEffect(() => notifications.subscribeToTaps(openRoute), [notifications, openRoute]);
}
