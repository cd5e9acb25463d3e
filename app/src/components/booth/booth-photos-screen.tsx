// PLACEHOLDER(booth)
export function BoothPhotosScreen() {
  return null;
}
