/** The text on one line, ending after a whole word if it is longer than `maxLength` characters. */
export function shorten(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, " ")];
  const start = characters.slice(0, maxLength).join("");
  return characters.length > maxLength ? `${start.replace(/ \S*$/, "")}…` : start;
}
