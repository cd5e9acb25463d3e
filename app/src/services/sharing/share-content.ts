export interface SharedLink {
  text: string;
  url: string;
}

export interface SharedFile {
  /** A file on the phone, or in a browser any address that `fetch` reads, such as an object URL. */
  uri: string;
  /** A file name for the copy that is sent, with its extension. */
  name: string;
  mimeType: string;
}

/**
 * How a share ended. `offered` means that the share sheet opened: not every system says whether the visitor then sent
 * it or cancelled, and neither is an error. The rest are what a browser without a share sheet did in its place.
 */
export type ShareOutcome = "offered" | "copied" | "downloaded" | "downloadedAndCopied";

/** Android's share sheet has no field for a link, so the link travels inside the text. */
export function toMessage({ text, url }: SharedLink): string {
  return `${text}\n${url}`;
}
