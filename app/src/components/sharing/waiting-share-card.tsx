// PLACEHOLDER(share)

/** On Home. Shown before the first sync too. */
export function WaitingShareCard() {
  return null;
}
