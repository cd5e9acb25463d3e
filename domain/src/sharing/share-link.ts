import { SHARED_SECTION } from "./app-sections";
import { decodeShare, encodeShare, type DecodedShare } from "./share-codec";
import type { Share } from "./share-schema";

/** Anything may stand between the path and the `#`, since some chat apps add a query of their own. */
const SHARE_PATH = new RegExp(`^/${SHARED_SECTION}/?(?:\\?[^#]*)?#(.*)$`, "s");

/** Browsers never send a fragment, so no server sees the share. Undefined for one that is past the limits. */
export function sharePath(share: Share): string | undefined {
  const fragment = encodeShare(share);
  return fragment && `/${SHARED_SECTION}#${fragment}`;
}

/** Undefined for any other address of the app. */
export function readSharePath(path: string): DecodedShare | undefined {
  const fragment = SHARE_PATH.exec(path)?.[1];
  return fragment === undefined ? undefined : decodeShare(fragment);
}

/** The path of the first link to the app in a scanned code or a pasted message. Each prefix ends in a slash. */
export function findAppPath(text: string, prefixes: readonly string[]): string | undefined {
  for (const word of text.split(/\s+/)) {
    const prefix = prefixes.find((candidate) => word.startsWith(candidate));
    if (prefix) return `/${word.slice(prefix.length).replace(/^\//, "")}`;
  }
  return undefined;
}
