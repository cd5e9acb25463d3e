import type { ParkContent } from "./sync-schema";

const RICH_TEXT_IMAGE = /<img [^>]*?src="(\/[^"]+)"/g;

/** Every picture that the content refers to, once each. */
export function listImageUrls(content: ParkContent): string[] {
  const illustrated = [...content.shows, ...content.attractions, ...content.events, ...content.mapPoints];
  const urls = [
    ...illustrated.map((row) => row.imageUrl),
    ...[...content.species, content.about].flatMap((row) => row.imageUrls),
    ...content.boothFrames.flatMap((frame) => [frame.overlayUrl, ...frame.stickerUrls]),
    ...[...content.guide, content.about].flatMap(({ body }) =>
      [...body.matchAll(RICH_TEXT_IMAGE)].map(([, url]) => url),
    ),
  ];
  return [...new Set(urls.filter((url) => url !== undefined))];
}
