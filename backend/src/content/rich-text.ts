import sanitizeHtml from "sanitize-html";

const RULES: sanitizeHtml.IOptions = {
  allowedTags: [
    ...["h1", "h2", "h3", "h4", "h5", "h6", "p", "br", "hr", "blockquote", "pre", "ul", "ol", "li"],
    ...["a", "img", "strong", "b", "em", "i", "del", "code", "sub", "sup", "table", "thead", "tbody", "tr", "th", "td"],
  ],
  allowedAttributes: { a: ["href"], img: ["src", "alt"], ol: ["start"] },
  allowedSchemes: ["http", "https", "mailto", "tel"],
  // Only our own pictures work offline, and no other site learns who reads the page.
  allowedSchemesByTag: { img: [] },
  allowProtocolRelative: false,
  exclusiveFilter: ({ tag, attribs }) => tag === "img" && !attribs.src,
};

export function sanitizeRichText(html: string): string {
  return sanitizeHtml(html, RULES);
}

/** Sanitises HTML and gives each picture the address that `replace` returns. One that gets none is left out. */
export function replacePictures(html: string, replace: (source: string) => string | undefined): string {
  const img: sanitizeHtml.Transformer = (tagName, { src = "", alt = "" }) => ({
    tagName,
    attribs: { src: replace(src) ?? "", alt },
  });
  return sanitizeHtml(html, { ...RULES, transformTags: { img } })
    .replace(/<p>\s*<\/p>/g, "")
    .trim();
}
