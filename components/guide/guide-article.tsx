import { useRouter } from "expo-router";
import { View } from "react-native";

import { Button, EmptyState, IconTile, Screen, StackHeader, Text } from "@/components/ui";
import { findGuidePage } from "@/lib/guide/catalog";

import { SectionCard } from "./section-card";

export function GuideArticle({ slug }: { slug: string }) {
  const router = useRouter();
  const page = findGuidePage(slug);

  if (!page) {
    return (
      <Screen header={<StackHeader title="Guide" />}>
        <EmptyState
          icon="menu-book"
          title="This page isn’t in the Guide"
          message="The link may be out of date."
        >
          <Button label="See all pages" onPress={() => router.replace("/guide")} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader title={page.title} />} contentClassName="gap-3">
      <View className="gap-3 px-1 py-2">
        <IconTile icon={page.icon} tone={page.tone} shape="round" size={56} />
        <Text variant="lead">{page.introduction}</Text>
      </View>
      {page.sections.map((section) => (
        <SectionCard key={section.heading} section={section} />
      ))}
    </Screen>
  );
}
