const workers = __DEV__ || !("serviceWorker" in navigator) ? undefined : navigator.serviceWorker;

async function register(): Promise<ServiceWorkerRegistration | undefined> {
  try {
    return await workers?.register("/sw.js");
  } catch (error) {
    // A TypeError is a lost signal, which is worth another try. Any other error is the browser refusing.
    if (error instanceof TypeError) throw error;
    return undefined;
  }
}

export const hasOfflineCopy = (): boolean => Boolean(workers?.controller);

/**
 * Stores the app's own files, so that it opens with no signal. False where the browser allows no such copy, as on plain
 * HTTP and in some private windows. Rejects if a file could not be fetched.
 */
export async function keepOfflineCopy(): Promise<boolean> {
  const registration = await register();
  const worker = registration?.active ?? registration?.waiting ?? registration?.installing;
  if (!worker) return false;
  while (worker.state !== "activated") {
    if (worker.state === "redundant") throw new Error("The offline copy could not be stored.");
    await new Promise((changed) => worker.addEventListener("statechange", changed, { once: true }));
  }
  return true;
}

/**
 * A version fetched during an earlier visit takes over at once; one that arrives now is only offered, because a reload
 * would lose whatever is being typed.
 */
export function watchForUpdates(onReady: (reload: () => void) => void): void {
  const switchTo = (worker: ServiceWorker) => {
    workers?.addEventListener("controllerchange", () => window.location.reload());
    worker.postMessage({ type: "SKIP_WAITING" });
  };

  void workers?.ready.then((registration) => {
    if (registration.waiting && hasOfflineCopy()) return switchTo(registration.waiting);
    const offerWhenInstalled = () => {
      const worker = registration.installing;
      worker?.addEventListener("statechange", () => {
        if (worker.state === "installed" && hasOfflineCopy()) onReady(() => switchTo(worker));
      });
    };
    // The browser may have found the new version before the app started.
    offerWhenInstalled();
    registration.addEventListener("updatefound", offerWhenInstalled);
  });
}
