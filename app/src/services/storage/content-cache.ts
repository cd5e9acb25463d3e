import type { ParkContent } from "@park/domain/content/sync-schema";
import { bstr as crc32 } from "crc-32";
import { z } from "zod";
import { packContent, unpackContent } from "./content-packing";
import { listKeys, readValues, removeValues, writeValue } from "./key-value-store";

export interface CachedContent {
  content: ParkContent;
  /** The version that `content` is, sent back as `since`. */
  cursor: string;
  /** When the server last confirmed it, in epoch milliseconds. */
  checkedAt: number;
  /** The schema that `content` was read with. 0.2.0 did not store it. */
  fingerprint?: string;
}

const PREFIX = "content/";
const MANIFEST_KEY = `${PREFIX}manifest`;

/** Android cannot read back a row of more than about 2 MB. */
const CHUNK_LENGTH = 500_000;

const manifestSchema = z.object({
  version: z.literal(2),
  cursor: z.string(),
  checkedAt: z.number(),
  fingerprint: z.string().optional(),
  chunkKeys: z.array(z.string()),
  checksum: z.int(),
});
type Manifest = z.infer<typeof manifestSchema>;

/** The stored content, or nothing if it cannot be read, which makes the next sync a full one. */
export async function readCachedContent(): Promise<CachedContent | undefined> {
  try {
    const manifest = await readManifest();
    if (!manifest) return undefined;
    const { cursor, checkedAt, fingerprint, chunkKeys, checksum } = manifest;
    const packed = (await readValues(chunkKeys)).join("");
    return crc32(packed) === checksum ? { content: unpackContent(packed), cursor, checkedAt, fingerprint } : undefined;
  } catch {
    return undefined;
  }
}

export async function hasCachedContent(): Promise<boolean> {
  return (await findCompleteManifest()) !== undefined;
}

/**
 * New chunks go beside the old ones and the manifest switches over in one write, so a crash or a full disk leaves the
 * earlier content and cursor whole.
 */
export async function writeCachedContent({ content, ...details }: CachedContent): Promise<void> {
  const packed = packContent(content);
  const checksum = crc32(packed);
  const chunkKeys: string[] = [];
  try {
    for (let start = 0; start < packed.length; start += CHUNK_LENGTH) {
      const key = `${PREFIX}${checksum}/${chunkKeys.length}`;
      await writeValue(key, packed.slice(start, start + CHUNK_LENGTH));
      chunkKeys.push(key);
    }
    await writeManifest({ version: 2, ...details, chunkKeys, checksum });
  } finally {
    await removeUnusedChunks();
  }
}

/** Records that nothing has changed, without packing the content again unless the cache holds another version. */
export async function confirmCachedContent(cached: CachedContent): Promise<void> {
  const manifest = await findCompleteManifest();
  const isSame = manifest?.cursor === cached.cursor && manifest.fingerprint === cached.fingerprint;
  await (isSame ? writeManifest({ ...manifest, checkedAt: cached.checkedAt }) : writeCachedContent(cached));
}

export async function clearCachedContent(): Promise<void> {
  await removeValues(await listKeys(PREFIX));
}

/** These are the old chunks after a write that worked, and the new ones after a write that failed. */
async function removeUnusedChunks(): Promise<void> {
  const manifest = await readManifest();
  const used = manifest ? [MANIFEST_KEY, ...manifest.chunkKeys] : [];
  await removeValues((await listKeys(PREFIX)).filter((key) => !used.includes(key)));
}

/** The manifest, if every chunk that it names is there. */
async function findCompleteManifest(): Promise<Manifest | undefined> {
  try {
    const [manifest, keys] = await Promise.all([readManifest(), listKeys(PREFIX)]);
    return manifest?.chunkKeys.every((key) => keys.includes(key)) ? manifest : undefined;
  } catch {
    return undefined;
  }
}

async function readManifest(): Promise<Manifest | undefined> {
  const [text = "null"] = await readValues([MANIFEST_KEY]);
  return manifestSchema.safeParse(JSON.parse(text)).data;
}

function writeManifest(manifest: Manifest): Promise<void> {
  return writeValue(MANIFEST_KEY, JSON.stringify(manifest));
}
