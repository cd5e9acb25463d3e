import type { Species } from "./content-schema";
import type { ParkContent } from "./sync-schema";

const RICH_TEXT_IMAGE = /<img [^>]*?src="(\/[^"]+)"/g;

type Illustrated = Omit<ParkContent, "species" | "schedule" | "parkInfo"> & { species: Pick<Species, "imageUrls">[] };

/** Every picture that the content refers to, once each. */
export function listImageUrls(content: Illustrated): string[] {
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
