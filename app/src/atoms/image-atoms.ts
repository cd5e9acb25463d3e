import { atom } from "jotai";
import pLimit from "p-limit";
import { fetchImage } from "@/api/content-api";
import { openFileFolder } from "@/services/file-folder";

const folder = openFileFolder("content-images");

/** Leaves room on a weak signal for a payment or a sync. */
const PARALLEL_DOWNLOADS = 4;

/** A content image's URL holds its hash, so the name alone says whether a kept copy is current. */
export const imageFileName = (url: string) => url.slice(1).replaceAll("/", "-");

/** The local uri of each kept image, by file name. */
export const keptImagesAtom = atom<ReadonlyMap<string, string>>(new Map());

export const loadKeptImagesAtom = atom(null, async (_get, set) => {
  const names = await folder.list();
  const entries = await Promise.all(names.map(async (name) => [name, await folder.resolve(name)] as const));
  set(keptImagesAtom, new Map(entries.flatMap(([name, uri]) => (uri ? [[name, uri]] : []))));
});

/** Downloads what is missing and drops what the content no longer uses. Rejects if any download failed. */
export const keepImagesAtom = atom(null, async (get, set, urls: string[], signal: AbortSignal) => {
  const wanted = new Set(urls.map(imageFileName));
  const unused = [...get(keptImagesAtom).keys()].filter((name) => !wanted.has(name));
  set(keptImagesAtom, (kept) => new Map([...kept].filter(([name]) => wanted.has(name))));
  await Promise.all(unused.map((name) => folder.remove(name)));

  const limit = pLimit(PARALLEL_DOWNLOADS);
  const keep = async (url: string) => {
    const name = imageFileName(url);
    if (signal.aborted || get(keptImagesAtom).has(name)) return;
    await folder.write(name, await fetchImage(url));
    const uri = await folder.resolve(name);
    if (uri) set(keptImagesAtom, (kept) => new Map(kept).set(name, uri));
  };
  const outcomes = await Promise.allSettled(urls.map((url) => limit(keep, url)));
  if (outcomes.some(({ status }) => status === "rejected")) throw new Error("Some pictures could not be kept.");
});
