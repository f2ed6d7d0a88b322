import { Stack } from "expo-router";

import { NumberOffers } from "@/components/clipboard/number-offers";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { useSettingsStore } from "@/hooks/use-stores";
import { useTrialReminders } from "@/hooks/use-trial-reminders";

/** Closed until onboarding ends. The user then lands on the first. */
const APP_ROUTE_NAMES = [
  "(tabs)",
  "purchase",
  "guide/index",
  "guide/[slug]",
  "rule/new",
  "rule/[id]",
  "call/[id]",
  "test-call",
  "spam-import",
  "packs/index",
  "packs/[id]",
];

/** These wait for onboarding, because they need the app's routes and the home country. */
function OnboardedEffects() {
  useNotificationTaps();
  return <NumberOffers />;
}

export function RootNavigator() {
  const isOnboarded = useSettingsStore((state) => state.settings.onboarded);
  useTrialReminders();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={isOnboarded}>
          {APP_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
      {isOnboarded && <OnboardedEffects />}
    </>
  );
}
