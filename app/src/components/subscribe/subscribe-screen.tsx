// PLACEHOLDER(guide)
export function SubscribeScreen() {
  return null;
}
