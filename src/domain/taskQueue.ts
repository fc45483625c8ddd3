type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in call order, even after a rejection. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
