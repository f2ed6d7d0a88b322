import { useRouter } from "expo-router";
import { View } from "react-native";

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  Screen,
  SectionLabel,
  StackHeader,
  Text,
} from "@/components/ui";
import { GUIDE_PAGES } from "@/lib/guide/catalog";

import { PageRow } from "./page-row";
import { SectionCard } from "./section-card";

export function GuideArticle({ slug }: { slug: string }) {
  const router = useRouter();
  const pageIndex = GUIDE_PAGES.findIndex((page) => page.slug === slug);
  const page = GUIDE_PAGES[pageIndex];
  const nextPage = GUIDE_PAGES[pageIndex + 1];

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
      {nextPage && (
        <>
          <SectionLabel>Read next</SectionLabel>
          <Card>
            <PageRow page={nextPage} />
          </Card>
        </>
      )}
    </Screen>
  );
}
