import { CONTENT_SECTIONS } from "./content-address";

/** Where a link from a friend leads. What it carries follows the `#`. */
export const SHARED_SECTION = "shared";

/** The first part of every address that opens the app. Any other address is the API's, or a file's. */
export const APP_SECTIONS = [
  ...CONTENT_SECTIONS,
  SHARED_SECTION,
  "about",
  "booth",
  "checkout",
  "guide",
  "map",
  "more",
  "my-tickets",
  "parking",
  "plan-my-day",
  "my-day",
  "privacy",
  "scan",
  "schedule",
  "social",
  "subscribe",
  "terms",
  "tickets",
];

export function isAppPath(path: string): boolean {
  const [, section = ""] = path.split(/[/?#]/);
  return section === "" || APP_SECTIONS.includes(section);
}
