import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useHomeRegion, useImportCommands } from "@/hooks/use-stores";
import { yieldToEventLoop } from "@/lib/event-loop";
import { useServices } from "@/lib/services/context";
import { createImportPreview, readListText } from "@/lib/spam/import-preview";
import { parseSpamListFileInChunks } from "@/lib/spam/list-file";
import { getTimestamp } from "@/lib/storage/store-services";

export type ListSource = { type: "file" } | { type: "text"; text: string };

/** Reads a picked file or pasted text. The mutation's `data` is null if the picker is cancelled. */
export function useSpamImportPreview() {
  const { documents, clock } = useServices();
  const imports = useImportCommands();
  const homeRegion = useHomeRegion();
  /** From 0 to 1 while a list is being read, otherwise null. */
  const [progress, setProgress] = useState<number | null>(null);

  async function reportProgress(fraction: number) {
    setProgress(fraction);
    await yieldToEventLoop();
  }

  async function previewList(sourceName: string, readText: () => Promise<string> | string) {
    await reportProgress(0);
    const result = await parseSpamListFileInChunks(await readText(), homeRegion, reportProgress);
    const createdAt = getTimestamp(clock);
    return { sourceName, preview: await createImportPreview(result, imports, createdAt) };
  }

  const mutation = useMutation({
    async mutationFn(source: ListSource) {
      if (source.type === "text") return previewList("Pasted text", () => source.text);
      const file = await documents.pickFile();
      return file && previewList(file.name, () => readListText(file));
    },
    onSettled: () => setProgress(null),
    // A preview can hold megabytes.
    gcTime: 0,
  });

  return { mutation, progress };
}
