import type { ParkContent } from "@park/domain/content/sync-schema";
import { bstr as crc32 } from "crc-32";
import { z } from "zod";
import { packContent, unpackContent, unpackVersion1 } from "./content-packing";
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

const version1Schema = z.object({
  version: z.literal(1),
  cursor: z.string(),
  checkedAt: z.number(),
  chunkKeys: z.array(z.string()),
});
const manifestSchema = version1Schema.extend({ version: z.literal(2), checksum: z.int() });
type Manifest = z.infer<typeof manifestSchema>;

/** The stored content, or nothing if it cannot be read, which makes the next sync a full one. */
export async function readCachedContent(): Promise<CachedContent | undefined> {
  try {
    const manifest = manifestSchema.or(version1Schema).parse(await readManifest());
    const { cursor, checkedAt, chunkKeys } = manifest;
    const packed = (await readValues(chunkKeys)).join("");
    if (manifest.version === 1) return { content: unpackVersion1(packed), cursor, checkedAt };
    return crc32(packed) === manifest.checksum ? { content: unpackContent(packed), cursor, checkedAt } : undefined;
  } catch {
    return undefined;
  }
}

/**
 * New chunks go beside the old ones and the manifest switches over in one write, so a crash or a full disk leaves the
 * earlier content and cursor whole.
 */
export async function writeCachedContent({ content, cursor, checkedAt }: CachedContent): Promise<void> {
  const packed = packContent(content);
  const chunkKeys: string[] = [];
  for (let start = 0; start < packed.length; start += CHUNK_LENGTH) {
    const key = `${PREFIX}${checkedAt}/${chunkKeys.length}`;
    await writeValue(key, packed.slice(start, start + CHUNK_LENGTH));
    chunkKeys.push(key);
  }
  await writeManifest({ version: 2, cursor, checkedAt, chunkKeys, checksum: crc32(packed) });
  await removeValues((await listKeys(PREFIX)).filter((key) => key !== MANIFEST_KEY && !chunkKeys.includes(key)));
}

/** Records that nothing has changed, without packing the content again unless the cache has lost it or is older. */
export async function confirmCachedContent(cached: CachedContent): Promise<void> {
  const manifest = manifestSchema.safeParse(await readManifest()).data;
  if (manifest?.cursor !== cached.cursor) return writeCachedContent(cached);
  await writeManifest({ ...manifest, checkedAt: cached.checkedAt });
}

export async function clearCachedContent(): Promise<void> {
  await removeValues(await listKeys(PREFIX));
}

async function readManifest(): Promise<unknown> {
  const [text = "null"] = await readValues([MANIFEST_KEY]);
  return JSON.parse(text);
}

function writeManifest(manifest: Manifest): Promise<void> {
  return writeValue(MANIFEST_KEY, JSON.stringify(manifest));
}
