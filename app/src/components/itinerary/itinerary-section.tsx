// PLACEHOLDER(planner)

/** At the top of My plan. */
export function ItinerarySection(_props: { date: string }) {
  return null;
}
