// PLACEHOLDER(map)
export function ParkingScreen() {
  return null;
}
