import { loadData, Skia, type SkImage } from "@shopify/react-native-skia";
import { create as createQrCode } from "qrcode";
import type { Art, CodeArt, PictureArt, TextArt } from "@park/domain/booth/scene";
import type { SceneImages } from "./draw-scene";
import { paintImage } from "./paint-image";
import { typesetLine } from "./typeset-line";

/** Large enough that a full-width caption is not enlarged in the export. */
const FONT_SIZE = 140;
const LABEL = { padX: 70, padY: 30, radius: 48 };
const CODE = { modulePixels: 24, marginModules: 4 };

async function decodePicture({ source }: PictureArt): Promise<SkImage> {
  const image = await loadData(source, (data) => Skia.Image.MakeImageFromEncoded(data));
  if (!image) throw new Error("The file is not a picture");
  return image;
}

async function paintText({ lines, color, background }: TextArt): Promise<SkImage> {
  const rows = await Promise.all(lines.map(({ text, scale }) => typesetLine(text.trim(), FONT_SIZE * scale, color)));
  const { padX, padY } = background ? LABEL : { padX: 0, padY: 0 };
  const width = Math.max(...rows.map((row) => row.width())) + 2 * padX;
  const height = rows.reduce((sum, row) => sum + row.height(), 2 * padY);

  return paintImage({ width, height }, (canvas) => {
    if (background) {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(background));
      canvas.drawRRect({ rect: { x: 0, y: 0, width, height }, rx: LABEL.radius, ry: LABEL.radius }, paint);
      paint.dispose();
    }
    let top = padY;
    for (const row of rows) {
      canvas.drawImage(row, Math.round((width - row.width()) / 2), top);
      top += row.height();
      row.dispose();
    }
  });
}

async function paintCode({ text }: CodeArt): Promise<SkImage> {
  const { modules } = createQrCode(text);
  const edge = (modules.size + 2 * CODE.marginModules) * CODE.modulePixels;

  return paintImage({ width: edge, height: edge }, (canvas) => {
    const black = Skia.Paint();
    canvas.drawColor(Skia.Color("white"));
    canvas.scale(CODE.modulePixels, CODE.modulePixels);
    canvas.translate(CODE.marginModules, CODE.marginModules);
    modules.data.forEach((isDark, index) => {
      const cell = { x: index % modules.size, y: Math.floor(index / modules.size), width: 1, height: 1 };
      if (isDark) canvas.drawRect(cell, black);
    });
    black.dispose();
  });
}

/** Text and codes become images too, so that a scene has only one kind of thing to place and draw. */
export function loadArt(art: Art): Promise<SkImage> {
  if (art.kind === "picture") return decodePicture(art);
  return art.kind === "code" ? paintCode(art) : paintText(art);
}

export async function loadAllArt(art: Art[]): Promise<SceneImages> {
  const distinct = [...new Map(art.map((piece) => [piece.key, piece])).values()];
  return Object.fromEntries(await Promise.all(distinct.map(async (piece) => [piece.key, await loadArt(piece)])));
}
