import { layOutGrid, toFractions } from "../booth/grid";
import { layerIn, newShot, pictureArt, textArt, type Art, type Layer, type Rect, type Scene } from "../booth/scene";
import type { Size } from "../booth/size";

export type RecapShape = "story" | "square";

/** Everything on the card, already in words. `Picture` is a uri until the pictures have been measured. */
export interface RecapCard<Picture> {
  parkName: string;
  headline: string;
  date: string;
  tally: string;
  shows: string;
  link: string;
  animals: { name: string; picture: Picture }[];
  photos: string[];
}

type MeasuredPicture = Size & { uri: string };

export const RECAP_LIMITS = { animals: 9, photos: 3, shows: 3 };
const ANIMALS_BESIDE_PHOTOS = 6;

const COLORS = { paper: "#1D5138", text: "#FFF6E3", accent: "#F5A03C" };
const WIDTH = 1080;
const MARGIN = 60;
const GAP = 18;

/** A story keeps clear of its top and bottom, where apps put their own controls. */
const SHAPES = {
  story: { height: 1920, inset: 170, textScale: 1 },
  square: { height: 1080, inset: 44, textScale: 0.72 },
};

/**
 * Splits the area between the photos and the animals, side by side or stacked. If there is only one of the two, it gets
 * all.
 */
function splitArea(area: Rect, card: RecapCard<unknown>): { photos: Rect; animals: Rect } {
  if (card.photos.length === 0 || card.animals.length === 0) return { photos: area, animals: area };
  const [start, length] = area.height > area.width ? (["y", "height"] as const) : (["x", "width"] as const);
  const half = area[length] / 2;
  return {
    photos: { ...area, [length]: half - GAP },
    animals: { ...area, [start]: area[start] + half + GAP, [length]: half - GAP },
  };
}

/** The grid whose cells come nearest to a photo's shape. */
function tile(area: Rect, count: number): Rect[] {
  const misfit = (columns: number) =>
    Math.abs(Math.log(area.width / columns / (area.height / Math.ceil(count / columns)) / 1.15));
  const [columns = 1] = [1, 2, 3].filter((option) => option <= count).sort((a, b) => misfit(a) - misfit(b));
  return layOutGrid(area, { count, columns, gap: GAP });
}

/** The recap is a booth scene: animals are its shots, and booth photos and words are its layers. */
export function composeRecap(card: RecapCard<MeasuredPicture>, shape: RecapShape, ornament: Art): Scene {
  const { height, inset, textScale } = SHAPES[shape];
  const layers: Layer[] = [];

  const place = (art: Art, box: Rect, rotation = 0) =>
    layers.push(layerIn(box, { width: WIDTH, height }, { id: layers.length, art, rotation }));
  const band = (y: number, bandHeight: number) => ({ x: MARGIN, y, width: WIDTH - 2 * MARGIN, height: bandHeight });
  const write = (text: string, color: string, box: Rect) =>
    place(textArt({ lines: [{ text, scale: 0.8 }], color }), box);

  let top = inset;
  for (const [text, color, lineHeight] of [
    [card.parkName, COLORS.accent, 64],
    [card.headline, COLORS.text, 150],
    [card.date, COLORS.text, 52],
  ] as const) {
    write(text, color, band(top, lineHeight * textScale));
    top += lineHeight * textScale;
  }

  let bottom = height - inset;
  for (const [text, color, lineHeight] of [
    [card.link, COLORS.accent, 46],
    [card.shows, COLORS.text, 48],
    [card.tally, COLORS.text, 76],
  ] as const) {
    if (!text) continue;
    bottom -= (lineHeight + 14) * textScale;
    write(text, color, band(bottom, lineHeight * textScale));
  }

  const middle = band(top + 2 * GAP, bottom - top - 4 * GAP);
  const areas = splitArea(middle, card);
  // Booth photos are shown whole, like prints on a table, so that their frames are not cut.
  tile(areas.photos, card.photos.length).forEach((cell, index) => {
    const photo = card.photos[index];
    if (photo) place(pictureArt(photo), cell, index % 2 === 0 ? -0.035 : 0.035);
  });
  const animals = card.photos.length > 0 ? card.animals.slice(0, ANIMALS_BESIDE_PHOTOS) : card.animals;
  const nameHeight = 32 * textScale;
  const windows = tile(areas.animals, animals.length).map((cell, index) => {
    const picture = { ...cell, height: cell.height - nameHeight - GAP / 3 };
    write(animals[index]?.name ?? "", COLORS.text, {
      ...cell,
      y: cell.y + cell.height - nameHeight,
      height: nameHeight,
    });
    return toFractions(picture, { width: WIDTH, height });
  });
  if (card.photos.length + card.animals.length === 0) place(ornament, middle);

  return {
    frame: { id: `recap-${shape}`, width: WIDTH, height, paper: COLORS.paper, windows },
    shots: animals.map(({ picture }) => newShot(picture)),
    layers,
  };
}
