// PLACEHOLDER(booth)

/** A compact row at the top of the Animals list. */
export function SeenCount() {
  return null;
}
