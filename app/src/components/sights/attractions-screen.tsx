// PLACEHOLDER(guide)
export function AttractionsScreen() {
  return null;
}
