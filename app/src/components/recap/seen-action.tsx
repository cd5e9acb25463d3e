// PLACEHOLDER(booth)

/** A StripAction. */
export function SeenAction(_props: { speciesId: string }) {
  return null;
}
