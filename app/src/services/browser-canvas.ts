import type { Size } from "@/utils/size";

/** An off-screen canvas whose pixels are meant to be read back. Only `.web.ts` twins import this. */
export function createCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The browser gave no canvas");
  return context;
}
