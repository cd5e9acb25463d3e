import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { SyncAnswer } from "@park/domain/content/sync-schema";
import { LRUCache } from "lru-cache";
import { PUBLIC_DATA_HEADERS } from "../http/browser-policy";
import { answerSince, type ContentHistory } from "./content-changes";

const CACHE_BYTES = 128 * 2 ** 20;
const FULL = "full";

/** Best first. */
const ENCODINGS = ["br", "gzip", "identity"] as const;
type Encoding = (typeof ENCODINGS)[number];

const ENCODERS: Record<Encoding, (json: string) => Buffer> = {
  // Brotli's default quality takes seconds over a year's schedule. This takes as long as gzip.
  br: (json) => brotliCompressSync(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (json) => gzipSync(json),
  identity: (json) => Buffer.from(json),
};

interface ReadyAnswer {
  headers: Record<string, string>;
  body: Buffer;
}

export type SyncAnswers = ReturnType<typeof createSyncAnswers>;

/** Every answer that one version can give, each serialised and compressed when it is first asked for. */
export function createSyncAnswers(history: ContentHistory) {
  const knownVersions = new Set<string | undefined>(history.versions.map((version) => version.syncedAt));
  const ready = new LRUCache<string, ReadyAnswer>({ maxSize: CACHE_BYTES, sizeCalculation: ({ body }) => body.length });

  return {
    syncedAt: history.syncedAt,
    since(version: string | undefined, acceptEncoding = ""): ReadyAnswer {
      const encoding = negotiate(acceptEncoding, [...ENCODINGS]) ?? "identity";
      // Unknown versions share one entry, so that no caller can make the server compress again.
      const key = `${encoding} ${knownVersions.has(version) ? version : FULL}`;
      let answer = ready.get(key);
      if (!answer) ready.set(key, (answer = encode(answerSince(history, version), encoding)));
      return answer;
    },
  };
}

function encode(answer: SyncAnswer, encoding: Encoding): ReadyAnswer {
  const body = ENCODERS[encoding](JSON.stringify(answer));
  const headers = {
    ...PUBLIC_DATA_HEADERS,
    "cache-control": "no-store",
    "content-type": "application/json; charset=utf-8",
    "content-length": String(body.length),
    ...(encoding !== "identity" && { "content-encoding": encoding }),
  };
  return { headers, body };
}
