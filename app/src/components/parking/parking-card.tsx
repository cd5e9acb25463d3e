// PLACEHOLDER(map)

/** A card on Home. Shown before the first sync too. */
export function ParkingCard() {
  return null;
}
