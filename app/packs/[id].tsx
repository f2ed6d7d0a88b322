import { useLocalSearchParams } from "expo-router";

import { PackScreen } from "@/components/packs/pack-screen";

export default function PackRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PackScreen packId={id} />;
}
