import { readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

export const INK = "#33241B";
export const CREAM = "#FFF6E3";
export const GREEN = "#1D5138";
export const ORANGE = "#F5A03C";
export const RED = "#D9482B";
export const PINK = "#F7A8B0";

export interface Drawing {
  width: number;
  height: number;
  body: string;
}

/** Draws one Fluent Emoji, centred on a point. A negative size mirrors it. */
export type Emoji = (name: string, x: number, y: number, size: number, degrees?: number) => string;

/** Loads the emoji and the typeface from a folder where their two packages are installed. */
export async function loadArtKit(folder: string): Promise<Emoji> {
  const modules = path.join(folder, "node_modules");
  const fontfile = path.join(modules, "@expo-google-fonts/lilita-one/400Regular/LilitaOne_400Regular.ttf");
  // Setting any text in the font registers it for the SVG renderer too.
  await sharp({ text: { text: "a", fontfile } })
    .png()
    .toBuffer();

  const { icons }: { icons: Record<string, { body: string }> } = JSON.parse(
    readFileSync(path.join(modules, "@iconify-json/fluent-emoji/icons.json"), "utf8"),
  );
  return (name, x, y, size, degrees = 0) => {
    const icon = icons[name];
    if (!icon) throw new Error(`Fluent Emoji has no "${name}"`);
    return place(x, y, size / 32, degrees, `<g transform="translate(-16 -16)">${icon.body}</g>`);
  };
}

/** Moves a drawing made around the origin. A negative scale mirrors it. */
export function place(x: number, y: number, scale: number, degrees: number, body: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})">${body}</g>`;
}

/** A drawing and its mirror image about x = 0. */
export function symmetric(body: string): string {
  return body + place(0, 0, -1, 0, body);
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

export function cycle(colors: string[], index: number): string {
  return colors[index % colors.length] ?? INK;
}

/** Looks random, between -1 and 1, and is the same on every run. */
export function wobble(index: number): number {
  return (Math.sin(index * 12.9898 + 1) * 43758.5453) % 1;
}

export function lettering(words: string, x: number, y: number, size: number, fill: string, outline?: string): string {
  const text = (paint: string) =>
    `<text x="${x}" y="${y}" font-family="Lilita One" font-size="${size}" text-anchor="middle" ${paint}>${words}</text>`;
  const edge = outline ? text(`stroke="${outline}" stroke-width="${size / 6}" stroke-linejoin="round"`) : "";
  return edge + text(`fill="${fill}"`);
}

export function pawPrint(fill: string): string {
  return `<g fill="${fill}">${symmetric(`<ellipse cx="15" cy="-27" rx="11" ry="16" transform="rotate(8)"/>
    <ellipse cx="36" cy="-14" rx="10" ry="14" transform="rotate(22)"/>`)}
    <path d="M0-5C16-5 20 10 29 20S28 44 16 42 6 38 0 38-4 40-16 42-38 30-29 20-16-5 0-5Z"/></g>`;
}
