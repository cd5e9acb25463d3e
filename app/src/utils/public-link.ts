import { SERVER_URL } from "@/constants/server";

export const LINK_PREFIXES = [`${SERVER_URL}/`, "wildlifepark://"];

/** The backend serves the web build too, so its address is the one that every shared link starts with. */
export function toPublicLink(path: string): string {
  return SERVER_URL + path;
}
