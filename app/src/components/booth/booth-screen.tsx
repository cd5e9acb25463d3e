// PLACEHOLDER(booth)
export function BoothScreen() {
  return null;
}
