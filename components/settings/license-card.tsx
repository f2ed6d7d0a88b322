import { useRouter } from "expo-router";
import { View } from "react-native";

import { Button, Icon, Text } from "@/components/ui";
import { useLicenseStatus } from "@/hooks/use-license-status";
import { formatCount } from "@/lib/text";

export function LicenseCard() {
  const router = useRouter();
  const { status, trialDaysLeft } = useLicenseStatus();
  const { icon, title, subtitle, buttonLabel } = (
    {
      trial: {
        icon: "lock-open",
        title: "Free trial",
        subtitle: `${formatCount(trialDaysLeft, "day")} left`,
        buttonLabel: "Unlock",
      },
      expired: {
        icon: "lock",
        title: "Trial ended",
        subtitle: "Rules are paused",
        buttonLabel: "Unlock",
      },
      unlocked: {
        icon: "verified",
        title: "Unlocked",
        subtitle: "Yours to keep",
        buttonLabel: "View code",
      },
    } as const
  )[status];

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-card bg-primary px-4 py-3.5">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary/20">
        <Icon name={icon} size={22} color="on-primary" />
      </View>
      <View accessible className="shrink grow">
        <Text variant="rowTitle" color="on-primary">
          {title}
        </Text>
        <Text variant="secondary" color="on-primary">
          {subtitle}
        </Text>
      </View>
      <Button pill variant="inverse" label={buttonLabel} onPress={() => router.push("/purchase")} />
    </View>
  );
}
