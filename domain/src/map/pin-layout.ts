import RBush from "rbush";
import type { MapCategory } from "../content/content-schema";
import { boxAround, type Box } from "../geo/box";
import { closestOnLine, distanceBetween, type Point } from "../geo/plane";

export type PinKind = MapCategory | "car" | "meeting" | "dropped" | "stop";

export interface Pin extends Point {
  id: string;
  name: string;
  kind: PinKind;
  imageUrl?: string;
  /** An itinerary stop's place in the day. */
  number?: string;
  /** Any of these keeps the pin out of clusters; the first two also ring it. */
  emphasis?: "selected" | "highlighted" | "prominent";
  /** A cluster that contains this pin is shown as this pin. Set for the main entrance. */
  landmark?: boolean;
}

/** A pin as it shows at one scale. */
export interface PlacedPin extends Pin {
  /** Its diameter in dp. */
  size: number;
  /** The pins too close to show beside it. With any, it stands for a cluster. */
  others: Pin[];
}

export const ICON_PIN_SIZE = 30;
const PIN_GAP = 5;
/** An animal's picture grows as the map comes closer, from nothing but an icon when the park is far away. */
const PICTURE_SIZES = [
  { fromScale: 2.3, size: 60 },
  { fromScale: 1.1, size: 48 },
  { fromScale: 0.25, size: 38 },
];
/** A thumb covers this many dp around its middle, even where the pin is smaller. */
const THUMB_RADIUS = 24;

/** Earlier kinds are chosen first to represent a cluster, and are labeled first. */
const PRECEDENCE: PinKind[] = ["animal", "attraction", "show", "food", "firstaid", "restroom", "parking", "exit"];

/** Layouts change in steps of a quarter of a doubling, and hold for every scale up to the next step. */
export function toLayoutScale(scale: number): number {
  return 2 ** (Math.floor(Math.log2(scale) * 4 + 1e-6) / 4);
}

/**
 * Clusters greedily, the most important pin first. A cluster stays on its leading pin instead of moving to its
 * members' centroid, so each pin marks a real place and no two overlap.
 */
export function layOutPins(pins: Pin[], scale: number): PlacedPin[] {
  const pictureSize = PICTURE_SIZES.find(({ fromScale }) => scale >= fromScale)?.size;
  const placed: PlacedPin[] = [];
  const index = new RBush<Box & { pin: PlacedPin }>();

  for (const pin of [...pins].sort((a, b) => rank(a) - rank(b))) {
    const imageUrl = pictureSize ? pin.imageUrl : undefined;
    const size = imageUrl && pictureSize ? pictureSize : ICON_PIN_SIZE;
    const box = boxAround(pin, (size + PIN_GAP) / 2 / scale);
    const inTheWay = pin.emphasis ? [] : index.search(box).map((entry) => entry.pin);

    if (inTheWay.length === 0) {
      const shown = { ...pin, imageUrl, size, others: [] };
      placed.push(shown);
      index.insert({ ...box, pin: shown });
    } else {
      // A pin that overlaps only emphasized pins joins no cluster, and stays hidden until a closer zoom.
      const leaders = inTheWay.filter(({ emphasis }) => !emphasis);
      findNearestPin(leaders, pin)?.others.push(pin);
    }
  }
  return placed;
}

export const isRinged = ({ emphasis }: Pin) => emphasis === "selected" || emphasis === "highlighted";

/** Whether an ordinary pin would hide part of a line. */
export function coversLine(pin: PlacedPin, line: Point[], scale: number): boolean {
  return !pin.emphasis && !pin.landmark && closestOnLine(pin, line).distance * scale < pin.size / 2 + PIN_GAP;
}

/** Whether a cluster comes apart by the time that the map is zoomed in this far. */
export function canPart(members: Pin[], scale: number): boolean {
  return layOutPins(members, scale).length > 1;
}

export function findPinAt(pins: PlacedPin[], point: Point, scale: number): PlacedPin | undefined {
  const pin = findNearestPin(pins, point);
  return pin && distanceBetween(pin, point) * scale <= Math.max(pin.size / 2, THUMB_RADIUS) ? pin : undefined;
}

function findNearestPin(pins: PlacedPin[], point: Point): PlacedPin | undefined {
  return [...pins].sort((a, b) => distanceBetween(a, point) - distanceBetween(b, point))[0];
}

function rank({ emphasis, landmark, kind }: Pin): number {
  if (emphasis) return emphasis === "selected" ? -3 : -2;
  return landmark ? -1 : PRECEDENCE.indexOf(kind);
}
