import "@expo/metro-runtime";
import "@/global.css";
import "./browser/frame.css";

import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { AppRoot } from "@/components/app-root";

import { disableCoveredModals } from "./browser/covered-modals";
import { startSimulator } from "./browser/start-simulator";
import { SimulatorShell } from "./panel/simulator-shell";

disableCoveredModals();
const pendingPhone = startSimulator();

function SimulatedApp() {
  const phone = use(pendingPhone);
  return (
    <SimulatorShell phone={phone}>
      <AppRoot services={phone.services} />
    </SimulatorShell>
  );
}

registerRootComponent(() => (
  <Suspense>
    <SimulatedApp />
  </Suspense>
));
