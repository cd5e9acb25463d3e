import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { z } from "zod";

const PIXELS = 520;

const iconSetSchema = z.object({ icons: z.record(z.string(), z.object({ body: z.string() })) });

/** An emoji trimmed to its outline. Its size is a fraction of the square that it was designed in. */
export interface Cutout {
  name: string;
  href: string;
  width: number;
  height: number;
}

export async function cutOutEmoji(iconsFile: string, names: string[]): Promise<Map<string, Cutout>> {
  const { icons } = iconSetSchema.parse(JSON.parse(await readFile(iconsFile, "utf8")));
  const cutouts = await Promise.all(
    [...new Set(names)].map(async (name) => {
      const icon = icons[name];
      if (!icon) throw new Error(`${iconsFile} has no emoji named "${name}".`);

      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${PIXELS}" height="${PIXELS}">${icon.body}</svg>`;
      const { data, info } = await sharp(Buffer.from(svg)).trim().png().toBuffer({ resolveWithObject: true });
      const href = `data:image/png;base64,${data.toString("base64")}`;
      return { name, href, width: info.width / PIXELS, height: info.height / PIXELS };
    }),
  );
  return new Map(cutouts.map((cutout) => [cutout.name, cutout]));
}
