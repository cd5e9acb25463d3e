/**
 * Draws the photo booth's frames and stickers, for the sample park and for the app itself.
 *
 *   npm install --prefix FOLDER @iconify-json/fluent-emoji @expo-google-fonts/lilita-one
 *   npx tsx tools/booth-art/draw-booth-art.ts FOLDER
 *
 * The two packages stay out of this project's dependencies, as the emoji alone take 100 MB.
 */
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { stringify } from "csv-stringify/sync";
import sharp from "sharp";
import { loadArtKit, type Drawing } from "./art-kit";
import * as frames from "./frames";
import { drawStickers } from "./stickers";

const ROOT = path.resolve(import.meta.dirname, "../..");
const PARK_ART = "sample-park/images/booth";
const APP_ART = "app/src/assets/booth";

const PARK_FRAMES = [
  {
    id: "jungle",
    name: "Jungle",
    draw: frames.jungle,
    stickers: "tiger-ears tiger-nose parrot-beak tiger sloth parrot snake butterfly",
  },
  {
    id: "safari",
    name: "On safari",
    draw: frames.safari,
    stickers: "safari-hat lion-mane lion-ears lion-nose giraffe-ears zebra-ears lion giraffe zebra roar",
  },
  { id: "crocodile", name: "Oh, snap!", draw: frames.crocodile, stickers: "feed-me crocodile turtle otter" },
  { id: "wanted", name: "Wanted", draw: frames.wanted, stickers: "monkey banana sunglasses" },
  {
    id: "postcard",
    name: "Postcard",
    draw: frames.postcard,
    stickers: "elephant-ears elephant-trunk elephant flamingo heart best-day-ever",
  },
  { id: "cover-star", name: "Cover star", draw: frames.coverStar, stickers: "crown koala-nose star penguin" },
  {
    id: "party-animal",
    name: "Party animal",
    draw: frames.partyAnimal,
    stickers: "panda-ears party-popper ice-cream crown",
  },
  { id: "spotted", name: "Spotted!", draw: frames.binoculars, stickers: "fox-ears safari-hat owl" },
];

const APP_STICKERS = ["lion-ears", "lion-nose", "safari-hat", "sunglasses", "heart", "roar"];

async function writePng(folder: string, name: string, { width, height, body }: Drawing): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  await mkdir(path.join(ROOT, folder), { recursive: true });
  await sharp(Buffer.from(svg))
    .png({ palette: true, dither: 0.6, compressionLevel: 9 })
    .toFile(path.join(ROOT, folder, `${name}.png`));
}

const [packagesFolder] = process.argv.slice(2);
if (!packagesFolder) throw new Error("Name the folder where the emoji and the typeface are installed");
const emoji = await loadArtKit(packagesFolder);

for (const [name, sticker] of Object.entries(drawStickers(emoji))) {
  await writePng(`${PARK_ART}/stickers`, name, sticker);
  if (APP_STICKERS.includes(name)) await writePng(APP_ART, name, sticker);
}
for (const { id, draw } of PARK_FRAMES) await writePng(PARK_ART, id, draw(emoji));
await writePng(APP_ART, "wild-day", frames.wildDay(emoji));

const rows = PARK_FRAMES.map(({ id, name, stickers }) => ({
  id,
  name,
  image: `booth/${id}.png`,
  stickers: stickers
    .split(" ")
    .map((sticker) => `booth/stickers/${sticker}.png`)
    .join("|"),
}));
await writeFile(path.join(ROOT, "sample-park/frames.csv"), stringify(rows, { header: true }));
