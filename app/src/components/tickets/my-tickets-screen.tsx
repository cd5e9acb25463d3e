// PLACEHOLDER(lead)
export function MyTicketsScreen() {
  return null;
}
