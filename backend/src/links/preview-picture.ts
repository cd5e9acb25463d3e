import { createRequire } from "node:module";
import escapeHtml from "escape-html";
import sharp, { type OverlayOptions } from "sharp";
import type { PreviewPicture } from "./preview";
import { shorten } from "./shorten";

export const PREVIEW_SIZE = { width: 1200, height: 630 };

const MARGIN = 56;
const MAX_LINE_LENGTH = 60;
const PARK_GREEN = "#1D5138";
const SAND = "#EFE3CD";

// A server may have no fonts of its own.
const FONT_FILE = createRequire(import.meta.url).resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

/** Darkens the foot of the photo, so that white text reads on anything. */
const SHADE = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW_SIZE.width}" height="${PREVIEW_SIZE.height}">
    <linearGradient id="shade" x2="0" y2="1">
      <stop offset="0.55" stop-color="#0C1F16" stop-opacity="0"/>
      <stop offset="0.95" stop-color="#0C1F16" stop-opacity="0.88"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`);

/** The JPEG that a chat app shows with a link: the photo, or the park's green, under a title and a caption. */
export async function drawPreviewPicture(
  { title, caption }: PreviewPicture,
  photo: Buffer | undefined,
): Promise<Buffer> {
  const ground = photo
    ? sharp(photo).resize(PREVIEW_SIZE).flatten({ background: PARK_GREEN })
    : sharp({ create: { ...PREVIEW_SIZE, channels: 3, background: PARK_GREEN } });
  const lines = await Promise.all([
    drawLine(title, { size: 68, color: "#FFFFFF", middle: 498 }),
    drawLine(caption, { size: 32, color: SAND, middle: 568 }),
  ]);

  return ground
    .composite([{ input: SHADE }, ...lines])
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** One line of text, made smaller if it would not fit. */
async function drawLine(text: string, style: { size: number; color: string; middle: number }): Promise<OverlayOptions> {
  const markup = `<span foreground="${style.color}">${escapeHtml(shorten(text, MAX_LINE_LENGTH))}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: `Inter Semi-Bold ${style.size}`, fontfile: FONT_FILE, rgba: true },
  })
    .resize({ width: PREVIEW_SIZE.width - 2 * MARGIN, withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, left: MARGIN, top: style.middle - Math.round(info.height / 2) };
}
