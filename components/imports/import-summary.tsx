import { View } from "react-native";

import { Chip, GroupedCard, ListRow, type Tone } from "@/components/ui";
import { formatCount } from "@/lib/text";

import { ImportNotices, type ImportNoticesProps } from "./import-notices";

const LIST_ROWS = [
  { name: "rules", title: "Rules", icon: "rule", tone: "primary" },
  { name: "spamEntries", title: "Spam numbers", icon: "block", tone: "danger" },
] as const;

function CountChip(props: { count: number; singular: string; plural?: string; tone: Tone }) {
  const { count, singular, plural = singular, tone } = props;
  return count > 0 && <Chip label={formatCount(count, singular, plural)} tone={tone} />;
}

/** The new, duplicate and invalid counts of a pack or an export file, before or after the import. */
export function ImportSummary(props: ImportNoticesProps) {
  const { plan, invalidLabels, isImported } = props;
  const { additions, duplicates } = plan;
  const lists = LIST_ROWS.filter(({ name }) =>
    [additions, duplicates, invalidLabels].some((group) => group[name].length > 0),
  );

  return (
    <>
      {lists.length > 0 && (
        <GroupedCard>
          {lists.map(({ name, ...rowProps }) => (
            <ListRow
              key={name}
              accessible
              {...rowProps}
              subtitle={
                <View className="flex-row flex-wrap gap-1.5 pt-1">
                  <CountChip
                    count={additions[name].length}
                    singular={isImported ? "added" : "new"}
                    tone="success"
                  />
                  <CountChip
                    count={duplicates[name].length}
                    singular="duplicate"
                    plural="duplicates"
                    tone="neutral"
                  />
                  <CountChip count={invalidLabels[name].length} singular="invalid" tone="warning" />
                </View>
              }
            />
          ))}
        </GroupedCard>
      )}
      <ImportNotices {...props} />
    </>
  );
}
