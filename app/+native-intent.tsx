/** expo-sharing announces shared text with this link, which is not a route. */
const SHARE_LINK = "ringrule://expo-sharing";

/** Shared text is offered over the current screen, so a running app does not navigate for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.startsWith(SHARE_LINK)) return path;
  return initial ? "/" : null;
}
