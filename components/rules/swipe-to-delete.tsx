import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/ui";
import { mergeClassNames } from "@/lib/class-names";

const DELETE_DISTANCE = 120;
/** Stiffer than the default, because the row is deleted only once the spring has settled. */
const SPRING_OPTIONS = { mass: 1, stiffness: 1500 };

interface SwipeToDeleteProps {
  enabled: boolean;
  /** Resolves with false when the row stays, which slides it back. */
  onDelete: () => Promise<boolean>;
  /** True from the start of a swipe until the row has slid back. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

function DeleteBackground({ className }: { className: string }) {
  return (
    <View
      className={mergeClassNames(
        "flex-1 justify-center rounded-card bg-danger-tint px-6",
        className,
      )}
    >
      <Icon name="delete" size={24} color="danger" />
    </View>
  );
}

const renderLeftBackground = () => <DeleteBackground className="items-start" />;
const renderRightBackground = () => <DeleteBackground className="items-end" />;

export function SwipeToDelete({
  enabled,
  onDelete,
  onSwipingChange,
  children,
}: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);

  async function deleteRow() {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={enabled}
      animationOptions={SPRING_OPTIONS}
      leftThreshold={DELETE_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      renderLeftActions={renderLeftBackground}
      renderRightActions={renderRightBackground}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={() => void deleteRow()}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
