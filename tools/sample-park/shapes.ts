/** Flat SVG shapes for a picture of WIDTH by HEIGHT. Props stand on the origin, and `put` moves them into place. */
export const WIDTH = 960;
export const HEIGHT = 720;

/** A seeded number in the range, so that a picture comes out the same every time. */
export type Between = (low: number, high: number) => number;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

export const put = (shape: string, x: number, y: number, scale = 1, degrees = 0) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${degrees})">${shape}</g>`;

export const mirror = (shape: string) => `<g transform="scale(-1 1)">${shape}</g>`;

export const path = (d: string, fill: string) => `<path d="${d}" fill="${fill}"/>`;

export const line = (d: string, stroke: string, width: number) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) => oval(x, y, radius, radius, fill);

export const band = (top: number, fill: string) => path(`M0 ${top}H${WIDTH}V${HEIGHT}H0Z`, fill);

export function hills(between: Between, top: number, swell: number, fill: string): string {
  const phase = between(0, 7);
  const length = between(120, 190);
  const heightAt = (x: number) => top + swell * (Math.sin(phase + x / length) + Math.sin(phase * 3 + x / 83) / 4);
  return path(`M0 ${HEIGHT}${repeat(WIDTH / 12 + 1, (step) => `L${step * 12} ${heightAt(step * 12)}`)}V${HEIGHT}Z`, fill);
}

/** Spreads copies of a prop across the picture, unevenly. */
export const row = (between: Between, shape: string, count: number, y: number, scale: number) =>
  repeat(count, (index) =>
    put(shape, ((index + between(0.15, 0.85)) * WIDTH) / count, y + between(-10, 14), scale * between(0.75, 1.2)),
  );

/** Stands a prop at each edge, one larger than the other, to frame the subject. */
export function flank(between: Between, shape: string, y: number, scale: number): string {
  const lean = between(0, 1) < 0.5 ? 0.16 : -0.16;
  return (
    put(shape, between(60, 140), y + lean * 60, scale * (1 + lean)) +
    put(shape, between(820, 900), y - lean * 60, scale * (1 - lean))
  );
}

export const cloud = (fill: string) =>
  path("M-70 0a22 22 0 0 1 4-44a40 40 0 0 1 74-16a30 30 0 0 1 46 18a21 21 0 0 1 6 42Z", fill);

export const peak = (rock: string, snow: string) =>
  path("M-230 0L-16-212Q0-226 16-212L230 0Z", rock) +
  path("M-72-156L-16-212Q0-226 16-212L72-156L34-166L6-140L-26-168Z", snow);

export const mesa = (fill: string) => path("M-170 0L-104-60L-88-140H-10L0-116H76L92-56L170 0Z", fill);

export const rock = (fill: string) =>
  path("M-60 0Q-62-40-26-54Q20-70 44-38Q66-20 62 0Z", fill) + path("M-38-30Q-20-54 14-50Q-10-44-38-30Z", "#FFF5");

export const acacia = (leaves: string, bark: string) =>
  line("M0 0Q8-60-2-96L-52-164M-2-96L54-160M2-100L6-176", bark, 12) +
  path("M-136-156Q-130-192-74-194Q-50-228 10-220Q62-226 84-192Q136-190 140-156Q0-138-136-156Z", leaves);

export const pine = (fill: string) =>
  path("M-8 0V-30H-70L-34-92H-54L-22-148H-38L0-220L38-148H22L54-92H34L70-30H8V0Z", fill);

export const oak = (leaves: string, bark: string) =>
  line("M0 0V-110", bark, 18) + disc(-44, -118, 48, leaves) + disc(44, -122, 50, leaves) + disc(0, -170, 60, leaves);

export const cactus = (fill: string) =>
  line("M0 0V-170", fill, 36) + line("M0-60H-22Q-48-60-48-88V-122M0-84H22Q48-84 48-110V-140", fill, 26);

export const bamboo = (fill: string) =>
  repeat(9, (joint) => path(`M-11 ${-joint * 96}h22v-91h-22Z`, fill)) +
  repeat(3, (sprig) => put(blades(fill), 0, -280 - sprig * 190, 1.3, sprig % 2 ? 75 : -75));

export const blades = (fill: string) =>
  repeat(3, (blade) => put(path("M0 0Q-13-30 0-62Q13-30 0 0Z", fill), 0, 0, blade === 1 ? 1 : 0.75, blade * 32 - 32));

export const fronds = (fill: string, vein: string) =>
  repeat(5, (frond) =>
    put(path("M0 0Q-62-110 0-210Q62-110 0 0Z", fill) + line("M0-20V-170", vein, 4), 0, 0, 1, frond * 34 - 68),
  );

export const reeds = (fill: string) =>
  put(blades(fill), 0, 0, 2.2) +
  line("M-8 0L-30-170M10 0L36-140", fill, 5) +
  line("M-26-140L-31-176M31-114L38-148", "#8A5A3B", 16);

export const flower = (petals: string) =>
  repeat(5, (petal) => put(disc(0, -9, 7, petals), 0, 0, 1, petal * 72)) + disc(0, 0, 5, "#F7B733");

export const bush = (fill: string) =>
  path("M-250 80A62 62 0 0 1-196-10A66 66 0 0 1-88-36A110 110 0 0 1 60-34A76 76 0 0 1 190-14A66 66 0 0 1 250 80Q0 112-250 80Z", fill);

export const barn =
  path("M-84 0V-104L-56-152L0-178L56-152L84-104V0Z", "#D0533F") +
  line("M-92-96L-60-154L0-182L60-154L92-96", "#FFF6E8", 10) +
  line("M-36-3V-76H36V-3L-36-76M36-76L-36-3", "#FFF6E8", 7) +
  disc(0, -122, 14, "#FFF6E8");

export const curtain =
  path("M0 0H190Q170 290 62 400Q110 520 104 650H0Z", "#C8463A") +
  line("M120 0Q110 260 40 396M56 0Q56 240 20 396M40 410Q62 520 56 650", "#A9352F", 8) +
  line("M0 410L62 400", "#F7C65A", 16);

export const fence = (y: number, fill: string) =>
  line(`M0 ${y - 42}H${WIDTH}M0 ${y - 18}H${WIDTH}${repeat(13, (post) => `M${post * 78 + 12} ${y}v-60`)}`, fill, 10);

const PARTY_COLORS = ["#F5A03C", "#E8604C", "#FFE07A", "#4FB3BF"];

/** Two swags across the top, hung with whatever `ornament` draws. */
export const garland = (ornament: (color: string) => string) =>
  line(`M0 70q240 130 480 0q240 130 480 0`, "#FFF6E8", 3) +
  repeat(16, (index) => {
    const along = ((index % 8) + 0.5) / 8;
    const color = PARTY_COLORS[index % PARTY_COLORS.length] ?? "none";
    return put(ornament(color), index * 60 + 30, 70 + 260 * along * (1 - along), 1, 28 - along * 56);
  });
