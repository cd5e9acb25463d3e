// PLACEHOLDER(share)

/** A StripAction that shares the saved spot. */
export function ShareParkingAction() {
  return null;
}
