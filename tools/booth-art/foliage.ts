import { cycle, place, repeat, symmetric, wobble } from "./art-kit";

// Each leaf grows upward from the origin, about 400 long.

function broadLeaf(fill: string): string {
  const veins = repeat(5, (i) => symmetric(`<path d="M0 ${-50 - i * 58}q40-15 ${78 - i * i * 2.6}-62"/>`));
  return `<path d="M0 0C150-60 130-290 0-410-130-290-150-60 0 0Z" fill="${fill}"/>
    <path d="M0 0C150-60 130-290 0-410Z" opacity=".1"/>
    <g fill="none" stroke="#fff" stroke-opacity=".25" stroke-width="6" stroke-linecap="round"><path d="M0 0V-370"/>${veins}</g>`;
}

function splitLeaf(fill: string): string {
  const half = `<path fill="${fill}" d="M-1-50C40 10 130 0 160-70L62-92Q48-104 66-108L172-104Q182-140 176-176L58-160Q42-168 58-178
    L166-212Q156-250 134-280L48-228Q32-230 42-244L112-308Q70-360-1-400Z"/>`;
  return `${symmetric(half)}<path d="M0 20V-350" stroke="#fff" stroke-opacity=".25" stroke-width="7" stroke-linecap="round"/>`;
}

function frond(fill: string): string {
  const blades = repeat(11, (i) =>
    symmetric(place(0, -30 - i * 33, 1 - i * 0.05, 68 - i * 5, `<path d="M0 0Q30-80 0-175-16-80 0 0Z"/>`)),
  );
  return `<g fill="${fill}">${blades}<path d="M-5 0 0-440 5 0Z"/></g>`;
}

const SHADES = [
  ["#123D2A", "#174A32"],
  ["#23714A", "#2E8555", "#1F6646"],
  ["#5DB04F", "#86C653", "#3F9E5A"],
];

/** Three depths of leaves growing inward from every edge, thickest in the corners. */
export function leafyBorder(width: number, height: number, scale: number): string {
  const corners = [
    { x: 0, y: 0, along: [1, 0], length: width, inward: 180 },
    { x: width, y: 0, along: [0, 1], length: height, inward: 270 },
    { x: width, y: height, along: [-1, 0], length: width, inward: 0 },
    { x: 0, y: height, along: [0, -1], length: height, inward: 90 },
  ] as const;
  const leaves = [frond, splitLeaf, broadLeaf];

  const layers = SHADES.flatMap((shades, depth) =>
    corners.map(({ x, y, along: [dx, dy], length, inward }, side) => {
      const count = Math.round(length / (scale * (150 + depth * 65)));
      return repeat(count, (i) => {
        const seed = i + side * 31 + depth * 101;
        const share = (i + 0.5 + wobble(seed) * 0.3) / count;
        const size = scale * (0.62 - depth * 0.09 + Math.abs(share - 0.5) ** 2 * 1.7);
        const leaf = (leaves[(i + depth + side) % leaves.length] ?? frond)(cycle(shades, i));
        const lean = wobble(seed + 7) * 32 + (share - 0.5) * 50;
        const root = { x: x + dx * share * length + dy * 40, y: y + dy * share * length - dx * 40 };
        return place(root.x, root.y, size, inward + lean, leaf);
      });
    }),
  );
  return layers.join("");
}

export function grass(width: number, ground: number, tallest: number, fill: string): string {
  const blades = repeat(Math.ceil(width / 15) + 1, (i) => {
    const rise = tallest * (0.7 + wobble(i + tallest) * 0.3);
    const lean = wobble(i * 3 + tallest) * 60;
    return `<path d="M${i * 15 - 16} ${ground}q6 ${-rise * 0.6} ${lean + 16} ${-rise}q${-lean * 0.7} ${rise * 0.5} ${16 - lean} ${rise}Z"/>`;
  });
  return `<g fill="${fill}">${blades}<rect y="${ground - 1}" width="${width}" height="600"/></g>`;
}
