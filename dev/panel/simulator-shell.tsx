import { type ReactNode, useState } from "react";
import { createPortal } from "react-dom";
import { useWindowDimensions, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useAppFonts } from "@/hooks/use-app-fonts";
import { ServicesProvider } from "@/lib/services/context";

import { TimePickerHost } from "../browser/time-picker";
import type { FakePhone } from "../fakes/phone";
import { HeadsUpLayer } from "./heads-up-layer";
import { PhoneContext } from "./simulator-context";
import { SimulatorPanel } from "./simulator-panel";
import { StatusBar } from "./status-bar";

/** Equals the breakpoint in frame.css. */
const WIDE_WINDOW_WIDTH = 900;

const panelContainer = document.documentElement.appendChild(document.createElement("aside"));

/** Puts the phone's own UI, and the panel that controls the phone, around the app. */
export function SimulatorShell({ phone, children }: { phone: FakePhone; children: ReactNode }) {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  if (!useAppFonts()) return null;

  const isAppCovered = isOpen && !isWide;
  const panelToggle = { isOpen, onPress: () => setIsOpen(!isOpen) };

  return (
    <PhoneContext value={phone}>
      <ServicesProvider services={phone.services}>
        <SafeAreaProvider>
          <StatusBar panelToggle={isWide ? undefined : panelToggle} />
          <View role="main" className="flex-1">
            <View aria-hidden={isAppCovered} className="flex-1">
              {children}
            </View>
            {isAppCovered && (
              <View className="absolute inset-0">
                <SimulatorPanel />
              </View>
            )}
          </View>
          {isWide && createPortal(<SimulatorPanel />, panelContainer)}
          <HeadsUpLayer />
          <TimePickerHost />
        </SafeAreaProvider>
      </ServicesProvider>
    </PhoneContext>
  );
}
