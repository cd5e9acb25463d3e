// On a phone the whole app is installed, and the app store updates it.

export const hasOfflineCopy = (): boolean => true;

export const keepOfflineCopy = async (): Promise<boolean> => true;

export function watchForUpdates(_onReady: (reload: () => void) => void): void {}
