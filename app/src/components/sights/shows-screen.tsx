// PLACEHOLDER(guide)
export function ShowsScreen() {
  return null;
}
