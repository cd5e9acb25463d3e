// PLACEHOLDER(guide)
export function EventsScreen() {
  return null;
}
