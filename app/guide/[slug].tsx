import { useLocalSearchParams } from "expo-router";

import { GuideArticle } from "@/components/guide/guide-article";

export default function GuidePageRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <GuideArticle slug={slug} />;
}
