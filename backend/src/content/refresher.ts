/**
 * Runs `work` on request, one run at a time. A request is served by a run that starts after it, and all that arrive
 * during one run share the next. `onOutage` hears only the first of a series of failures.
 */
export function createRefresher(work: () => Promise<void>, onOutage: (error: unknown) => void) {
  let latest = Promise.resolve();
  let waiting = false;
  let failing = false;

  async function run(): Promise<void> {
    waiting = false;
    try {
      await work();
      failing = false;
    } catch (error) {
      if (!failing) onOutage(error);
      failing = true;
    }
  }

  return {
    refresh(): Promise<void> {
      if (!waiting) latest = latest.then(run);
      waiting = true;
      return latest;
    },
    settled: () => latest,
  };
}
