import { Image } from "react-native";
import type { Size } from "@park/domain/booth/size";

/** Read from the file's header. In a browser, the manipulator would first encode the whole photo as a PNG. */
export function measureUpright(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({ width, height }), reject));
}
