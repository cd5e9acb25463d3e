import type { ImageManipulatorContext } from "expo-image-manipulator";
import type { Size } from "@park/domain/booth/size";

/** Measures the decoded photo, because a picker or camera may report the sensor's size, which ignores rotation. */
export async function measureUpright(_uri: string, context: ImageManipulatorContext): Promise<Size> {
  const upright = await context.renderAsync();
  const { width, height } = upright;
  upright.release();
  return { width, height };
}
