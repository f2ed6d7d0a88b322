import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { ImportNotices } from "@/components/imports/import-notices";
import { Card, Chip, Icon, IconTile, ListRow, SectionLabel, Text } from "@/components/ui";
import { LONG_LIST_PROPS } from "@/constants/lists";
import { getPackTile } from "@/constants/pack-appearance";
import { mergeClassNames } from "@/lib/class-names";
import type {
  ImportedRule,
  ImportedSpamEntry,
  ImportPlan,
  ParsedImport,
} from "@/lib/imports/types";
import type { Pack } from "@/lib/packs/schema";
import { formatPattern } from "@/lib/phone/format";
import { findPatternRegionName } from "@/lib/phone/region-names";
import { formatInteger } from "@/lib/text";

import { PackRuleRow } from "./pack-rule-row";

type PackItem = ImportedRule | ImportedSpamEntry;

interface PackContentsProps {
  pack: Pack;
  parsed: ParsedImport;
  plan: ImportPlan;
  isImported: boolean;
  /** Shown above the pack's title. */
  notice: ReactNode;
}

function PackHeader({ pack, parsed, plan, isImported, notice }: PackContentsProps) {
  return (
    <View className="gap-2">
      {notice}
      <View className="flex-row items-center gap-3 px-1 pt-1">
        <IconTile {...getPackTile(pack.id)} size={52} />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="headline">
            {pack.title}
          </Text>
          {isImported && (
            <Chip tone="success" icon="check" label="Imported" className="self-start" />
          )}
        </View>
      </View>
      <Text color="muted" className="px-1 pb-1">
        {pack.description}
      </Text>
      <ImportNotices plan={plan} invalidLabels={parsed.invalidLabels} />
    </View>
  );
}

function PackItemRow({ item, isStored }: { item: PackItem; isStored: boolean }) {
  if ("definition" in item) {
    return (
      <PackRuleRow rule={item.definition} isStored={isStored} needsReview={item.needsReview} />
    );
  }
  return (
    <ListRow
      accessible
      className="min-h-12"
      title={formatPattern(item.normalized)}
      value={isStored ? "In your list" : findPatternRegionName(item.normalized)}
      trailing={isStored && <Icon name="check" size={18} color="success" />}
    />
  );
}

/** A pack's rules and numbers. Each section's rows join into one card, and stay virtualized. */
export function PackContents(props: PackContentsProps) {
  const { batch } = props.parsed;
  const { duplicates } = props.plan;
  const storedItems = new Set<PackItem>([...duplicates.rules, ...duplicates.spamEntries]);
  const sections = [
    { key: "Rules", data: batch.rules },
    { key: "Numbers", data: batch.spamEntries },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList<PackItem>
      {...LONG_LIST_PROPS}
      // The rows hold no controls, so the list itself takes keyboard focus.
      tabIndex={0}
      sections={sections}
      keyExtractor={(_item, index) => String(index)}
      contentContainerStyle={styles.content}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<PackHeader {...props} />}
      renderSectionHeader={({ section }) => (
        <SectionLabel className="pb-2 pt-4">
          {section.key} · {formatInteger(section.data.length)}
        </SectionLabel>
      )}
      renderItem={({ item, index, section }) => (
        <Card
          className={mergeClassNames(
            index > 0 && "rounded-t-none border-t-0",
            index < section.data.length - 1 && "rounded-b-none",
          )}
        >
          <PackItemRow item={item} isStored={storedItems.has(item)} />
        </Card>
      )}
    />
  );
}

// NativeWind gives SectionList no class name props.
const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 24 },
});
