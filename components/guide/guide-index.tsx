import { useRouter } from "expo-router";
import { Fragment } from "react";

import { GroupedCard, ListRow, SectionLabel } from "@/components/ui";
import { GUIDE_GROUPS } from "@/lib/guide/catalog";

export function GuideIndex() {
  const router = useRouter();

  return GUIDE_GROUPS.map((group) => (
    <Fragment key={group.title}>
      <SectionLabel>{group.title}</SectionLabel>
      <GroupedCard>
        {Object.entries(group.pages).map(([slug, { title, summary, icon, tone }]) => (
          <ListRow
            key={slug}
            chevron
            icon={icon}
            tone={tone}
            title={title}
            subtitle={summary}
            onPress={() => router.push(`/guide/${slug}`)}
          />
        ))}
      </GroupedCard>
    </Fragment>
  ));
}
