import { View } from "react-native";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return initials.slice(0, 2).join("").toUpperCase();
}

/** Shows a name's initials, or a person icon when `name` has no letters. */
export function Avatar({ name, size = 44 }: { name: string | null; size?: number }) {
  const initials = getInitials(name ?? "");
  if (!initials) return <IconTile icon="person" tone="neutral" shape="round" size={size} />;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant="title"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </View>
  );
}
