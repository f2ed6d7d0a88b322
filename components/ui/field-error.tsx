import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

/** A validation error, placed directly below its field. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1 px-1">
      <Icon name="error" size={15} color="danger" />
      <Text variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
