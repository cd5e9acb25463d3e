import type { CanvasKit } from "canvaskit-wasm";

declare global {
  var CanvasKit: CanvasKit;
}

/** In place of Skia's `LoadSkiaWeb`, which remembers a failed download and so can never be retried. */
export async function startSkia(): Promise<void> {
  const { default: startCanvasKit } = await import("canvaskit-wasm/bin/full/canvaskit");
  globalThis.CanvasKit = await startCanvasKit({ locateFile: (file) => `/wasm/${file}` });
}
