// PLACEHOLDER(guide)
export function AboutScreen() {
  return null;
}
