import type { ReactNode } from "react";
import { Pressable } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaFrame } from "react-native-safe-area-context";

const ANIMATIONS = {
  slide: { animationIn: "slideInUp", animationOut: "slideOutDown" },
  fade: { animationIn: "fadeIn", animationOut: "fadeOut" },
} as const;

interface OverlayProps {
  visible: boolean;
  label: string;
  animation: keyof typeof ANIMATIONS;
  onClose: () => void;
  /** Replaces `onClose` for the back button. */
  onBack?: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The modal window behind sheets and dialogs. The back button and the backdrop call `onClose`. */
export function Overlay({
  visible,
  label,
  animation,
  onClose,
  onBack,
  onHidden,
  children,
}: OverlayProps) {
  const frame = useSafeAreaFrame();
  return (
    <Modal
      {...ANIMATIONS[animation]}
      isVisible={visible}
      aria-label={label}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionInTiming={220}
      backdropTransitionOutTiming={180}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Dismiss"
          className="flex-1 bg-black"
          onPress={onClose}
        />
      }
      style={{ margin: 0 }}
      onBackButtonPress={onBack ?? onClose}
      onModalHide={onHidden}
    >
      {children}
    </Modal>
  );
}
