import { createHash } from "node:crypto";
import { mkdir, readFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { parse } from "csv-parse/sync";
import sharp from "sharp";
import { z } from "zod";
import { drawCast } from "./cast";
import { cutOutEmoji, type Cutout } from "./emoji";
import { HABITATS } from "./habitats";
import { LIGHTS } from "./lights";
import { band, disc, garland, HEIGHT, path, WIDTH, type Between } from "./shapes";

const OUTPUT = join(import.meta.dirname, "../../sample-park/images");

const DECORATIONS = {
  "": "",
  bunting: garland((color) => path("M-22 0H22L0 48Z", color)),
  lanterns: garland((color) => disc(0, 15, 27, `${color}40`) + disc(0, 15, 14, color)),
};

const keyOf = <Key extends string>(table: Record<Key, unknown>) => z.enum(Object.keys(table) as Key[]);

const pictureSchema = z.object({
  file: z.string(),
  habitat: keyOf(HABITATS),
  light: keyOf(LIGHTS),
  decoration: keyOf(DECORATIONS),
  cast: z.string().transform((names) => names.split("|")),
});
type Picture = z.infer<typeof pictureSchema>;

function seededBy(seed: string): Between {
  let draws = 0;
  return (low, high) => {
    const fraction = createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
    return low + (high - low) * fraction;
  };
}

function drawScene(picture: Picture, cast: Cutout[]): string {
  const between = seededBy(picture.file);
  const { back, front, cover } = HABITATS[picture.habitat](between);
  const { sky, tint, heavens } = LIGHTS[picture.light];
  const [red, green, blue] = tint;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.62"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <filter id="light" color-interpolation-filters="sRGB">
      <feColorMatrix values="${red} 0 0 0 0  0 ${green} 0 0 0  0 0 ${blue} 0 0  0 0 0 1 0"/>
    </filter>
    ${band(0, "url(#sky)")}${heavens(between)}
    <g filter="url(#light)">${back}</g>
    ${DECORATIONS[picture.decoration]}${drawCast(cast, cover)}
    <g filter="url(#light)">${front}</g>
  </svg>`;
}

const [iconsFile] = process.argv.slice(2);
if (!iconsFile) throw new Error("Give the path of @iconify-json/fluent-emoji's icons.json.");

const list = await readFile(join(import.meta.dirname, "pictures.csv"));
const pictures = z.array(pictureSchema).parse(parse(list, { columns: true }));
const cutouts = await cutOutEmoji(iconsFile, pictures.flatMap(({ cast }) => cast));

for (const picture of pictures) {
  const file = join(OUTPUT, picture.file);
  const cast = picture.cast.flatMap((name) => cutouts.get(name) ?? []);
  await mkdir(dirname(file), { recursive: true });
  await sharp(Buffer.from(drawScene(picture, cast))).webp({ quality: 66, effort: 6, smartSubsample: true }).toFile(file);
}
