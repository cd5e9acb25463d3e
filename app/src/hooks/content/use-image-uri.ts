import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { imageFileName, keptImagesAtom } from "@/atoms/image-atoms";
import { SERVER_URL } from "@/constants/server";

/** Where to load a content image from: the phone's copy once there is one, else the server. */
export function resolveImageUri(kept: ReadonlyMap<string, string>, url: string): string {
  return kept.get(imageFileName(url)) ?? SERVER_URL + url;
}

export function useImageUri(url: string | undefined): string | undefined {
  // An atom of its own, so that one download re-renders one picture.
  const uriAtom = useMemo(() => atom((get) => url && resolveImageUri(get(keptImagesAtom), url)), [url]);
  return useAtomValue(uriAtom);
}

/** For work that must not wait on a signal: finds the phone's copy of an image, if it has one. */
export function useStoredImageUris(): (url: string) => string | undefined {
  const kept = useAtomValue(keptImagesAtom);
  return (url) => kept.get(imageFileName(url));
}
