import { useMutation } from "@tanstack/react-query";
import { ActivityIndicator } from "react-native";

import { ImportSheet } from "@/components/imports/import-sheet";
import { GroupedCard, ListRow, SectionLabel } from "@/components/ui";
import { useColors } from "@/hooks/use-colors";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useImportFlow } from "@/hooks/use-import-flow";
import { shareExportFile } from "@/lib/backup/export-file";
import { readExportFile } from "@/lib/backup/import-file";
import { useServices } from "@/lib/services/context";
import { getTimestamp } from "@/lib/storage/store-services";

/** The Settings group that exports and imports the rules and the spam list. */
export function BackupSection() {
  const services = useServices();
  const colors = useColors();
  const flow = useImportFlow();
  const showError = useErrorSnackbar();

  const exportFile = useMutation({
    mutationFn: () => shareExportFile(services),
    onError: showError,
  });

  const pickFile = useMutation({
    mutationFn: () => services.documents.pickFile(),
    onSuccess(file) {
      if (!file) return;
      const loadItems = () => readExportFile(file, getTimestamp(services.clock));
      void flow.startImport({ name: file.name, loadItems });
    },
    onError(error) {
      flow.closeSheet();
      showError(error);
    },
  });

  return (
    <>
      <SectionLabel>Backup</SectionLabel>
      <GroupedCard>
        <ListRow
          icon="file-upload"
          title="Export"
          subtitle="Save your rules and spam list as a file"
          chevron={!exportFile.isPending}
          trailing={
            exportFile.isPending && <ActivityIndicator aria-hidden color={colors.primary} />
          }
          aria-busy={exportFile.isPending}
          disabled={exportFile.isPending}
          onPress={() => exportFile.mutate()}
        />
        <ListRow
          chevron
          icon="file-download"
          tone="accent"
          title="Import"
          subtitle="Add from an export. Nothing is replaced"
          disabled={pickFile.isPending}
          onPress={() => pickFile.mutate()}
        />
      </GroupedCard>
      <ImportSheet flow={flow} retryLabel="Choose another file" onRetry={() => pickFile.mutate()} />
    </>
  );
}
