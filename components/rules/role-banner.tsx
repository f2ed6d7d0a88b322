import { useRouter } from "expo-router";
import { View } from "react-native";

import { Banner, Button } from "@/components/ui";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import { ROLE_BY_DIRECTION } from "@/lib/rules/required-permissions";
import type { CallDirection } from "@/lib/services/call-control";

interface RoleBannerProps {
  direction: CallDirection;
  /** Completes "Call screening is off, so …". */
  consequence: string;
}

/** Stays for as long as the role that the direction's rules need is missing. */
export function RoleBanner({ direction, consequence }: RoleBannerProps) {
  const router = useRouter();
  const applyRemedy = useApplyRemedy();
  const statuses = usePermissionStatuses().data;
  const role = ROLE_BY_DIRECTION[direction];
  if (!statuses || statuses[role] === "granted") return null;

  return (
    <View className="rounded-xl bg-danger-tint">
      <Banner
        tone="danger"
        icon="error"
        className="-mb-2.5 bg-transparent"
        message={`${PERMISSION_LABELS[role].title} is off, so ${consequence}`}
      />
      <View className="flex-row flex-wrap justify-end">
        <Button
          pill
          variant="text"
          color="danger"
          label="Read the guide"
          onPress={() => router.navigate("/guide/roles")}
        />
        <Button pill variant="text" color="danger" label="Fix" onPress={() => applyRemedy(role)} />
      </View>
    </View>
  );
}
