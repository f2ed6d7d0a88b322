import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import { Banner, ListRow, RadioPills, Text } from "@/components/ui";
import { LONG_LIST_PROPS } from "@/constants/lists";
import type { ImportPreviewItem, SpamImportPreview } from "@/lib/spam/import-preview";
import { formatInteger } from "@/lib/text";

import { CoveredContactsWarning } from "./covered-contacts-warning";
import { PatternRow, SPAM_ROW_CLASS_NAME } from "./spam-entry-row";

const PREVIEW_GROUPS = [
  { name: "additions", label: "New" },
  { name: "duplicates", label: "Duplicates" },
  { name: "skipped", label: "Skipped" },
] as const;

type GroupName = (typeof PREVIEW_GROUPS)[number]["name"];

function PreviewRow({ item, groupName }: { item: ImportPreviewItem; groupName: GroupName }) {
  if ("normalized" in item) {
    if (groupName === "additions") return <PatternRow accessible entry={item} />;
    return <PatternRow accessible entry={item} tone="neutral" subtitle="Already in list" />;
  }
  return (
    <ListRow
      accessible
      className={SPAM_ROW_CLASS_NAME}
      icon={groupName === "skipped" ? "warning" : "content-copy"}
      tone={groupName === "skipped" ? "warning" : "neutral"}
      title={
        <Text variant="rowTitle" numberOfLines={2}>
          {item.text}
        </Text>
      }
      subtitle={`Line ${item.lineNumber} · ${item.reason}`}
    />
  );
}

export function ImportPreviewList(props: { sourceName: string; preview: SpamImportPreview }) {
  const { sourceName, preview } = props;
  const { additions, limitMessage } = preview;
  const groups = PREVIEW_GROUPS.filter(({ name }) => preview[name].length > 0);
  const [groupName, setGroupName] = useState<GroupName>(groups[0]?.name ?? "additions");
  const patterns = useMemo(() => additions.map(({ normalized }) => normalized), [additions]);

  const header = (
    <View className="gap-2 px-4 pt-3">
      <Text variant="rowTitle" numberOfLines={2} className="px-1">
        {sourceName}
      </Text>
      {additions.length === 0 && (
        <Banner icon="info" message="Nothing to add: your spam list already has these numbers." />
      )}
      {limitMessage === null ? (
        <CoveredContactsWarning patterns={patterns} />
      ) : (
        <Banner
          tone="danger"
          icon="error"
          message={`${limitMessage} Shorten this list or delete some entries first.`}
        />
      )}
      <RadioPills
        label="Show"
        options={groups.map(({ name, label }) => ({
          value: name,
          label: `${label} · ${formatInteger(preview[name].length)}`,
        }))}
        value={groupName}
        onChange={setGroupName}
      />
    </View>
  );

  return (
    <FlatList<ImportPreviewItem>
      {...LONG_LIST_PROPS}
      data={preview[groupName]}
      keyExtractor={(_item, index) => `${groupName}-${index}`}
      renderItem={({ item }) => <PreviewRow item={item} groupName={groupName} />}
      ListHeaderComponent={header}
    />
  );
}
