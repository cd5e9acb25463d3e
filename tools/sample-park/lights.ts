import { cloud, disc, repeat, row, WIDTH, type Between } from "./shapes";

interface Light {
  /** From the top of the sky to the horizon. */
  sky: [string, string];
  /** What the land's red, green and blue are multiplied by. */
  tint: [number, number, number];
  heavens: (between: Between) => string;
}

function sun(between: Between, y: number, radius: number, fill: string): string {
  const x = WIDTH / 2 + between(210, 290) * Math.sign(between(-1, 1));
  return disc(x, y, radius * 1.9, `${fill}28`) + disc(x, y, radius * 1.4, `${fill}40`) + disc(x, y, radius, fill);
}

export const LIGHTS = {
  day: {
    sky: ["#7CC6EE", "#E6F6F4"],
    tint: [1, 1, 1],
    heavens: (between) => sun(between, 150, 46, "#FFF3B8") + row(between, cloud("#FFFFFFD8"), 3, 220, 0.95),
  },
  dawn: {
    sky: ["#FFD3A8", "#FFF8E0"],
    tint: [1.03, 0.99, 0.95],
    heavens: (between) => sun(between, 250, 62, "#FFFFFF") + row(between, cloud("#FFFFFFA0"), 2, 170, 1.1),
  },
  sunset: {
    sky: ["#E9807A", "#FFDC94"],
    tint: [1, 0.84, 0.76],
    heavens: (between) => sun(between, 290, 92, "#FFF0B8") + row(between, cloud("#FFD2AE90"), 3, 170, 0.9),
  },
  night: {
    sky: ["#232C63", "#7F7FC0"],
    tint: [0.48, 0.6, 0.88],
    heavens: (between) =>
      repeat(44, () => disc(between(0, WIDTH), between(0, 380), between(1.5, 3.4), "#FFF6D8")) +
      sun(between, 180, 44, "#FFF6D8"),
  },
} satisfies Record<string, Light>;
