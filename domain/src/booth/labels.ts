import { textArt, type TextArt } from "./scene";

export const MAX_CAPTION_LENGTH = 60;
const LINE_LENGTH = 20;

export const CAPTION_STYLE_IDS = ["white", "forest", "mango", "flamingo", "night"] as const;
type CaptionStyle = (typeof CAPTION_STYLE_IDS)[number];

export const CAPTION_STYLES: Record<CaptionStyle, { color: string; background: string }> = {
  white: { color: "#171D18", background: "#FFFFFF" },
  forest: { color: "#FFF6E3", background: "#1D5138" },
  mango: { color: "#171D18", background: "#F5A03C" },
  flamingo: { color: "#171D18", background: "#F7A8B0" },
  night: { color: "#FFFFFF", background: "#171D18" },
};

export interface Caption {
  text: string;
  style: CaptionStyle;
}

/** A word with the space after it, or one Chinese or Japanese character with its punctuation: those have no spaces. */
const WORD = /[\u3041-\u30ff\u4e00-\u9fff][、。，！？ー]* ?|[^ \u3041-\u30ff\u4e00-\u9fff]+ ?/g;

/**
 * Breaks between words into lines of about equal length, which join up as the text again. A long word is left whole,
 * and the label shrinks to it.
 */
export function wrapWords(text: string, lineLength: number): string[] {
  const tidy = text.trim().replace(/\s+/g, " ");
  const lineCount = Math.ceil(tidy.length / lineLength);
  const lines: string[] = [];
  for (const word of tidy.match(WORD) ?? []) {
    const line = lines.at(-1);
    const fits = line && (lines.length === lineCount || line.length + word.trim().length / 2 < tidy.length / lineCount);
    if (fits) lines[lines.length - 1] = line + word;
    else lines.push(word);
  }
  return lines;
}

export function captionArt({ text, style }: Caption): TextArt {
  const lines = wrapWords(text, LINE_LENGTH).map((line) => ({ text: line, scale: 1 }));
  return textArt({ lines, ...CAPTION_STYLES[style] });
}

/** The caption that made this art, for editing it. */
export function readCaption({ lines, background }: TextArt): Caption | undefined {
  const style = CAPTION_STYLE_IDS.find((id) => CAPTION_STYLES[id].background === background);
  return style && { text: lines.map((line) => line.text).join(""), style };
}

/** A phone that has never synced does not know the park's name, and stamps the date alone. */
export function stampArt(parkName: string | undefined, date: string): TextArt {
  const name = wrapWords(parkName ?? "", LINE_LENGTH).map((text) => ({ text, scale: 0.8 }));
  return textArt({ lines: [...name, { text: date, scale: 0.56 }], color: "#1D5138", background: "#FFF6E3" });
}
