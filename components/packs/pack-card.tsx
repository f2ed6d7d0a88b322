import { View } from "react-native";

import { Button, Card, Chip, Icon, IconTile, Text } from "@/components/ui";
import { getPackTile } from "@/constants/pack-appearance";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import type { PackSummary } from "@/lib/packs/schema";
import { formatCount } from "@/lib/text";

interface PackCardProps {
  pack: PackSummary;
  isImported: boolean;
  onPreview: () => void;
  onImport: () => void;
}

export function PackCard({ pack, isImported, onPreview, onImport }: PackCardProps) {
  const isStacked = useStackedLayout();
  return (
    <Card className="px-3.5 pb-1.5 pt-3.5">
      <View className="flex-row gap-3">
        {!isStacked && <IconTile {...getPackTile(pack.id)} />}
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="rowTitle">
            {pack.title}
          </Text>
          <Text variant="secondary">{pack.description}</Text>
          <Chip
            label={pack.ruleCount > 0 ? formatCount(pack.ruleCount, "rule") : "Numbers only"}
            className="mt-1.5 self-start"
          />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Button
          pill
          variant="text"
          label="Preview"
          aria-label={`Preview ${pack.title}`}
          onPress={onPreview}
        />
        {isImported ? (
          <View className="min-h-12 flex-row items-center gap-1.5 px-2">
            <Icon name="check" size={18} color="success" />
            <Text variant="label" color="success">
              Imported
            </Text>
          </View>
        ) : (
          <Button
            pill
            variant="tonal"
            label="Import"
            aria-label={`Import ${pack.title}`}
            onPress={onImport}
          />
        )}
      </View>
    </Card>
  );
}
