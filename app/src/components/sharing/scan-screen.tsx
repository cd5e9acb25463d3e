// PLACEHOLDER(share)
export function ScanScreen() {
  return null;
}
