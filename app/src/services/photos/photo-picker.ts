import * as ImagePicker from "expo-image-picker";
import { importPhoto, type Photo } from "./photo-import";

export type PhotoSource = "library" | "camera";

export type PickResult =
  | { status: "picked"; photo: Photo }
  | { status: "cancelled" }
  | { status: "denied" }
  /** The file is not a picture, or the system could not hand it over. */
  | { status: "unreadable" };

const SOURCES = {
  library: { ask: ImagePicker.requestMediaLibraryPermissionsAsync, open: ImagePicker.launchImageLibraryAsync },
  camera: { ask: ImagePicker.requestCameraPermissionsAsync, open: ImagePicker.launchCameraAsync },
};

/** As a JPEG, the clear parts of these would turn black. */
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif|avif)$/;

/** Asks for permission on first use, opens the system's picker or camera, and never rejects. */
export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  const { ask, open } = SOURCES[source];
  try {
    if (!(await ask()).granted) return { status: "denied" };
    const [asset] = (await open({ mediaTypes: "images" })).assets ?? [];
    if (!asset) return { status: "cancelled" };
    const format = MAY_BE_TRANSPARENT.test(asset.mimeType ?? "") ? "png" : "jpeg";
    return { status: "picked", photo: await importPhoto(asset.uri, { format }) };
  } catch {
    return { status: "unreadable" };
  }
}
