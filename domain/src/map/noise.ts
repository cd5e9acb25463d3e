/** A number from 0 to 1 that looks random but depends only on its arguments, so the map never redraws differently. */
export function noise(x: number, y: number, salt: number): number {
  const wave = Math.sin(x * 127.1 + y * 311.7 + salt * 74.7) * 43_758.5453;
  return wave - Math.floor(wave);
}
