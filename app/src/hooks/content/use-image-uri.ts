import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { keptUriAtom } from "@/atoms/image-atoms";
import { SERVER_URL } from "@/constants/server";

const noImageAtom = atom(undefined);

/** Where to load a content image from: the phone's copy once there is one, else the server. */
export function useImageUri(url: string | undefined): string | undefined {
  const kept = useAtomValue(url ? keptUriAtom(url) : noImageAtom);
  return kept === null ? SERVER_URL + url : kept;
}

/** For work that must not wait on a signal: the phone's copies of these images by URL, once all are looked up. */
export function useKeptImageUris(urls: string[]): ReadonlyMap<string, string | null> | undefined {
  // Joined into one string, so that a new array of the same URLs does not create a new atom.
  const listed = urls.join("\n");
  const urisAtom = useMemo(
    () =>
      atom((get) => {
        const found = listed.split("\n").map((url) => [url, get(keptUriAtom(url))] as const);
        return found.some(([, uri]) => uri === undefined)
          ? undefined
          : new Map(found.map(([url, uri]) => [url, uri ?? null]));
      }),
    [listed],
  );
  return useAtomValue(urisAtom);
}
