import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useNavigation, useRouter } from "expo-router";
import { useEffect, useState } from "react";

import type { CallDirection } from "@/lib/services/call-control";

interface ExitTarget {
  /** The Rules tab to show. */
  direction: CallDirection;
  /** A screen to open on top of it. */
  nextRoute?: string;
}

/** Blocks navigation away while `isDirty`, except `exitToRules`, until the user confirms. */
export function useEditorExit(isDirty: boolean) {
  const router = useRouter();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, exitToRules] = useState<ExitTarget | null>(null);

  usePreventRemove(isDirty && exit === null, ({ data }) => setBlockedAction(data.action));

  // In an effect, because the guard above is lifted only by the render that follows `exitToRules`.
  useEffect(() => {
    if (!exit) return;
    router.dismissTo({ pathname: "/", params: { direction: exit.direction } });
    if (exit.nextRoute) router.push(exit.nextRoute);
  }, [exit, router]);

  return {
    exitToRules,
    isConfirmingDiscard: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
