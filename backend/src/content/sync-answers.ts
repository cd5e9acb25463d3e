import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { LRUCache } from "lru-cache";
import { answerSince, type ContentHistory } from "./content-changes";

const CACHE_BYTES = 128 * 2 ** 20;
const FULL = "full";

/** Best first. */
export const ENCODINGS = ["br", "gzip", "identity"] as const;
export type Encoding = (typeof ENCODINGS)[number];

const ENCODERS: Record<Encoding, (json: string) => Buffer> = {
  // Brotli's default quality takes seconds over a year's schedule. This takes as long as gzip.
  br: (json) => brotliCompressSync(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (json) => gzipSync(json),
  identity: (json) => Buffer.from(json),
};

export type SyncAnswers = ReturnType<typeof createSyncAnswers>;

/** Every answer that one version can give, each serialised and compressed when it is first asked for. */
export function createSyncAnswers(history: ContentHistory) {
  const knownVersions = new Set<string | undefined>(history.versions.map((version) => version.syncedAt));
  const bodies = new LRUCache<string, Buffer>({ maxSize: CACHE_BYTES, sizeCalculation: (body) => body.length });

  return {
    syncedAt: history.syncedAt,
    bodySince(since: string | undefined, encoding: Encoding): Buffer {
      // Unknown cursors share one entry, so that no caller can make the server compress again.
      const key = `${encoding} ${knownVersions.has(since) ? since : FULL}`;
      let body = bodies.get(key);
      if (!body) {
        body = ENCODERS[encoding](JSON.stringify(answerSince(history, since)));
        bodies.set(key, body);
      }
      return body;
    },
  };
}
