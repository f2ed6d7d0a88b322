import { Tabs } from "expo-router";
import { TabBar, type TabDefinition } from "@/components/ui";

const TABS: readonly TabDefinition[] = [
  { routeName: "index", title: "Rules", icon: "rule" },
  { routeName: "spam", title: "Spam list", icon: "block" },
  { routeName: "history", title: "History", icon: "history" },
  { routeName: "settings", title: "Settings", icon: "settings" },
];

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}
