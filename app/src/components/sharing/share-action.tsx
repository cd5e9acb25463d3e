// PLACEHOLDER(share)

/** A StripAction. */
export function ShareAction(_props: { kind: "species" | "event" | "show" | "attraction"; id: string }) {
  return null;
}
