// PLACEHOLDER(lead)
export function HomeScreen() {
  return null;
}
