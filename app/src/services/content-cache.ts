import { type ParkContent, parkContentSchema } from "@park/domain/content/sync-schema";
import { gunzipSync, gzipSync, strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import { listKeys, readValues, removeValues, writeValue } from "./key-value-store";

export interface CachedContent {
  content: ParkContent;
  /** The version that `content` is, sent back as `since`. */
  cursor: string;
  /** When the server last confirmed it, in epoch milliseconds. */
  checkedAt: number;
}

const PREFIX = "content/";
const MANIFEST_KEY = `${PREFIX}manifest`;

/** Android cannot read back a row of more than about 2 MB. */
const CHUNK_LENGTH = 500_000;

const manifestSchema = z.object({
  version: z.literal(1),
  cursor: z.string(),
  checkedAt: z.number(),
  chunkKeys: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

/** The stored content, or nothing if it cannot be read, which makes the next sync a full one. */
export async function readCachedContent(): Promise<CachedContent | undefined> {
  try {
    const [manifest = ""] = await readValues([MANIFEST_KEY]);
    const { cursor, checkedAt, chunkKeys } = manifestSchema.parse(JSON.parse(manifest));
    const packed = (await readValues(chunkKeys)).join("");
    const content = parkContentSchema.parse(JSON.parse(strFromU8(gunzipSync(strToU8(atob(packed), true)))));
    return { content, cursor, checkedAt };
  } catch {
    return undefined;
  }
}

/**
 * New chunks go beside the old ones and the manifest switches over in one write, so a crash or a full disk leaves the
 * earlier content and cursor whole.
 */
export async function writeCachedContent({ content, cursor, checkedAt }: CachedContent): Promise<void> {
  const packed = btoa(strFromU8(gzipSync(strToU8(JSON.stringify(content)), { level: 1 }), true));
  const chunkKeys: string[] = [];
  for (let start = 0; start < packed.length; start += CHUNK_LENGTH) {
    const key = `${PREFIX}${checkedAt}/${chunkKeys.length}`;
    await writeValue(key, packed.slice(start, start + CHUNK_LENGTH));
    chunkKeys.push(key);
  }
  await writeManifest({ version: 1, cursor, checkedAt, chunkKeys });
  await removeValues((await listKeys(PREFIX)).filter((key) => key !== MANIFEST_KEY && !chunkKeys.includes(key)));
}

/** Records that nothing has changed, without packing the content again unless the cache has lost it. */
export async function confirmCachedContent(cached: CachedContent): Promise<void> {
  const [stored = "null"] = await readValues([MANIFEST_KEY]);
  const manifest = manifestSchema.safeParse(JSON.parse(stored)).data;
  if (manifest?.cursor !== cached.cursor) return writeCachedContent(cached);
  await writeManifest({ ...manifest, checkedAt: cached.checkedAt });
}

export async function clearCachedContent(): Promise<void> {
  await removeValues(await listKeys(PREFIX));
}

function writeManifest(manifest: Manifest): Promise<void> {
  return writeValue(MANIFEST_KEY, JSON.stringify(manifest));
}
