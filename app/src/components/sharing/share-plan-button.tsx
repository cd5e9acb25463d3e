// PLACEHOLDER(share)

/** A full-width Button beneath a day's plan. */
export function SharePlanButton(_props: { date: string }) {
  return null;
}
