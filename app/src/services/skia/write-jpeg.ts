import { ImageFormat, type SkPicture } from "@shopify/react-native-skia";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { PHOTO_QUALITY } from "@park/domain/booth/photo-format";
import type { Size } from "@park/domain/booth/size";
import { paintImage } from "./paint-image";

/** Turns a drawing into a temporary JPEG, with no EXIF, and returns its uri. */
export async function writeJpeg(picture: SkPicture, size: Size): Promise<string> {
  const image = paintImage(size, (canvas) => canvas.drawPicture(picture));
  const bytes = image.encodeToBytes(ImageFormat.JPEG, PHOTO_QUALITY * 100);
  image.dispose();

  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(bytes);
  return file.uri;
}
