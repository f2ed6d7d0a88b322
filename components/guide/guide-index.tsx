import { Fragment } from "react";

import { GroupedCard, SectionLabel } from "@/components/ui";
import { GUIDE_GROUPS } from "@/lib/guide/catalog";

import { PageRow } from "./page-row";

export function GuideIndex() {
  return GUIDE_GROUPS.map(({ title, pages }) => (
    <Fragment key={title}>
      <SectionLabel>{title}</SectionLabel>
      <GroupedCard>
        {pages.map((page) => (
          <PageRow key={page.slug} page={page} />
        ))}
      </GroupedCard>
    </Fragment>
  ));
}
