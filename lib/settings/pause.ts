import type { Settings } from "./types";

/** A clock set back before the pause began resumes the rules instead of extending the pause. */
export function isPaused({ pause }: Pick<Settings, "pause">, epochMs: number): boolean {
  return pause !== null && epochMs >= Date.parse(pause.from) && epochMs < Date.parse(pause.until);
}
