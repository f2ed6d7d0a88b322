import { useRouter } from "expo-router";
import { useState } from "react";

import {
  Button,
  EmptyState,
  ErrorState,
  FloatingButton,
  IconButton,
  LoadingState,
  Screen,
  TabHeader,
} from "@/components/ui";
import { useSpamList } from "@/hooks/use-spam-list";
import type { SpamEntry } from "@/lib/spam/types";

import { SpamEntryList } from "./spam-entry-list";
import { SpamEntrySheet } from "./spam-entry-sheet";

export function SpamScreen() {
  const router = useRouter();
  const { status, entries, loadEntries } = useSpamList();
  const [editedEntry, setEditedEntry] = useState<SpamEntry | "new" | null>(null);
  const hasEntries = entries.length > 0;

  const startAdding = () => setEditedEntry("new");
  const openImport = () => router.push("/spam-import");
  const importButton = <IconButton icon="file-open" label="Import a list" onPress={openImport} />;

  return (
    <>
      <Screen
        scrollable={!hasEntries}
        header={<TabHeader title="Spam list" actions={importButton} />}
        floatingButton={hasEntries && <FloatingButton label="Add" onPress={startAdding} />}
      >
        {status === "loading" && <LoadingState />}
        {status === "error" && (
          <ErrorState title="Couldn’t load your spam list" onAction={loadEntries} />
        )}
        {hasEntries && <SpamEntryList entries={entries} onEdit={setEditedEntry} />}
        {status === "ready" && !hasEntries && (
          <EmptyState
            icon="block"
            title="No numbers yet – add one or import a pack"
            message="List single numbers, or whole ranges like +1900*."
          >
            <Button icon="add" label="Add" onPress={startAdding} />
            <Button
              variant="tonal"
              label="Browse rule packs"
              onPress={() => router.push("/packs")}
            />
            <Button variant="text" label="Import a file or pasted list" onPress={openImport} />
          </EmptyState>
        )}
      </Screen>
      {editedEntry && (
        <SpamEntrySheet
          entry={editedEntry === "new" ? undefined : editedEntry}
          onHidden={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
