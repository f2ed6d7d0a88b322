/** How long the task waits for a read that no native deadline covers. */
const READ_TIMEOUT_MS = 2_000;

/** Resolves with null when `work` rejects, or when `timeout` resolves first. */
export function resolveBefore<Value>(
  work: Promise<Value>,
  timeout: Promise<void>,
): Promise<Value | null> {
  return Promise.race([work, timeout.then(() => null)]).catch(() => null);
}

/**
 * Like `resolveBefore`, on a JavaScript timer that starts when `start` resolves. Such a timer can
 * stall in the background, so this only keeps a hanging read from holding up the event.
 */
export async function resolveBeforeReadTimeout<Value>(
  work: Promise<Value>,
  start: Promise<void> = Promise.resolve(),
): Promise<Value | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  const timeout = start.then(
    () =>
      new Promise<void>((resolve) => {
        if (!isSettled) timer = setTimeout(resolve, READ_TIMEOUT_MS);
      }),
  );
  const value = await resolveBefore(work, timeout);
  isSettled = true;
  clearTimeout(timer);
  return value;
}
