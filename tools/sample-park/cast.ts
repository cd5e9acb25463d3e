import type { Cutout } from "./emoji";
import { blades, bush, line, mirror, oval, put } from "./shapes";

/** Emoji that are only a head, and so peek over something. */
const FACES = ["lion", "tiger-face", "panda", "koala", "raccoon", "fox", "wolf", "bear", "polar-bear", "frog"];
const FLIERS = ["eagle", "bat", "butterfly", "honeybee", "balloon", "musical-notes", "sparkling-heart"];
const SWIMMERS = ["swan", "duck", "otter", "crocodile"];

const POSE_SIZE = 470;

interface Mark {
  x: number;
  /** Where the feet go. */
  y: number;
  size: number;
}

/** Marks by the size of the cast, the star's first. All stay inside both a square and a 16:9 crop, but a parade's ends. */
const MARKS: Record<number, Mark[]> = {
  1: [{ x: 480, y: 596, size: 500 }],
  2: [
    { x: 555, y: 578, size: 440 },
    { x: 265, y: 600, size: 250 },
  ],
  3: [
    { x: 480, y: 574, size: 400 },
    { x: 225, y: 602, size: 210 },
    { x: 740, y: 602, size: 210 },
  ],
  5: [
    { x: 470, y: 548, size: 410 },
    { x: 715, y: 560, size: 290 },
    { x: 250, y: 566, size: 220 },
    { x: 105, y: 590, size: 150 },
    { x: 875, y: 596, size: 120 },
  ],
};

export function drawCast(cast: Cutout[], cover: string): string {
  return cast
    .map((cutout, index) => {
      const mark = MARKS[cast.length]?.[index];
      if (!mark) throw new Error(`There are no marks for a cast of ${cast.length}.`);
      // Emoji face left, so a youngster on the left is turned toward its parent.
      const turned = index === 1 && cutout === cast[0];
      const figure = pose(cutout, cover);
      return put(turned ? mirror(figure) : figure, mark.x, mark.y, mark.size / POSE_SIZE);
    })
    .join("");
}

/** Draws an emoji with its feet on the origin. */
function pose({ name, href, ...size }: Cutout, cover: string): string {
  const width = size.width * POSE_SIZE;
  const height = size.height * POSE_SIZE;
  const figure = `<image href="${href}" x="${-width / 2}" y="${-height}" width="${width}" height="${height}"/>`;

  if (FACES.includes(name)) {
    const leaves = put(blades("#FFF3"), -130, 30, 0.6) + put(blades("#FFF3"), 120, 40, 0.7);
    return put(figure, 0, -56, 0.92) + `<g filter="url(#light)">${put(bush(cover) + leaves, 0, -44, 0.98)}</g>`;
  }
  if (FLIERS.includes(name)) return put(figure, 0, height / 2 - 250, 1, -4);
  if (SWIMMERS.includes(name)) return oval(0, -26, width * 0.7, 50, "#FFF4") + oval(0, -26, width * 0.56, 36, "#FFF5") + figure;
  // The canoe comes with a square of its own water, which our lake covers.
  if (name === "canoe") return put(figure, 0, 46) + oval(0, 0, width * 0.95, 76, "#6FC4DB");
  if (name === "sloth") return line(`M-500 ${-height - 50}Q0 ${-height + 56} 500 ${-height - 50}`, "#5E9A2E", 34) + put(figure, 0, -30);
  return oval(0, -4, width * 0.5, 20, "#0002") + figure;
}
