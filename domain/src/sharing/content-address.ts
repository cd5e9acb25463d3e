/** The first part of the address of each kind of content that has a page of its own. */
export const CONTENT_SECTIONS = ["animals", "events", "shows", "attractions"] as const;
export type ContentSection = (typeof CONTENT_SECTIONS)[number];

export interface ContentAddress {
  section: ContentSection;
  id: string;
}

/** The same path is the app's deep link, the web build's screen and the backend's preview page. */
export function contentPath({ section, id }: ContentAddress): string {
  return `/${section}/${encodeURIComponent(id)}`;
}
