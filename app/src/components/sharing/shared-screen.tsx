// PLACEHOLDER(share)
export function SharedScreen() {
  return null;
}
