import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

import { ignoreError } from "@/lib/ignore-error";
import type { Haptics } from "@/lib/services/system";

/** Follows the system's touch feedback setting, unlike the library's vibration patterns. */
function playEffect(effect: AndroidHaptics): void {
  // Android 10 lacks the Confirm and Reject effects, and the library then rejects.
  performAndroidHapticsAsync(effect).catch(ignoreError);
}

export const haptics: Haptics = {
  playSelection: () => playEffect(AndroidHaptics.Context_Click),
  playSuccess: () => playEffect(AndroidHaptics.Confirm),
  playError: () => playEffect(AndroidHaptics.Reject),
};
