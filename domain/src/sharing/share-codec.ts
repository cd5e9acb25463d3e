import { base64urlnopad } from "@scure/base";
import crc32 from "crc-32";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { shareSchema, type Share } from "./share-schema";

const VERSION = 1;

/** Keeps the QR code's modules at least two pixels wide on a 360 dp screen. */
export const MAX_FRAGMENT_LENGTH = 900;

/** A short fragment can inflate a thousandfold, so its contents have a limit of their own. */
const MAX_JSON_BYTES = 8192;

const VERSION_PREFIX = /^v(\d+)\./;

/** `damaged` was cut short or altered on its way; `foreign` was never one of ours. */
export type ShareProblem = "foreign" | "damaged" | "newer";
export type DecodedShare = { share: Share } | { problem: ShareProblem };

/**
 * A link's fragment, `v1.<deflated JSON>.<checksum>`, or undefined for a share that is past the limits. The checksum
 * comes last so that the link ends in a letter or digit, which chat apps never mistake for punctuation.
 */
export function encodeShare(share: Share): string | undefined {
  const parsed = shareSchema.safeParse(share);
  if (!parsed.success) return undefined;

  const json = strToU8(JSON.stringify(parsed.data));
  const fragment = seal(base64urlnopad.encode(deflateSync(json, { level: 9 })));
  return json.length <= MAX_JSON_BYTES && fragment.length <= MAX_FRAGMENT_LENGTH ? fragment : undefined;
}

/** Never throws, whatever the text. */
export function decodeShare(fragment: string): DecodedShare {
  // The version is read first, since a later one may change every other rule.
  const version = VERSION_PREFIX.exec(fragment)?.[1];
  if (Number(version) > VERSION) return { problem: "newer" };
  if (version === undefined && !`v${VERSION}`.startsWith(fragment)) return { problem: "foreign" };
  if (fragment.length > MAX_FRAGMENT_LENGTH) return { problem: "damaged" };

  const [, body = ""] = fragment.split(".");
  if (fragment !== seal(body)) return { problem: "damaged" };

  try {
    const json = inflateSync(base64urlnopad.decode(body), { out: new Uint8Array(MAX_JSON_BYTES) });
    return { share: shareSchema.parse(JSON.parse(strFromU8(json))) };
  } catch {
    return { problem: "damaged" };
  }
}

function seal(body: string): string {
  const checksum = (crc32.str(body) >>> 0).toString(16).padStart(8, "0");
  return `v${VERSION}.${body}.${checksum}`;
}
