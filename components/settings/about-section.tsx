import { useRouter } from "expo-router";

import { GroupedCard, ListRow, SectionLabel, Text } from "@/components/ui";
import { useServices } from "@/lib/services/context";

export function AboutSection() {
  const router = useRouter();
  const { build } = useServices();

  return (
    <>
      <SectionLabel>More</SectionLabel>
      <GroupedCard>
        <ListRow
          chevron
          icon="menu-book"
          title="Guide"
          subtitle="How rules work, and what to do if they don’t"
          onPress={() => router.push("/guide")}
        />
        <ListRow
          chevron
          icon="inventory-2"
          tone="success"
          title="Rule packs"
          subtitle="Ready-made rules and spam lists"
          onPress={() => router.push("/packs")}
        />
        <ListRow
          chevron
          icon="lock-open"
          tone="accent"
          title="Purchase"
          subtitle="The one-time unlock and your code"
          onPress={() => router.push("/purchase")}
        />
      </GroupedCard>
      <Text variant="secondary" className="pt-3 text-center">
        Ringrule {build.version}
      </Text>
    </>
  );
}
