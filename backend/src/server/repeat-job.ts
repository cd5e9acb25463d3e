import { setTimeout as sleep } from "node:timers/promises";

/** Runs `job` again and again with a pause before each run. The returned function stops it and waits for it to end. */
export function repeatJob(
  pauseMs: number,
  job: (signal: AbortSignal) => Promise<unknown>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;
  const running = (async () => {
    while (await sleep(pauseMs, true, { signal }).catch(() => false)) await job(signal).catch(onError);
  })();
  return () => {
    stopper.abort();
    return running;
  };
}
