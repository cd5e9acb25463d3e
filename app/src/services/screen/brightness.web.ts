/** A page cannot raise the brightness, but it can keep the screen from dimming. */
export async function brightenScreen(): Promise<() => Promise<void>> {
  const lock = await navigator.wakeLock.request("screen");
  return () => lock.release();
}
