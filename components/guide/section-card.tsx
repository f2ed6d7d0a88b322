import { View } from "react-native";

import { Card, Chip, IconTile, Text } from "@/components/ui";
import type { GuideSection } from "@/lib/guide/types";

import { SectionControl } from "./section-control";

const BODY_CLASSES = "text-[15px] leading-[22px] text-foreground/80";

function NumberedStep({ number, text }: { number: number; text: string }) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary-tint px-2">
        <Text variant="chip" color="primary">
          {number}
        </Text>
      </View>
      <Text className={`flex-1 pt-px ${BODY_CLASSES}`}>{text}</Text>
    </View>
  );
}

export function SectionCard({ section }: { section: GuideSection }) {
  const { heading, tile, tag, steps, paragraphs, control } = section;

  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        {tile && <IconTile {...tile} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text role="heading" variant="lead" className="shrink font-bold">
            {heading}
          </Text>
          {tag ? <Chip label={tag} /> : null}
        </View>
      </View>
      {steps?.map((step, index) => (
        <NumberedStep key={step} number={index + 1} text={step} />
      ))}
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} className={BODY_CLASSES}>
          {paragraph}
        </Text>
      ))}
      {control && <SectionControl control={control} />}
    </Card>
  );
}
