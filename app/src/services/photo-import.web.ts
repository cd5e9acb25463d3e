import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from "@/constants/photo";
import { limitLongEdge } from "@/utils/size";
import { createCanvas } from "./browser-canvas";
import type { ImportOptions, Photo } from "./photo-import";

/**
 * In a browser expo-image-manipulator copies the whole photo to a canvas, which Safari refuses past 16 MP, and
 * resamples it in JavaScript. The browser's own decoder does the same job with neither fault.
 */
export async function importPhoto(uri: string, options: ImportOptions = {}): Promise<Photo> {
  const { format = "jpeg", longEdge = PHOTO_LONG_EDGE } = options;
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const size = limitLongEdge(upright, longEdge);
  const context = createCanvas(size);
  context.imageSmoothingQuality = "high";
  context.drawImage(upright, 0, 0, size.width, size.height);
  upright.close();
  const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(blob), ...size };
}
