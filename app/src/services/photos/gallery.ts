import { Asset, requestPermissionsAsync } from "expo-media-library";

export type GalleryOutcome = "added" | "downloaded" | "denied" | "failed";

/** Asks only to add pictures, never to read the visitor's own. */
export async function addToGallery(uri: string): Promise<GalleryOutcome> {
  const writeOnly = true;
  try {
    if (!(await requestPermissionsAsync(writeOnly, [])).granted) return "denied";
    await Asset.create(uri);
    return "added";
  } catch {
    return "failed";
  }
}
