import moment from "moment";
import { download } from "../sharing/download";
import type { GalleryOutcome } from "./gallery";

/** A browser has no gallery, so the picture is downloaded. */
export async function addToGallery(uri: string): Promise<GalleryOutcome> {
  const blob = await (await fetch(uri)).blob();
  download(new File([blob], `park-photo-${moment().format("YYYYMMDD-HHmmss")}.jpg`, { type: blob.type }));
  return "downloaded";
}
