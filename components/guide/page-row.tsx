import { useRouter } from "expo-router";

import { ListRow } from "@/components/ui";
import type { GuidePage } from "@/lib/guide/types";

export function PageRow({ page: { slug, title, summary, icon, tone } }: { page: GuidePage }) {
  const router = useRouter();

  return (
    <ListRow
      chevron
      icon={icon}
      tone={tone}
      title={title}
      subtitle={summary}
      onPress={() => router.push(`/guide/${slug}`)}
    />
  );
}
