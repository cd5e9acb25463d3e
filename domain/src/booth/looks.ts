export const LOOK_IDS = ["original", "vivid", "golden", "lagoon", "vintage", "mono"] as const;
export type LookId = (typeof LOOK_IDS)[number];

type Rgb = [number, number, number];

/** How much red, green and blue each add to brightness (Rec. 709). */
const LUMA: Rgb = [0.2126, 0.7152, 0.0722];

/** The 4×5 color matrix that sets saturation, then contrast, then each channel's gain. */
function grade(saturation: number, contrast: number, gains: Rgb): number[] {
  const rows = gains.flatMap((gain, row) => [
    ...LUMA.map((luma, column) => gain * contrast * (luma * (1 - saturation) + (row === column ? saturation : 0))),
    0,
    (gain * (1 - contrast)) / 2,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}

export const LOOK_MATRICES: Record<LookId, number[] | null> = {
  original: null,
  vivid: grade(1.45, 1.1, [1, 1, 1]),
  golden: grade(1.1, 1.03, [1.13, 1.02, 0.82]),
  lagoon: grade(1.05, 1.03, [0.88, 1.03, 1.13]),
  vintage: grade(0.2, 0.88, [1.16, 1, 0.78]),
  mono: grade(0, 1.2, [1, 1, 1]),
};
