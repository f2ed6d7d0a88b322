import { ignoreError } from "@/lib/ignore-error";

export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task must not await another task of the same queue. */
export function createWriteQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
}
