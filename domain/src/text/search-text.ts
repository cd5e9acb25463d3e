/** Text as a search compares it: without case, accents, spaces or punctuation. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Matches folded text that holds every word of the query, in any order. An empty query matches all. */
export function createSearchMatcher(query: string): (foldedText: string) => boolean {
  const words = query.split(/\s+/).map(foldForSearch);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
