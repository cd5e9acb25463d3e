// PLACEHOLDER(planner)

/** A StripAction. */
export function WantToSeeAction(_props: { kind: "species" | "attraction" | "show" | "place"; id: string }) {
  return null;
}
