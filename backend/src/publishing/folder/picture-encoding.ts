import { createHash } from "node:crypto";
import sharp, { type Metadata } from "sharp";
import { UnusableFile } from "./park-folder";

const MAX_MEGAPIXELS = 100;
const READABLE_FORMATS = ["jpeg", "png", "webp", "gif", "tiff", "heif"];
const NOT_A_PICTURE = "is damaged, or not a kind of picture that we read. Save it again as JPEG, PNG or WebP.";

/** For each use: the longest edge, the formats allowed (preferred first), and the largest file sent unconverted. */
const USES = {
  photo: { edge: 1280, formats: ["webp", "jpeg", "png"], keptKb: 300 },
  overlay: { edge: 2048, formats: ["png"], keptKb: 2048 },
  sticker: { edge: 1024, formats: ["png"], keptKb: 1024 },
} as const;
export type PictureUse = keyof typeof USES;

/** What a picture will be once published, known from its header alone. */
export interface PicturePlan {
  key: string;
  format: "webp" | "jpeg" | "png";
  width: number;
  height: number;
  /** Whether the file already suits a phone. */
  asItIs: boolean;
  /** Whether reading the header proved the file complete. It does for WebP, whose header states its length. */
  knownWhole: boolean;
}

export async function planPicture(original: Buffer, use: PictureUse): Promise<PicturePlan> {
  const metadata = await orUnusable(() => sharp(original, { limitInputPixels: false }).metadata());
  const upright = metadata.autoOrient;
  if (!READABLE_FORMATS.includes(metadata.format)) throw new UnusableFile(NOT_A_PICTURE);
  if (upright.width * upright.height > MAX_MEGAPIXELS * 1e6) {
    throw new UnusableFile(`is over ${MAX_MEGAPIXELS} megapixels. Make it smaller.`);
  }
  if (use === "overlay" && !metadata.hasAlpha) {
    throw new UnusableFile("would hide the whole photo. Save the frame as a PNG with a transparent middle.");
  }

  const { edge, formats, keptKb } = USES[use];
  const scale = Math.min(1, edge / Math.max(upright.width, upright.height));
  const fits = scale === 1 && original.length <= keptKb * 1024 && isPlain(metadata);
  const keptFormat = fits ? formats.find((format) => format === metadata.format) : undefined;
  const format = keptFormat ?? formats[0];
  const [width, height] = [Math.round(upright.width * scale) || 1, Math.round(upright.height * scale) || 1];
  // Hashing the original, not the result, lets a publish skip the work for pictures that the server has.
  const hash = createHash("sha256").update(original).update(`${width}x${height}`).digest("hex").slice(0, 20);
  const knownWhole = metadata.format === "webp";
  return { key: `${hash}.${format}`, format, width, height, asItIs: keptFormat !== undefined, knownWhole };
}

/** True if it has no metadata about who took it or where, and nothing that phones might draw differently. */
function isPlain({ exif, xmp, iptc, icc, comments, space, pages = 1 }: Metadata): boolean {
  return !(exif || xmp || iptc || icc || comments) && space === "srgb" && pages === 1;
}

/** Decoding a thumbnail is the cheapest way to learn that a file is not cut short. */
export async function checkWhole(original: Buffer, { knownWhole }: PicturePlan): Promise<void> {
  if (knownWhole) return;
  await orUnusable(() => open(original).resize(8, 8, { fit: "fill", kernel: "nearest" }).raw().toBuffer());
}

export async function encodePicture(original: Buffer, plan: PicturePlan): Promise<Buffer> {
  const { format, width, height, asItIs } = plan;
  if (asItIs) return checkWhole(original, plan).then(() => original);
  return orUnusable(() =>
    open(original).autoOrient().resize(width, height, { fit: "fill" }).toFormat(format).toBuffer(),
  );
}

const open = (original: Buffer) => sharp(original, { failOn: "error" });

async function orUnusable<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch {
    throw new UnusableFile(NOT_A_PICTURE);
  }
}
