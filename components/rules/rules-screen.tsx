import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  FloatingButton,
  IconButton,
  Screen,
  TabHeader,
  TopTabs,
} from "@/components/ui";
import { DIRECTION_OPTIONS } from "@/constants/directions";
import { useRulesStore } from "@/hooks/use-stores";
import type { CallDirection } from "@/lib/services/call-control";

import { PauseButton } from "./pause-button";
import { RuleList } from "./rule-list";
import { RulesBanners } from "./rules-banners";

const EMPTY_STATES = {
  incoming: {
    icon: "call-received",
    title: "No incoming rules yet",
    message: "Block spam, reject hidden callers, or stay quiet during meetings.",
  },
  outgoing: {
    icon: "call-made",
    title: "No outgoing rules yet",
    message: "Hide your number from chosen contacts, or always call work on your work SIM.",
  },
} as const;

export function RulesScreen({ requestedDirection }: { requestedDirection?: CallDirection }) {
  const router = useRouter();
  const allRules = useRulesStore((state) => state.rules);
  // The tab bar clears the route's parameter, so the last requested direction is remembered.
  const [direction, setDirection] = useState(requestedDirection ?? "incoming");
  if (requestedDirection && requestedDirection !== direction) setDirection(requestedDirection);

  const listRules = (value: CallDirection) => allRules.filter((rule) => rule.direction === value);
  const rules = listRules(direction);
  const hasRules = rules.length > 0;
  const tabs = DIRECTION_OPTIONS.map((option) => {
    const ruleCount = listRules(option.value).length;
    return ruleCount > 0 ? { ...option, label: `${option.label} · ${ruleCount}` } : option;
  });

  const openNewRule = () => router.navigate({ pathname: "/rule/new", params: { direction } });
  const openPacks = () => router.navigate("/packs");
  const openTestCall = () => router.navigate({ pathname: "/test-call", params: { direction } });

  return (
    <Screen
      scrollable={!hasRules}
      floatingButton={hasRules && <FloatingButton label="New rule" onPress={openNewRule} />}
      header={
        <>
          <TabHeader
            title="Rules"
            actions={
              <>
                {direction === "incoming" && hasRules && <PauseButton />}
                <IconButton icon="science" label="Test a call" onPress={openTestCall} />
                <IconButton icon="inventory-2" label="Rule packs" onPress={openPacks} />
              </>
            }
          />
          <TopTabs
            options={tabs}
            value={direction}
            onChange={(value) => router.setParams({ direction: value })}
          />
        </>
      }
    >
      {hasRules ? (
        <RuleList
          key={direction}
          direction={direction}
          rules={rules}
          header={
            <View className="gap-2 px-4 pt-3">
              <RulesBanners direction={direction} />
              {/* Adds the gap below the last banner, and no space when there is none. */}
              <View />
            </View>
          }
        />
      ) : (
        <>
          <RulesBanners direction={direction} />
          <EmptyState {...EMPTY_STATES[direction]}>
            <Button haptic icon="add" label="New rule" onPress={openNewRule} />
            <Button variant="tonal" label="Browse rule packs" onPress={openPacks} />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
