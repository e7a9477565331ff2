/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
