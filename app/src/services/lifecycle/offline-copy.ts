// A phone has the whole app from its store, and updates through it.

export const hasOfflineCopy = (): boolean => true;

export async function keepOfflineCopy(): Promise<void> {}

export function watchForUpdates(_onReady: (reload: () => void) => void): void {}
