import RBush from "rbush";
import { boxAround, centerOf, heightOf, widthOf, type Box } from "../geo/box";
import { isInsideRings, type Point } from "../geo/plane";
import type { GroundArea } from "./park-ground";
import { isRinged, type PinKind, type PlacedPin } from "./pin-layout";

/** Text tied to a point of the park. */
export interface MapLabel extends Point {
  id: string;
  kind: "place" | "zone" | "water";
  lines: string[];
  align: "start" | "middle" | "end";
  /** Where the text lies, in dp from the point. */
  box: Box;
}

export const LABEL_LINE_HEIGHT = 13;
const LINE_LETTERS = 15;
const linesOfUpTo = (letters: number) => new RegExp(`\\S.{0,${letters - 1}}(?=\\s|$)|\\S+`, "gu");
const LINE_BREAKS = { place: linesOfUpTo(LINE_LETTERS), water: linesOfUpTo(LINE_LETTERS), zone: linesOfUpTo(10) };
/** Generous averages for Inter at 11 dp; zones are set in spaced capitals. */
const LETTER_WIDTH = { place: 6.5, water: 6.5, zone: 9.4, ideograph: 12 };
/** These pins' icons say enough, so their names are shown only when there is room to spare. */
const FACILITIES: PinKind[] = ["restroom", "firstaid", "parking", "exit"];
const FACILITY_LABEL_SCALE = 2;
/** Where an area's name is tried, as shares of its box from the middle outward. */
const AREA_SPOTS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3, -0.4, 0.4]
  .flatMap((x, _, shares) => shares.map((y) => ({ x, y })))
  .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/**
 * Gives each name the first free spot, or none: emphasized pins, then zones and lakes, then the other pins. With
 * `sides`, no label but a ringed pin's reaches past the left or right of that box.
 */
export function layOutLabels(pins: PlacedPin[], areas: GroundArea[], scale: number, sides?: Box): MapLabel[] {
  const toDp = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
  const taken = new RBush<Box>().load(
    pins.flatMap((pin) => {
      const { x, y } = toDp(pin);
      const radius = pin.size / 2;
      const count = pin.others.length > 0 ? [boxAround({ x: x + radius - 4, y: y - radius + 3 }, 12, 8)] : [];
      return [boxAround({ x, y }, radius + 1), ...count];
    }),
  );

  const staysInside = ({ x, box }: MapLabel) =>
    !sides || (x + box.minX / scale >= sides.minX && x + box.maxX / scale <= sides.maxX);

  function placeFirstFree(candidates: MapLabel[], isAllowed: (label: MapLabel) => boolean): MapLabel[] {
    for (const label of candidates) {
      const { x, y } = toDp(label);
      const { minX, minY, maxX, maxY } = label.box;
      const box = { minX: x + minX, minY: y + minY, maxX: x + maxX, maxY: y + maxY };
      if (!taken.collides(box) && isAllowed(label)) {
        taken.insert(box);
        return [label];
      }
    }
    return [];
  }

  const labelPin = (pin: PlacedPin) =>
    placeFirstFree(proposeForPin(pin), (label) => isRinged(pin) || staysInside(label));
  const labelArea = (area: GroundArea) =>
    placeFirstFree(proposeForArea(area, scale), (label) => staysInside(label) && isInsideRings(label, area.rings));
  const named = pins.filter(
    ({ kind, emphasis, landmark }) =>
      emphasis || landmark || scale >= FACILITY_LABEL_SCALE || !FACILITIES.includes(kind),
  );

  return [
    ...named.filter(({ emphasis }) => emphasis).flatMap(labelPin),
    ...areas.flatMap(labelArea),
    ...named.filter(({ emphasis }) => !emphasis).flatMap(labelPin),
  ];
}

function proposeForPin({ id, name, x, y, size, emphasis }: PlacedPin): MapLabel[] {
  const { lines, halfWidth, halfHeight } = setText(name, "place");
  const gap = size / 2 + (emphasis ? 6 : 2);
  const at = (dx: number, dy: number, align: MapLabel["align"]): MapLabel => {
    const box = boxAround({ x: dx * (gap + halfWidth), y: dy * (gap + halfHeight) }, halfWidth, halfHeight);
    return { id, kind: "place", x, y, lines, align, box };
  };
  return [at(0, 1, "middle"), at(1, 0, "start"), at(-1, 0, "end"), at(0, -1, "middle")];
}

function proposeForArea(area: GroundArea, scale: number): MapLabel[] {
  const { kind, name, layer } = area;
  if (!name || (kind !== "zone" && kind !== "water")) return [];
  const { lines, halfWidth, halfHeight } = setText(kind === "zone" ? name.toUpperCase() : name, kind);
  if (widthOf(area) * scale < 1.5 * halfWidth) return [];

  const center = centerOf(area);
  const box = boxAround({ x: 0, y: 0 }, halfWidth, halfHeight);
  const id = `area ${layer}`;
  return AREA_SPOTS.map(({ x, y }) => {
    return { id, kind, x: center.x + x * widthOf(area), y: center.y + y * heightOf(area), lines, align: "middle", box };
  });
}

/** Breaks a name into at most two short lines. Its width is estimated, as measuring text would take a render. */
function setText(name: string, kind: MapLabel["kind"]) {
  const [first = "", ...rest] = name.match(LINE_BREAKS[kind]) ?? [];
  const lines = [first, rest.join(" ")].filter(Boolean).map(shorten);
  const measure = (line: string) =>
    [...line].reduce((width, letter) => width + LETTER_WIDTH[letter >= "\u2E80" ? "ideograph" : kind], 0);
  return {
    lines,
    halfWidth: Math.max(0, ...lines.map(measure)) / 2 + 2,
    halfHeight: (lines.length * LABEL_LINE_HEIGHT) / 2 + 1,
  };
}

function shorten(line: string): string {
  const letters = [...line];
  return letters.length > LINE_LETTERS + 4
    ? `${letters
        .slice(0, LINE_LETTERS + 2)
        .join("")
        .trimEnd()}…`
    : line;
}
