/** Caches the result of `load`. Concurrent callers share one load, and a failure is not cached. */
export function createLazyValue<Value>(load: () => Promise<Value>) {
  let cached: Promise<Value> | null = null;
  return {
    getValue(): Promise<Value> {
      cached ??= load().catch((error: unknown) => {
        cached = null;
        throw error;
      });
      return cached;
    },
    setValue(value: Value): void {
      cached = Promise.resolve(value);
    },
  };
}
