import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useNavigation, useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Button, ConfirmDialog, ProgressBar, Screen, StackHeader, Text } from "@/components/ui";
import { useSpamImportPreview } from "@/hooks/use-spam-import-preview";
import { getUserMessage } from "@/lib/user-error";

import { ImportPreviewScreen } from "./import-preview-screen";
import { ImportSourceForm } from "./import-source-form";

const header = <StackHeader title="Import a list" />;

function ReadingScreen({ progress }: { progress: number }) {
  return (
    <Screen header={header}>
      <View className="grow justify-center gap-4 px-8">
        <Text variant="title" className="text-center">
          Reading your list…
        </Text>
        <ProgressBar label="Reading your list" value={Math.round(progress * 100)} max={100} />
      </View>
    </Screen>
  );
}

export function SpamImportScreen() {
  const router = useRouter();
  const navigation = useNavigation();
  const { mutation, progress } = useSpamImportPreview();
  const [text, setText] = useState("");
  const [isImported, setIsImported] = useState(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const hasText = text.trim() !== "";

  usePreventRemove(!isImported && (hasText || Boolean(mutation.data)), ({ data }) => {
    if (mutation.data) mutation.reset();
    else setPendingAction(data.action);
  });

  // In an effect, so that the guard above has been lifted.
  useEffect(() => {
    if (isImported) router.dismissTo("/spam");
  }, [isImported, router]);

  if (progress !== null) return <ReadingScreen progress={progress} />;
  if (mutation.data) {
    return (
      <ImportPreviewScreen
        {...mutation.data}
        onBack={mutation.reset}
        onImported={() => setIsImported(true)}
      />
    );
  }

  const errorMessage = mutation.error && getUserMessage(mutation.error);
  const previewButton = (
    <Button
      label="Preview"
      disabled={!hasText}
      onPress={() => mutation.mutate({ type: "text", text })}
    />
  );

  return (
    <Screen header={header} footer={previewButton}>
      <ImportSourceForm
        text={text}
        fileError={mutation.variables?.type === "file" ? errorMessage : null}
        textError={mutation.variables?.type === "text" ? errorMessage : null}
        onChangeText={(value) => {
          setText(value);
          if (mutation.isError) mutation.reset();
        }}
        onChooseFile={() => !mutation.isPending && mutation.mutate({ type: "file" })}
      />
      <ConfirmDialog
        destructive
        visible={pendingAction !== null}
        title="Discard this list?"
        message="Nothing has been imported."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
        onCancel={() => setPendingAction(null)}
      />
    </Screen>
  );
}
