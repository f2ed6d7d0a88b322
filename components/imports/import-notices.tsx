import { useMemo } from "react";

import { CoveredContactsWarning } from "@/components/spam/covered-contacts-warning";
import { Banner } from "@/components/ui";
import type { ImportPlan, ParsedImport } from "@/lib/imports/types";
import { formatCount, formatQuotedList } from "@/lib/text";

const MAX_NAMED_ITEM_COUNT = 3;

export interface ImportNoticesProps {
  plan: ImportPlan;
  invalidLabels: ParsedImport["invalidLabels"];
  /** Whether `plan` has been carried out. */
  isImported?: boolean;
}

function describeInvalidItems(labels: string[]): string {
  return `${formatCount(labels.length, "invalid item")} skipped: ${formatQuotedList(labels, MAX_NAMED_ITEM_COUNT)}`;
}

/** What the user should know about an import, the most serious first. */
export function ImportNotices({ plan, invalidLabels, isImported = false }: ImportNoticesProps) {
  const { additions, limitMessage } = plan;
  const patterns = useMemo(
    () => additions.spamEntries.map(({ normalized }) => normalized),
    [additions],
  );
  const labels = [...invalidLabels.rules, ...invalidLabels.spamEntries];
  const reviewCount = additions.rules.filter((rule) => rule.needsReview).length;

  return (
    <>
      {limitMessage !== null && <Banner tone="danger" icon="error" message={limitMessage} />}
      {limitMessage === null && !isImported && <CoveredContactsWarning patterns={patterns} />}
      {reviewCount > 0 && (
        <Banner
          tone="neutral"
          icon="edit"
          message={`${formatCount(reviewCount, "rule stays", "rules stay")} off until reviewed, because contacts, groups, calendars and SIMs differ between phones.`}
        />
      )}
      {labels.length > 0 && (
        <Banner
          tone="neutral"
          icon="remove-circle-outline"
          message={describeInvalidItems(labels)}
        />
      )}
    </>
  );
}
