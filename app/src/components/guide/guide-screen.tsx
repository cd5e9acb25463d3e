// PLACEHOLDER(guide)
export function GuideScreen() {
  return null;
}
