/** Does nothing, because a phone app cannot stop itself from being closed. Returns a function that lifts the guard. */
export function guardUnload(): () => void {
  return () => {};
}
