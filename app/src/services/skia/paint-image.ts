import { Skia, type SkCanvas, type SkImage } from "@shopify/react-native-skia";
import type { Size } from "@park/domain/booth/size";

/** Paints on the CPU, which gives an image that any thread may draw. */
export function paintImage({ width, height }: Size, paint: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} image`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  paint(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
