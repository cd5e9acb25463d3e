import { type Atom, atom } from "jotai";
import { unwrap } from "jotai/utils";
import pLimit from "p-limit";
import { fetchImage } from "@/api/content-api";
import { openFileFolder } from "@/services/storage/file-folder";

const folder = openFileFolder("content-images");

/** Few downloads at once, so that a payment or a sync still gets through on a weak signal. */
const PARALLEL_DOWNLOADS = 4;
/** Screens hear of new pictures in batches, because redrawing after each one takes longer than fetching it. */
const ANNOUNCE_EVERY_MS = 1000;

/** A content image's URL holds its hash, so the name alone says whether a kept copy is current. */
export const imageFileName = (url: string) => url.slice(1).replaceAll("/", "-");

/** The file names of the images on the phone. */
export const keptImagesAtom = atom<ReadonlySet<string>>(new Set<string>());

export const loadKeptImagesAtom = atom(null, async (_get, set) => set(keptImagesAtom, new Set(await folder.list())));

const keptUriAtoms = new Map<string, Atom<string | null | undefined>>();

/** The uri of an image's copy on the phone, or null if there is none. Undefined while it is first looked up. */
export function keptUriAtom(url: string) {
  const known = keptUriAtoms.get(url);
  if (known) return known;

  const name = imageFileName(url);
  const isKeptAtom = atom((get) => get(keptImagesAtom).has(name));
  const lookUpAtom = atom((get) => (get(isKeptAtom) ? folder.resolve(name).catch(() => null) : null));
  const uriAtom = unwrap(lookUpAtom, (previous) => previous);
  keptUriAtoms.set(url, uriAtom);
  return uriAtom;
}

/** Downloads what is missing and drops what the content no longer uses. Rejects if any download failed. */
export const keepImagesAtom = atom(null, async (get, set, urls: string[], signal: AbortSignal) => {
  const wanted = new Set(urls.map(imageFileName));
  const unused = [...get(keptImagesAtom)].filter((name) => !wanted.has(name));
  if (unused.length > 0) set(keptImagesAtom, (kept) => new Set([...kept].filter((name) => wanted.has(name))));
  await Promise.all(unused.map((name) => folder.remove(name)));

  const arrived: string[] = [];
  let announcing: ReturnType<typeof setTimeout> | undefined;
  const announce = () => {
    const names = arrived.splice(0);
    if (names.length > 0) set(keptImagesAtom, (kept) => new Set([...kept, ...names]));
  };
  const limit = pLimit(PARALLEL_DOWNLOADS);
  const keep = async (url: string) => {
    if (signal.aborted) return;
    const name = imageFileName(url);
    await folder.write(name, await fetchImage(url));
    if (arrived.length === 0) announcing = setTimeout(announce, ANNOUNCE_EVERY_MS);
    arrived.push(name);
  };
  const missing = urls.filter((url) => !get(keptImagesAtom).has(imageFileName(url)));
  const outcomes = await Promise.allSettled(missing.map((url) => limit(keep, url)));
  clearTimeout(announcing);
  announce();
  if (outcomes.some(({ status }) => status === "rejected")) throw new Error("Some pictures could not be kept.");
});
