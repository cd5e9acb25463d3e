import * as shape from "./shapes";
import { band, flank, hills, line, oval, path, put, repeat, row, type Between } from "./shapes";

interface Habitat {
  /** Drawn behind the cast. */
  back: string;
  /** Drawn in front of it, along the edges. */
  front: string;
  /** The color of the bush or drift that a face peeks over. */
  cover: string;
}

const ripples = (between: Between, y: number) => row(between, line("M-34 0H34M6 16H58", "#FFF8", 6), 5, y, 1);

function jungle(between: Between, stem: string): Habitat {
  return {
    back:
      band(0, "#BFE8B8B0") +
      row(between, shape.oak("#A2D8A8", "#A2D8A8"), 5, 500, 1.7) +
      hills(between, 470, 18, "#7CC48E") +
      flank(between, stem, 560, 1) +
      row(between, shape.fronds("#5DB37C", "#7CC48E"), 6, 550, 0.62) +
      hills(between, 540, 10, "#4A9F68") +
      put(row(between, shape.fronds("#3F9666", "#5DB37C"), 5, 20, 0.7), shape.WIDTH, 0, 1, 180),
    front: flank(between, shape.fronds("#1F6B49", "#3F9666"), 750, 1.1),
    cover: "#2C8055",
  };
}

function lawn(between: Between, landmarks: string): Habitat {
  return {
    back:
      hills(between, 390, 34, "#B9DDB0") +
      hills(between, 460, 20, "#9DD088") +
      landmarks +
      hills(between, 530, 8, "#83C267") +
      row(between, shape.blades("#6BAF54"), 7, 610, 0.5),
    front:
      hills(between, 672, 14, "#68B056") +
      row(between, shape.flower("#FFF"), 6, 640, 1) +
      row(between, shape.flower("#FFB3C1"), 5, 690, 1.3),
    cover: "#4E9C50",
  };
}

export const HABITATS = {
  savanna: (between) => ({
    back:
      put(shape.peak("#C3C3D6", "#FFF8EE"), between(200, 760), 450, 1) +
      hills(between, 430, 16, "#DFDDA6") +
      row(between, shape.acacia("#B4C284", "#B9B584"), 4, 465, 0.36) +
      hills(between, 485, 10, "#E3DA8C") +
      flank(between, shape.acacia("#6F9A48", "#87603C"), 520, 1.15) +
      hills(between, 545, 8, "#D3CB72") +
      row(between, shape.blades("#B7B356"), 7, 620, 0.6),
    front: hills(between, 680, 14, "#BDB85C") + flank(between, shape.blades("#8E9440"), 725, 2.4),
    cover: "#7FA047",
  }),
  woods: (between) => ({
    back:
      row(between, shape.peak("#A9C6D6", "#F6FBFD"), 3, 450, 1.05) +
      row(between, shape.pine("#8DBBAA"), 14, 480, 0.62) +
      hills(between, 470, 12, "#8CC08A") +
      flank(between, shape.pine("#3C8662"), 550, 1.7) +
      hills(between, 540, 10, "#6DAC68") +
      row(between, shape.blades("#559857"), 7, 620, 0.55),
    front: hills(between, 680, 16, "#4C8F55") + flank(between, shape.rock("#97A5A3"), 700, 1.15),
    cover: "#34784F",
  }),
  jungle: (between) =>
    jungle(between, line("M0 0Q26-260-6-600", "#7C8F5E", 58) + line("M20-560Q130-330 16-250", "#4A9F68", 7)),
  bamboo: (between) =>
    jungle(between, put(shape.bamboo("#8CC660"), 64, 0, 0.8, 4) + put(shape.bamboo("#62A843"), -10, 0, 1.15, -3)),
  lake: (between) => ({
    back:
      hills(between, 370, 30, "#B2D9BC") +
      row(between, shape.oak("#83BF8E", "#83BF8E"), 9, 470, 0.55) +
      hills(between, 445, 6, "#9CCD80") +
      band(470, "#8FD5E3") +
      hills(between, 540, 5, "#6FC4DB") +
      ripples(between, 500) +
      ripples(between, 620),
    front: hills(between, 680, 8, "#54B1CF") + flank(between, shape.reeds("#3F8F5A"), 730, 1.35),
    cover: "#4E9C50",
  }),
  coast: (between) => ({
    back:
      flank(between, shape.rock("#A9B7C2"), 430, 2.1) +
      band(410, "#58BBD8") +
      ripples(between, 445) +
      hills(between, 495, 12, "#E9FAFB") +
      hills(between, 530, 8, "#F5E2B5"),
    front: hills(between, 680, 14, "#EACF98") + flank(between, shape.rock("#9C9FA8"), 690, 1.3),
    cover: "#9C9FA8",
  }),
  desert: (between) => ({
    back:
      row(between, shape.mesa("#E6A988"), 3, 450, 1.15) +
      hills(between, 450, 16, "#F3CD9C") +
      flank(between, shape.cactus("#5FA372"), 530, 1.25) +
      hills(between, 525, 14, "#ECB67E") +
      row(between, shape.rock("#D69A68"), 5, 630, 0.3),
    front: hills(between, 680, 18, "#DC9860") + flank(between, shape.blades("#6F9F78"), 720, 2),
    cover: "#8AA86A",
  }),
  ice: (between) => ({
    back:
      row(between, shape.peak("#A5CBE8", "#FFF"), 4, 450, 1) +
      band(435, "#5FAAD6") +
      ripples(between, 465) +
      hills(between, 520, 12, "#C9E4F5") +
      repeat(36, () => shape.disc(between(0, shape.WIDTH), between(0, 520), between(3, 6), "#FFFD")),
    front: hills(between, 670, 18, "#F2F9FE") + flank(between, shape.rock("#A9D3EE"), 700, 1.2),
    cover: "#8FC2E6",
  }),
  farm: (between) =>
    lawn(
      between,
      put(shape.barn, between(120, 170), 505, 1.05) +
        put(shape.oak("#5BA662", "#8A6444"), between(800, 870), 520, 1.2) +
        shape.fence(535, "#FFF6E8"),
    ),
  meadow: (between) => lawn(between, flank(between, shape.oak("#5BA662", "#8A6444"), 545, 1.35)),
  stage: (between) => ({
    back:
      hills(between, 400, 30, "#A5CFA6") +
      row(between, shape.oak("#6FB27E", "#6FB27E"), 8, 540, 0.8) +
      path("M420 0H540L790 580H170Z", "#FFF9DC60") +
      band(520, "#C98F5A") +
      line(repeat(11, (plank) => `M${plank * 96} 523L${plank * 130 - 170} 720`), "#B57C4A", 3) +
      oval(480, 582, 320, 48, "#FFF1C866"),
    front: shape.curtain + put(shape.mirror(shape.curtain), shape.WIDTH, 0) + band(650, "#7C4E30"),
    cover: "#3F8F5A",
  }),
} satisfies Record<string, (between: Between) => Habitat>;
