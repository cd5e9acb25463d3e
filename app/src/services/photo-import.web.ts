import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from "@/constants/photo";
import { limitLongEdge } from "@/utils/size";
import type { Photo } from "./photo-import";

/**
 * In a browser expo-image-manipulator copies the whole photo to a canvas, which Safari refuses past 16 MP, and
 * resamples it in JavaScript. The browser's own decoder does the same job with neither fault.
 */
export async function importPhoto(uri: string, format: "jpeg" | "png"): Promise<Photo> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const size = limitLongEdge(upright, PHOTO_LONG_EDGE);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The browser gave no canvas");

  context.imageSmoothingQuality = "high";
  context.drawImage(upright, 0, 0, size.width, size.height);
  upright.close();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(blob), ...size };
}
