/** A phone gives an app no say in being closed. Returns a function that lifts the guard. */
export function guardUnload(): () => void {
  return () => {};
}
