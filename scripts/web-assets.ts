/** Files that libraries would fetch from a CDN, by the address at which we serve them, so that they work offline. */
export const WEB_ASSETS: Record<string, string> = {
  "wasm/canvaskit.wasm": "canvaskit-wasm/bin/full/canvaskit.wasm",
  "wasm/zxing_reader.wasm": "zxing-wasm/dist/reader/zxing_reader.wasm",
};
