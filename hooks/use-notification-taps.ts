import { useEffect } from "react";

import { useServices } from "@/lib/services/context";

import { useOpenRoute } from "./use-open-route";

export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const openRoute = useOpenRoute();

  useEffect(() => notifications.subscribeToTaps(openRoute), [notifications, openRoute]);
}
