/** Phones update through their app store. */
export function watchForUpdates(_onReady: (reload: () => void) => void): void {}
