import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const GREEN = "#1D5138";
const OUTPUT = new URL("../../app/src/assets/images/", import.meta.url);

const GROUNDS = {
  none: "",
  square: `<rect width="100" height="100" fill="${GREEN}"/>`,
  round: `<circle cx="50" cy="50" r="50" fill="${GREEN}"/>`,
};

const mark = await readFile(new URL("app-mark.svg", import.meta.url), "utf8");
// Android draws a notification's icon from its alpha alone, where spots would only blur.
const whiteMark = mark.replaceAll("#F5A03C", "#FFFFFF").replaceAll("#EFE3CD", "none");

const ICONS = [
  { file: "icon.png", size: 1024, ground: GROUNDS.square, art: mark, percent: 76 },
  { file: "adaptive-icon.png", size: 1024, ground: GROUNDS.none, art: mark, percent: 54 },
  { file: "splash-icon.png", size: 512, ground: GROUNDS.round, art: mark, percent: 84 },
  { file: "logo.png", size: 128, ground: GROUNDS.round, art: mark, percent: 84 },
  { file: "favicon.png", size: 48, ground: GROUNDS.round, art: mark, percent: 88 },
  { file: "notification-icon.png", size: 96, ground: GROUNDS.none, art: whiteMark, percent: 88 },
];

for (const { file, size, ground, art, percent } of ICONS) {
  const margin = (100 - percent) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    ${ground}<g transform="translate(${margin} ${margin}) scale(${percent / 800})">${art}</g>
  </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground === GROUNDS.square) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(file, OUTPUT)));
}
