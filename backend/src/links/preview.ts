import { createHash } from "node:crypto";
import type { ParkContent } from "@park/domain/content/sync-schema";
import { contentPath, type ContentAddress } from "@park/domain/sharing/content-address";

/** What a link says about itself before anyone opens it. */
export interface Preview {
  title: string;
  description: string;
  picture: PreviewPicture;
}

export interface PreviewPicture {
  path: string;
  photoUrl: string | undefined;
  title: string;
  caption: string;
}

export const PICTURE_FILE = "preview.jpg";

/** Undefined for an item that the park has removed, or never had. */
export function previewItem(content: ParkContent, address: ContentAddress): Preview | undefined {
  const item = findItem(content, address);
  if (!item) return undefined;

  const { title, description, imageUrl } = item;
  const caption = content.parkInfo.name;
  return {
    title,
    description: description || `See it at ${caption}.`,
    picture: { path: `${contentPath(address)}/${PICTURE_FILE}`, photoUrl: imageUrl, title, caption },
  };
}

export function previewPark({ parkInfo, about }: ParkContent): Preview {
  const title = parkInfo.name;
  return {
    title,
    description: "Buy tickets, plan your day and find every animal on the map.",
    picture: { path: `/${PICTURE_FILE}`, photoUrl: about.imageUrls[0], title, caption: "Tickets, map and show times" },
  };
}

/** A shared link keeps its data after the #, which the server never sees, so all get the same preview. */
export function previewShared(content: ParkContent): Preview {
  return {
    ...previewPark(content),
    title: `For our day at ${content.parkInfo.name}`,
    description: "A friend sent you a plan, a meeting place, a parking spot or a ticket. Open it to see.",
  };
}

export function previewRemoved(content: ParkContent): Preview {
  return {
    ...previewPark(content),
    title: "This page has wandered off",
    description: `It is no longer in the guide, but there is plenty more to see at ${content.parkInfo.name}.`,
  };
}

/** Changes whenever the drawn picture would, because a new photo has a new address. */
export function pictureVersion(picture: PreviewPicture): string {
  return createHash("sha256").update(JSON.stringify(picture)).digest("hex").slice(0, 16);
}

function findItem(content: ParkContent, { section, id }: ContentAddress) {
  const isWanted = (row: { id: string }) => row.id === id;
  switch (section) {
    case "animals": {
      const species = content.species.find(isWanted);
      return species && { ...species, title: species.commonName, imageUrl: species.imageUrls[0] };
    }
    case "attractions": {
      const attraction = content.attractions.find(isWanted);
      return attraction && { ...attraction, title: attraction.name };
    }
    case "events":
    case "shows":
      return content[section].find(isWanted);
  }
}
