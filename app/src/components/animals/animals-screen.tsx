// PLACEHOLDER(guide)
export function AnimalsScreen() {
  return null;
}
