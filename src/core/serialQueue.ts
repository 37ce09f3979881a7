/** Runs a task after every earlier task has settled, and returns its result. */
export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Uses promises only, so it keeps running while Android has JavaScript timers frozen. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
