import { Stack } from "expo-router";
import { renderRouter, screen } from "expo-router/testing-library";

import { SnackbarProvider } from "@/components/ui";
import { ServicesProvider } from "@/lib/services/context";

// The design system uses no other service.
const services = { haptics: { playSelection: () => {} } };

function Layout() {
  return (
    <ServicesProvider services={services}>
      <SnackbarProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </SnackbarProvider>
    </ServicesProvider>
  );
}

/** Renders `routes` with only the providers that the design system needs, and fake timers. */
export async function renderRoutes(routes) {
  renderRouter({ _layout: Layout, ...routes });
  await screen.findAllByText(/./);
}
