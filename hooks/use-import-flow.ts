import { useRef, useState } from "react";

import { useImportCommands } from "@/hooks/use-stores";
import { yieldToEventLoop } from "@/lib/event-loop";
import type { ImportPlan, ParsedImport } from "@/lib/imports/types";
import { getUserMessage } from "@/lib/user-error";

type ImportState =
  | { step: "loading" }
  | { step: "preview"; parsed: ParsedImport; plan: ImportPlan; isImporting: boolean }
  | { step: "imported"; parsed: ParsedImport; plan: ImportPlan }
  | { step: "failed"; message: string };

interface ImportSource {
  name: string;
  loadItems(): Promise<ParsedImport>;
  /** When it returns false, the import goes ahead without a preview. */
  needsPreview?(plan: ImportPlan): boolean;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** The steps of importing a pack or an export file: load, preview, import and result. */
export function useImportFlow() {
  const { previewImport, importBatch } = useImportCommands();
  const [state, setState] = useState<ImportState>({ step: "loading" });
  const [sourceName, setSourceName] = useState("");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  /** Cleared by closing the sheet, so that a slow source is not imported after "Cancel". */
  const activeSource = useRef<ImportSource | null>(null);

  async function importItems(parsed: ParsedImport): Promise<void> {
    try {
      setState({ step: "imported", parsed, plan: await importBatch(parsed.batch) });
    } catch (error) {
      setState({ step: "failed", message: getUserMessage(error) });
    }
    // A write cannot be cancelled, so its outcome is shown even if the sheet was closed meanwhile.
    setIsSheetVisible(true);
  }

  async function startImport(source: ImportSource): Promise<void> {
    activeSource.current = source;
    setSourceName(source.name);
    setState({ step: "loading" });
    setIsSheetVisible(true);
    try {
      // Lets the busy state render before a large file is parsed.
      await yieldToEventLoop();
      const parsed = await source.loadItems();
      const plan = await previewImport(parsed.batch);
      if (activeSource.current !== source) return;
      if (source.needsPreview?.(plan) === false) await importItems(parsed);
      else setState({ step: "preview", parsed, plan, isImporting: false });
    } catch (error) {
      if (activeSource.current === source) {
        setState({ step: "failed", message: getUserMessage(error) });
      }
    }
  }

  async function confirmImport(): Promise<void> {
    if (state.step !== "preview" || activeSource.current === null) return;
    activeSource.current = null;
    setState({ ...state, isImporting: true });
    await yieldToEventLoop();
    await importItems(state.parsed);
  }

  function closeSheet(): void {
    activeSource.current = null;
    setIsSheetVisible(false);
  }

  return { state, sourceName, isSheetVisible, startImport, confirmImport, closeSheet };
}
