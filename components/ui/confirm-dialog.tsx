import { ScrollView, View } from "react-native";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Overlay visible={visible} label={title} animation="fade" onClose={onCancel}>
      <View className="max-h-[85%] w-[90%] max-w-[400px] gap-4 self-center rounded-sheet border border-border bg-surface px-6 pb-4 pt-6">
        <ScrollView tabIndex={0}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? (
            <Text color="muted" className="pt-2">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-x-2">
          {/* The buttons stay on screen while the dialog fades, and must not fire twice. */}
          <Button
            pill
            variant="text"
            label={cancelLabel}
            onPress={visible ? onCancel : undefined}
          />
          <Button
            pill
            haptic
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={visible ? onConfirm : undefined}
          />
        </View>
      </View>
    </Overlay>
  );
}
