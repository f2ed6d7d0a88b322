import type { ReactNode } from "react";

import { Banner, BottomSheet, Button, LoadingState, Text } from "@/components/ui";
import type { ImportFlow } from "@/hooks/use-import-flow";
import { countItems } from "@/lib/imports/describe-import";

import { ImportButton } from "./import-button";
import { ImportSummary } from "./import-summary";

interface ImportSheetProps {
  flow: ImportFlow;
  retryLabel: string;
  onRetry: () => void;
  /** Shown below the counts of a finished import. */
  resultContent?: ReactNode;
  /** Replaces the "Done" button of a finished import. */
  resultFooter?: ReactNode;
}

function getTitle(state: ImportFlow["state"]): string {
  if (state.step === "loading") return "Import preview";
  if (state.step === "failed") return "Nothing was imported";
  const additionCount = countItems(state.plan.additions);
  if (state.step === "preview")
    return additionCount > 0 ? "Import preview" : "Nothing new to import";
  // A pack of duplicates is imported too: it now depends on the stored items.
  return additionCount + countItems(state.plan.duplicates) > 0
    ? "Imported"
    : "Nothing was imported";
}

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

  return (
    <BottomSheet
      visible={isSheetVisible}
      title={getTitle(state)}
      footer={<SheetFooter {...props} />}
      onClose={closeSheet}
    >
      <Text color="muted" numberOfLines={2} className="-mt-0.5 px-1">
        {sourceName}
      </Text>
      {state.step === "loading" && <LoadingState label="Checking what’s new…" />}
      {state.step === "failed" && <Banner tone="danger" icon="error" message={state.message} />}
      {state.step === "preview" && (
        <ImportSummary plan={state.plan} invalidLabels={state.parsed.invalidLabels} />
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
