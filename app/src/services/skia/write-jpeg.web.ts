import type { SkPicture } from "@shopify/react-native-skia";
import type { SkPicture as CanvasKitPicture } from "canvaskit-wasm";
import { PHOTO_QUALITY } from "@park/domain/booth/photo-format";
import type { Size } from "@park/domain/booth/size";

/**
 * Draws through WebGL and lets the browser encode, as WebAssembly takes three times as long over each. CanvasKit is
 * called directly because Skia's own off-screen surface never gives its WebGL context back.
 */
export async function writeJpeg(picture: SkPicture & { ref: CanvasKitPicture }, size: Size): Promise<string> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const surface = CanvasKit.MakeWebGLCanvasSurface(canvas);
  if (!surface) throw new Error("The browser gave no WebGL canvas");
  try {
    surface.getCanvas().drawPicture(picture.ref);
    surface.flush();
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_QUALITY }));
  } finally {
    surface.delete();
    canvas.getContext("webgl2")?.getExtension("WEBGL_lose_context")?.loseContext();
  }
}
