// PLACEHOLDER(share)
export function SocialScreen() {
  return null;
}
