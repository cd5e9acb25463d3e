import {
  ClipOp,
  createPicture,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
} from "@shopify/react-native-skia";
import { LOOK_MATRICES, type LookId } from "@park/domain/booth/looks";
import type { Layer, Rect, Scene } from "@park/domain/booth/scene";
import { cropShot, placeLayer, placeWindow } from "@park/domain/booth/scene-geometry";
import { fitInside, type Size } from "@park/domain/booth/size";

/** Decoded art, by its key. */
export type SceneImages = Record<string, SkImage>;

export function boundsOf(image: SkImage): Rect {
  "worklet";
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

function drawImage(canvas: SkCanvas, image: SkImage, from: Rect, to: Rect, look: LookId): void {
  "worklet";
  const paint = Skia.Paint();
  const matrix = LOOK_MATRICES[look];
  if (matrix) paint.setColorFilter(Skia.ColorFilter.MakeMatrix(matrix));
  // Mipmaps stop a much reduced image from sparkling, but would soften one drawn near its own size.
  const mipmaps = to.width < from.width / 2 ? MipmapMode.Linear : MipmapMode.None;
  // Draws the whole image and clips it, because `drawImageRectOptions` ignores mipmaps.
  canvas.save();
  canvas.clipRect(to, ClipOp.Intersect, true);
  canvas.translate(to.x, to.y);
  canvas.scale(to.width / from.width, to.height / from.height);
  canvas.drawImageOptions(image, -from.x, -from.y, FilterMode.Linear, mipmaps, paint);
  canvas.restore();
  paint.dispose();
}

function drawLayer(canvas: SkCanvas, layer: Layer, image: SkImage, size: Size): void {
  "worklet";
  const box = placeLayer(layer, size);
  const { width, height } = fitInside(boundsOf(image), box);
  canvas.save();
  canvas.translate(box.x, box.y);
  canvas.rotate((layer.rotation * 180) / Math.PI, 0, 0);
  canvas.scale(layer.flipped ? -1 : 1, 1);
  drawImage(canvas, image, boundsOf(image), { x: -width / 2, y: -height / 2, width, height }, "original");
  canvas.restore();
}

/** The only code that draws a scene. The preview calls it on the UI thread at its own size, the export at the frame's. */
export function drawScene({ frame, shots, layers }: Scene, images: SceneImages, size: Size): SkPicture {
  "worklet";
  const whole = { x: 0, y: 0, width: size.width, height: size.height };
  return createPicture((canvas) => {
    canvas.drawColor(Skia.Color(frame.paper));

    shots.forEach((shot, index) => {
      const image = images[shot.art.key];
      const window = frame.windows[index];
      if (!image || !window) return;
      const target = placeWindow(window, size);
      drawImage(canvas, image, cropShot(shot, target), target, shot.look);
    });

    const overlay = frame.overlay && images[frame.overlay.key];
    if (overlay) drawImage(canvas, overlay, boundsOf(overlay), whole, "original");

    layers.forEach((layer) => {
      const image = images[layer.art.key];
      if (image) drawLayer(canvas, layer, image, size);
    });
  }, whole);
}
