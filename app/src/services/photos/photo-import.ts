import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from "@park/domain/booth/photo-format";
import { limitLongEdge, type Size } from "@park/domain/booth/size";
import { measureUpright } from "./upright-size";

/** An upright picture of at most 2048 px with no EXIF, in a temporary file. */
export interface Photo extends Size {
  uri: string;
}

interface ImportOptions {
  format?: "jpeg" | "png";
  longEdge?: number;
}

/** Decoding applies the EXIF orientation, and encoding afresh drops the rest. Rejects if `uri` is not a picture. */
export async function importPhoto(uri: string, options: ImportOptions = {}): Promise<Photo> {
  const { format = "jpeg", longEdge = PHOTO_LONG_EDGE } = options;
  const context = ImageManipulator.manipulate(uri);
  try {
    const upright = await measureUpright(uri, context);
    const size = limitLongEdge(upright, longEdge);
    if (Math.max(upright.width, upright.height) > longEdge) context.resize(size);

    const resized = await context.renderAsync();
    const saved = await resized
      .saveAsync({ format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: PHOTO_QUALITY })
      .finally(() => resized.release());
    return { uri: saved.uri, ...size };
  } finally {
    // A 48 MP bitmap is 190 MB, too much to leave to the garbage collector.
    context.release();
  }
}
