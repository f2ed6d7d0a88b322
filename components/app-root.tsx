import { ExpoRoot } from "expo-router";
import { ServicesProvider } from "@/lib/services/context";
import type { Services } from "@/lib/services/types";

const routeContext = require.context("../app", true, /\.tsx$/);

/** The whole app. Each entry point builds its own `services` and passes them in. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
