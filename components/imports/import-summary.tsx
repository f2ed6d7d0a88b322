import { View } from "react-native";

import { Banner, Chip, GroupedCard, ListRow, type Tone } from "@/components/ui";
import type { ImportPlan, ParsedImport } from "@/lib/imports/types";
import { formatCount } from "@/lib/text";

const MAX_NAMED_ITEM_COUNT = 3;

const LISTS = [
  { name: "rules", title: "Rules", icon: "rule", tone: "primary" },
  { name: "spamEntries", title: "Spam numbers", icon: "block", tone: "danger" },
] as const;

interface ImportSummaryProps {
  plan: ImportPlan;
  invalidLabels: ParsedImport["invalidLabels"];
  isImported?: boolean;
}

function CountChip(props: { count: number; singular: string; plural?: string; tone: Tone }) {
  const { count, singular, plural = singular, tone } = props;
  return count > 0 && <Chip label={formatCount(count, singular, plural)} tone={tone} />;
}

export function InvalidItemsBanner({ invalidLabels }: Pick<ParsedImport, "invalidLabels">) {
  const labels = [...invalidLabels.rules, ...invalidLabels.spamEntries];
  if (labels.length === 0) return null;
  const names = labels.slice(0, MAX_NAMED_ITEM_COUNT).map((label) => `“${label}”`);
  const ellipsis = labels.length > names.length ? "…" : "";
  const message = `${formatCount(labels.length, "invalid item")} skipped: ${names.join(", ")}${ellipsis}`;
  return <Banner tone="warning" icon="warning" message={message} />;
}

/** The new, duplicate and invalid counts of a pack or an export file, before or after the import. */
export function ImportSummary({ plan, invalidLabels, isImported = false }: ImportSummaryProps) {
  const { additions, duplicates, limitMessage } = plan;
  const lists = LISTS.filter(({ name }) =>
    [additions, duplicates, invalidLabels].some((group) => group[name].length > 0),
  );
  const reviewCount = additions.rules.filter((rule) => rule.needsReview).length;

  return (
    <>
      {lists.length > 0 && (
        <GroupedCard>
          {lists.map(({ name, ...rowProps }) => (
            <ListRow
              key={name}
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
      {limitMessage !== null && <Banner tone="danger" icon="error" message={limitMessage} />}
      <InvalidItemsBanner invalidLabels={invalidLabels} />
      {reviewCount > 0 && (
        <Banner
          tone="warning"
          icon="edit"
          message={`${formatCount(reviewCount, "rule stays", "rules stay")} off until reviewed, because contacts, groups, calendars and SIMs differ between phones.`}
        />
      )}
    </>
  );
}
