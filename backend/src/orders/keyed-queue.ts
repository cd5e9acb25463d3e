/** Runs the tasks that share a key one after another. */
export function createKeyedQueue() {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async function enqueue<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = lastTasks.get(key)?.then(task, task) ?? task();
    lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(key) === result) lastTasks.delete(key);
    }
  };
}
