import type { ImageManipulatorContext } from "expo-image-manipulator";
import type { Size } from "@park/domain/booth/size";

/** The size that a picker or camera reports may be the sensor's, lying on its side, so the decoded photo is asked. */
export async function measureUpright(_uri: string, context: ImageManipulatorContext): Promise<Size> {
  const upright = await context.renderAsync();
  const { width, height } = upright;
  upright.release();
  return { width, height };
}
