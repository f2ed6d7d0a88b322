import { type ReactNode, useMemo } from "react";

import { CoveredContactsWarning } from "@/components/spam/covered-contacts-warning";
import { Banner, BottomSheet, Button, LoadingState, Text } from "@/components/ui";
import { useCoveredContacts } from "@/hooks/use-covered-contacts";
import type { ImportFlow } from "@/hooks/use-import-flow";
import { countItems, describeItems } from "@/lib/imports/describe-import";
import type { ImportPlan } from "@/lib/imports/types";

import { ImportSummary } from "./import-summary";

const NO_PATTERNS: string[] = [];

/** What the numbers that `plan` adds will do. */
export function ImportWarnings({ plan }: { plan: ImportPlan }) {
  const patterns = useMemo(
    () => plan.additions.spamEntries.map(({ normalized }) => normalized),
    [plan],
  );
  return plan.limitMessage === null && <CoveredContactsWarning patterns={patterns} />;
}

interface ImportButtonProps {
  plan: ImportPlan;
  isImporting: boolean;
  onPress: () => void;
}

/** Waits until the contacts that the numbers cover have been named. */
export function ImportButton({ plan, isImporting, onPress }: ImportButtonProps) {
  const { isChecking } = useCoveredContacts(NO_PATTERNS);
  return (
    <Button
      haptic
      label={`Import ${describeItems(plan.additions)}`.trim()}
      disabled={plan.limitMessage !== null}
      loading={isImporting || (isChecking && plan.additions.spamEntries.length > 0)}
      onPress={onPress}
    />
  );
}

interface ImportSheetProps {
  flow: ImportFlow;
  retryLabel: string;
  onRetry: () => void;
  /** Shown below the counts of a finished import. */
  resultContent?: ReactNode;
  /** Replaces the "Done" button of a finished import. */
  resultFooter?: ReactNode;
}

const TITLES = {
  loading: "Import preview",
  preview: "Import preview",
  imported: "Imported",
  failed: "Nothing was imported",
};

function SheetFooter({ flow, retryLabel, onRetry, resultFooter }: ImportSheetProps) {
  const { state, closeSheet } = flow;
  const cancelButton = <Button variant="text" label="Cancel" onPress={closeSheet} />;
  const doneButton = <Button label="Done" onPress={closeSheet} />;

  switch (state.step) {
    case "loading":
      return cancelButton;
    case "imported":
      return resultFooter ?? doneButton;
    case "failed":
      return (
        <>
          <Button variant="tonal" label={retryLabel} onPress={onRetry} />
          {cancelButton}
        </>
      );
    case "preview":
      if (countItems(state.plan.additions) === 0) return doneButton;
      return (
        <>
          <ImportButton
            plan={state.plan}
            isImporting={state.isImporting}
            onPress={flow.confirmImport}
          />
          {!state.isImporting && cancelButton}
        </>
      );
  }
}

export function ImportSheet(props: ImportSheetProps) {
  const { state, sourceName, isSheetVisible, closeSheet } = props.flow;
  const hasNothingNew = state.step === "preview" && countItems(state.plan.additions) === 0;

  return (
    <BottomSheet
      visible={isSheetVisible}
      title={hasNothingNew ? "Nothing new to import" : TITLES[state.step]}
      footer={<SheetFooter {...props} />}
      onClose={closeSheet}
    >
      <Text color="muted" numberOfLines={2} className="-mt-0.5 px-1">
        {sourceName}
      </Text>
      {state.step === "loading" && <LoadingState label="Checking what’s new…" />}
      {state.step === "failed" && <Banner tone="danger" icon="error" message={state.message} />}
      {state.step === "preview" && (
        <>
          <ImportSummary plan={state.plan} invalidLabels={state.parsed.invalidLabels} />
          <ImportWarnings plan={state.plan} />
        </>
      )}
      {state.step === "imported" && (
        <>
          <ImportSummary isImported plan={state.plan} invalidLabels={state.parsed.invalidLabels} />
          {props.resultContent}
        </>
      )}
    </BottomSheet>
  );
}
