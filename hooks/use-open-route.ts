import { useRouter } from "expo-router";
import { useCallback } from "react";

const TAB_ROUTES = ["/", "/spam", "/history", "/settings"];

/** Returns a function that opens any route. Pushing a tab would stack a second tab navigator. */
export function useOpenRoute() {
  const router = useRouter();

  return useCallback(
    (route: string) => {
      if (!TAB_ROUTES.includes(route)) router.push(route);
      else if (router.canDismiss()) router.dismissTo(route);
      else router.navigate(route);
    },
    [router],
  );
}
