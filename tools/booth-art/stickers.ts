import { CREAM, GREEN, INK, lettering, ORANGE, place, RED, type Drawing, type Emoji } from "./art-kit";
import { COSTUMES } from "./costumes";

/** File name, which is also the sticker's spoken label, to Fluent Emoji name. */
const EMOJI: Record<string, string> = {
  lion: "lion",
  tiger: "tiger-face",
  giraffe: "giraffe",
  zebra: "zebra",
  elephant: "elephant",
  monkey: "monkey-face",
  sloth: "sloth",
  otter: "otter",
  flamingo: "flamingo",
  parrot: "parrot",
  owl: "owl",
  penguin: "penguin",
  turtle: "turtle",
  snake: "snake",
  crocodile: "crocodile",
  butterfly: "butterfly",
  sunglasses: "sunglasses",
  crown: "crown",
  heart: "red-heart",
  star: "glowing-star",
  "party-popper": "party-popper",
  "ice-cream": "soft-ice-cream",
  banana: "banana",
};

/** The white border of a die-cut sticker. */
function dieCut(width: number, height: number, art: string): Drawing {
  const body = `<filter id="cut" filterUnits="userSpaceOnUse" x="0" y="0" width="${width}" height="${height}">
    <feGaussianBlur stdDeviation="7"/><feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 30 -1.2"/>
    <feComposite in="SourceGraphic"/></filter><g filter="url(#cut)">${art}</g>`;
  return { width, height, body };
}

function speechBubble(words: string, size: number, fill: string, ink: string): Drawing {
  const bubble = `<path d="M-170-110H170q70 0 70 70V20q0 70-70 70H-40L-150 160-124 90H-170q-70 0-70-70V-40q0-70 70-70Z" fill="${fill}"/>`;
  return dieCut(560, 370, place(280, 160, 1, -5, bubble + lettering(words, 0, size / 3 - 10, size, ink)));
}

export function drawStickers(emoji: Emoji): Record<string, Drawing> {
  const cutOuts = Object.entries(EMOJI).map(([name, icon]) => [name, dieCut(420, 420, emoji(icon, 210, 210, 400))]);
  return {
    ...COSTUMES,
    ...Object.fromEntries(cutOuts),
    roar: speechBubble("ROAR!", 140, ORANGE, INK),
    "best-day-ever": speechBubble("Best day ever", 72, GREEN, CREAM),
    "feed-me": speechBubble("Feed me!", 106, RED, CREAM),
  };
}
