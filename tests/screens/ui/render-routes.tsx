import { renderRouter, screen } from "expo-router/testing-library";
import RootLayout from "@/app/_layout";
import { ServicesProvider } from "@/lib/services/context";

// The design system uses no other service.
const services = { haptics: { playSelection: () => {} } };

/** Renders `routes` inside the app's root layout, with fake timers. */
export async function renderRoutes(routes) {
  renderRouter(
    { _layout: RootLayout, ...routes },
    {
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    },
  );
  await screen.findAllByText(/./);
}
