import { memo } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps, Text } from "@/components/ui";
import { formatPattern } from "@/lib/phone/format";
import type { SpamEntry } from "@/lib/spam/types";
import { formatCount, formatInteger } from "@/lib/text";

export const SPAM_ROW_CLASS_NAME = "min-h-[68px] border-b border-border px-5";

interface PatternRowProps extends Partial<ListRowProps> {
  entry: Pick<SpamEntry, "normalized" | "isRange" | "note">;
}

/** A number or range with its note, in the spam list and in an import preview. */
export function PatternRow({
  entry,
  title = formatPattern(entry.normalized),
  ...props
}: PatternRowProps) {
  return (
    <ListRow
      className={SPAM_ROW_CLASS_NAME}
      icon={entry.isRange ? "emergency" : "phone-disabled"}
      tone={entry.isRange ? "accent" : "danger"}
      title={title}
      subtitle={
        entry.note !== null && (
          <Text variant="secondary" numberOfLines={2}>
            {entry.note}
          </Text>
        )
      }
      {...props}
    />
  );
}

interface SpamEntryRowProps {
  entry: SpamEntry;
  onPress: (entry: SpamEntry) => void;
}

export const SpamEntryRow = memo(function SpamEntryRow({ entry, onPress }: SpamEntryRowProps) {
  const title = formatPattern(entry.normalized);
  const labelParts = [title, entry.note, formatCount(entry.hits, "hit")];
  return (
    <PatternRow
      entry={entry}
      title={title}
      aria-label={labelParts.filter(Boolean).join(", ")}
      accessibilityHint="Edit or delete"
      trailing={
        <View className="items-end">
          <Text variant="lead" className="font-bold">
            {formatInteger(entry.hits)}
          </Text>
          <Text variant="secondary">{entry.hits === 1 ? "hit" : "hits"}</Text>
        </View>
      }
      onPress={() => onPress(entry)}
    />
  );
});
