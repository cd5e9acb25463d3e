/**
 * Installs the offline copy of the app. A version fetched during an earlier visit takes over at once; one that arrives
 * now is only offered, because a reload would lose whatever is being typed.
 */
export function watchForUpdates(onReady: (reload: () => void) => void): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;

  const switchTo = (worker: ServiceWorker) => {
    navigator.serviceWorker.addEventListener("controllerchange", () => window.location.reload());
    worker.postMessage({ type: "SKIP_WAITING" });
  };

  const watch = (registration: ServiceWorkerRegistration) => {
    if (registration.waiting && navigator.serviceWorker.controller) return switchTo(registration.waiting);
    registration.addEventListener("updatefound", () => {
      const worker = registration.installing;
      worker?.addEventListener("statechange", () => {
        if (worker.state === "installed" && navigator.serviceWorker.controller) onReady(() => switchTo(worker));
      });
    });
  };

  // Refused in some private windows, where the app still works while online.
  navigator.serviceWorker
    .register("/sw.js")
    .then(watch)
    .catch(() => undefined);
}
