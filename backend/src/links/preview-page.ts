import escapeHtml from "escape-html";
import { pictureVersion, type Preview } from "./preview";
import { PREVIEW_SIZE } from "./preview-picture";
import { shorten } from "./shorten";

/** Chat apps show about two lines. */
const MAX_DESCRIPTION_LENGTH = 200;

interface PageAddress {
  parkName: string;
  publicUrl: string;
  path: string;
}

/** The web build's page, retitled, with Open Graph tags, and with the same words for a reader that runs no scripts. */
export function addPreview(page: string, preview: Preview, { parkName, publicUrl, path }: PageAddress): string {
  const description = shorten(preview.description, MAX_DESCRIPTION_LENGTH);
  const properties = {
    "og:type": "website",
    "og:site_name": parkName,
    "og:title": preview.title,
    "og:description": description,
    "og:url": publicUrl + path,
    "og:image": `${publicUrl}${preview.picture.path}?v=${pictureVersion(preview.picture)}`,
    "og:image:width": String(PREVIEW_SIZE.width),
    "og:image:height": String(PREVIEW_SIZE.height),
    "og:image:alt": preview.picture.title,
  };
  const title = preview.title.includes(parkName) ? preview.title : `${preview.title} · ${parkName}`;
  const head = [
    `<title>${escapeHtml(title)}</title>`,
    `<meta name="description" content="${escapeHtml(description)}" />`,
    `<meta name="twitter:card" content="summary_large_image" />`,
    ...Object.entries(properties).map(([name, value]) => `<meta property="${name}" content="${escapeHtml(value)}" />`),
  ];
  const summary = [
    `<h1>${escapeHtml(preview.title)}</h1>`,
    `<p>${escapeHtml(preview.description)}</p>`,
    `<p><a href="/">${escapeHtml(parkName)}</a></p>`,
  ];

  // Replacing with functions keeps a "$&" in the park's own words from being read as a pattern.
  return page
    .replace(/<title>.*?<\/title>/s, () => head.join("\n"))
    .replace("<noscript>", (tag) => tag + summary.join(""));
}
